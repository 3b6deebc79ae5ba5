/** Renders the PNG icons in assets/ from the logo's SVG geometry. Run with `npx tsx dev/renderIcons.ts`. */
import { chromium } from '@playwright/test';

import { logo } from '@/constants/logo';
import { palette } from '@/constants/palette';

import { findChromium } from './launcher/prerequisites';

interface IconSpec {
  path: string;
  background: string;
  foreground: string;
  /** The logo's share of the image width. */
  scale: number;
}

const IMAGE_SIZE = 1024;

const ICON_SPECS: IconSpec[] = [
  { path: 'assets/icon.png', background: palette.green[600], foreground: palette.white, scale: 0.66 },
  // Android masks an adaptive icon to the central two thirds.
  { path: 'assets/adaptive-icon.png', background: 'transparent', foreground: palette.white, scale: 0.46 },
  { path: 'assets/splash-icon.png', background: 'transparent', foreground: palette.white, scale: 0.8 },
];

function buildIconHtml({ background, foreground, scale }: IconSpec): string {
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${IMAGE_SIZE * scale}" viewBox="${logo.viewBox}">
      <path d="${logo.outlinePath}" fill="none" stroke="${foreground}" stroke-width="${logo.strokeWidth}" stroke-linejoin="round"/>
      <path d="${logo.fuelPath}" fill="${foreground}"/>
    </svg>
  </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const spec of ICON_SPECS) {
    await page.setContent(buildIconHtml(spec));
    await page.screenshot({ path: spec.path, omitBackground: spec.background === 'transparent' });
  }
  await browser.close();
}

void renderIcons();
