import type { Page } from '@playwright/test';
import sum from 'lodash/sum';

import { expect, test } from '@/test/e2e/support/test';

import { ensureUser } from './accounts';
import { APP_STATES, trimSavedCache, waitForSavedProfile, type AppState } from './appStates';
import { auditCase } from './auditCase';
import { followPath, restartApp, waitForFirstScreen, waitUntilLoaded } from './navigation';
import { SCREEN_CASES, type AccountName, type ScreenCase } from './screenCases';

/** Limits the run to the cases whose account and name match, such as "driver jobs". */
const CASE_PATTERN = new RegExp(process.env.AUDIT_CASES ?? '');

function listCases(state: AppState, accountName: AccountName) {
  return SCREEN_CASES[accountName]
    .filter(({ stateName, steps }) => (stateName ? stateName === state.name : state.runsSteps || !steps))
    .map((screenCase) => ({ ...screenCase, name: `${accountName} ${screenCase.name}` }))
    .filter(({ name }) => CASE_PATTERN.test(name));
}

async function prepareSavedCache(page: Page, state: AppState, cases: ScreenCase[]) {
  await waitForSavedProfile(page);
  if (!state.fillsCache) return trimSavedCache(page);
  for (const { path } of cases) {
    await followPath(page, path);
    await waitUntilLoaded(page);
  }
}

/** Prints each fault as it is found, and returns their number. */
async function auditCases(page: Page, state: AppState, cases: ScreenCase[]) {
  let faultCount = 0;
  for (const screenCase of cases) {
    // A case that cannot be opened is one fault, and does not hide those of later cases.
    const faults = await auditCase(page, state, screenCase).catch((error) => [error.message]);
    faults.forEach((fault) => console.log(`${state.name} | ${screenCase.name} | ${fault}`));
    faultCount += faults.length;
    // Closes any sheet, and drops the input that would block the next navigation.
    if (screenCase.steps) await restartApp(page);
  }
  return faultCount;
}

for (const state of APP_STATES) {
  test(`no screen has a layout or accessibility fault in the ${state.name} state`, async ({
    backend,
    openApp,
  }) => {
    async function auditAccount(accountName: AccountName) {
      const cases = listCases(state, accountName);
      if (cases.length === 0) return 0;

      const user = await ensureUser(backend, accountName);
      const page = await openApp({ user });
      await waitForFirstScreen(page);
      if (state.breakConnection) {
        if (user) await prepareSavedCache(page, state, cases);
        await state.breakConnection(page);
        await restartApp(page);
      }
      return auditCases(page, state, cases);
    }

    await state.prepareBackend?.(backend);
    try {
      const faultCounts = await Promise.all(state.accountNames.map(auditAccount));
      expect(sum(faultCounts), 'number of faults listed above').toBe(0);
    } finally {
      await state.restoreBackend?.(backend);
    }
  });
}
