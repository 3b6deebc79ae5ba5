import type { Page } from '@playwright/test';
import kebabCase from 'lodash/kebabCase';
import uniq from 'lodash/uniq';

import { findAxeViolations } from './accessibilityFaults';
import type { AppState } from './appStates';
import { applyDisplay, DISPLAYS } from './displays';
import {
  findBrokenWords,
  findCrampedScrollAreas,
  findOverflowingText,
  findSmallTargets,
} from './layoutFaults';
import { followPath, performStep, waitForStableDom, waitUntilLoaded } from './navigation';
import type { ScreenCase } from './screenCases';

const LAYOUT_CHECKS = [findOverflowingText, findBrokenWords, findSmallTargets, findCrampedScrollAreas];

/** Opens a case once, and returns its faults on each display. */
export async function auditCase(page: Page, state: AppState, { name, path, steps = [] }: ScreenCase) {
  const waitUntilReady = state.isLoading ? waitForStableDom : waitUntilLoaded;
  await applyDisplay(page, DISPLAYS[0]);
  await followPath(page, path);
  for (const step of steps) {
    await waitUntilReady(page);
    await performStep(page, step);
  }

  const faults: string[] = [];
  for (const display of DISPLAYS) {
    await applyDisplay(page, display);
    await waitUntilReady(page);
    const screenshotPath = `build/audit/${[state.name, display.name, name].map(kebabCase).join('/')}.jpg`;
    if (!display.skipsScreenshot) await page.screenshot({ path: screenshotPath });
    const checks = display.runsAxe ? [...LAYOUT_CHECKS, findAxeViolations] : LAYOUT_CHECKS;
    const results = await Promise.all(checks.map((findFaults) => findFaults(page)));
    faults.push(...uniq(results.flat()).map((fault) => `${display.name} | ${fault}`));
  }
  return faults;
}
