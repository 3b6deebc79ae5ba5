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

/** Opens a case once, saves a screenshot of it on each display, and returns its faults. */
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
    await page.screenshot({
      path: `build/audit/${[state.name, display.name, name].map(kebabCase).join('/')}.jpg`,
    });
    const checks = display.runsAxe ? [...LAYOUT_CHECKS, findAxeViolations] : LAYOUT_CHECKS;
    const results = await Promise.all(checks.map((findFaults) => findFaults(page)));
    faults.push(...uniq(results.flat()).map((fault) => `${display.name} | ${fault}`));
  }
  return faults;
}
