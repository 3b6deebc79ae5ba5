import type { Page } from '@playwright/test';

import { waitForStableDom } from './navigation';
import { enlargeText, setFontScale } from './textScale';

export interface Display {
  name: string;
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  fontScale?: number;
  runsAxe?: boolean;
  skipsScreenshot?: boolean;
}

/** The tall display puts what is usually scrolled out of view in front of axe and in the screenshot. */
export const DISPLAYS: Display[] = [
  { name: 'phone', width: 390, height: 844, colorScheme: 'light' },
  { name: 'small', width: 320, height: 568, colorScheme: 'light', skipsScreenshot: true },
  {
    name: 'medium text',
    width: 360,
    height: 640,
    colorScheme: 'light',
    fontScale: 1.35,
    skipsScreenshot: true,
  },
  { name: 'large text', width: 320, height: 568, colorScheme: 'light', fontScale: 2 },
  { name: 'tall', width: 390, height: 1700, colorScheme: 'dark', runsAxe: true },
  { name: 'tablet', width: 900, height: 1200, colorScheme: 'dark', skipsScreenshot: true },
  { name: 'desktop', width: 1280, height: 800, colorScheme: 'light', runsAxe: true },
];

export async function applyDisplay(page: Page, { width, height, colorScheme, fontScale = 1 }: Display) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await setFontScale(page, fontScale);
  if (fontScale === 1) return;
  await waitForStableDom(page);
  await enlargeText(page, fontScale);
}
