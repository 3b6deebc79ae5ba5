/** Renders the PNG icons in assets/ from the logo's SVG geometry. Run with `npm run icons`. */
import { chromium } from '@playwright/test';

import { palette } from '@/constants/palette';

import { findChromium } from './launcher/prerequisites';

interface IconSpec {
  path: string;
  background: string;
  foreground: string;
  /** The logo's share of the image width. */
  scale: number;
  size: number;
}

/** SVG geometry of the logo, a drop filled to the brim. */
const logo = {
  viewBox: '0 0 100 100',
  strokeWidth: 6,
  outlinePath: 'M50 6C61 21 82 40 82 62A32 32 0 0 1 18 62C18 40 39 21 50 6Z',
  fuelPath:
    'M42.5 29.5C47 27.5 52 33 58 30C65.5 39.5 73.5 50.5 73.5 62A23.5 23.5 0 0 1 26.5 62C26.5 50.5 35 39 42.5 29.5Z',
} as const;

const ICON_SPECS: IconSpec[] = [
  {
    path: 'assets/icon.png',
    background: palette.green[600],
    foreground: palette.white,
    scale: 0.66,
    size: 1024,
  },
  // Android masks an adaptive icon to the central two thirds.
  {
    path: 'assets/adaptive-icon.png',
    background: 'transparent',
    foreground: palette.white,
    scale: 0.46,
    size: 1024,
  },
  {
    path: 'assets/splash-icon.png',
    background: 'transparent',
    foreground: palette.white,
    scale: 0.8,
    size: 1024,
  },
  { path: 'assets/logo.png', background: 'transparent', foreground: palette.white, scale: 1, size: 256 },
];

function buildIconHtml({ background, foreground, scale, size }: IconSpec): string {
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${size * scale}" viewBox="${logo.viewBox}">
      <path d="${logo.outlinePath}" fill="none" stroke="${foreground}" stroke-width="${logo.strokeWidth}" stroke-linejoin="round"/>
      <path d="${logo.fuelPath}" fill="${foreground}"/>
    </svg>
  </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const spec of ICON_SPECS) {
    await page.setViewportSize({ width: spec.size, height: spec.size });
    await page.setContent(buildIconHtml(spec));
    await page.screenshot({ path: spec.path, omitBackground: spec.background === 'transparent' });
  }
  await browser.close();
}

void renderIcons();
