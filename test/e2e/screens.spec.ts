import { findAxeViolations } from '@/test/audit/accessibilityFaults';
import { ensureUser } from '@/test/audit/accounts';
import { findOverflowingText } from '@/test/audit/layoutFaults';
import { followPath, waitForFirstScreen, waitUntilLoaded } from '@/test/audit/navigation';
import { SCREEN_CASES, type AccountName } from '@/test/audit/screenCases';
import { seedBackend } from '@/test/support/seedBackend';

import { expect, test } from './support/test';

const ACCOUNT_NAMES: AccountName[] = ['signedOut', 'customer', 'driver', 'admin'];

// `npm run audit:screens` covers the other states, displays and checks.
test('on a small phone, no screen has overflowing text or an axe violation', async ({ backend, openApp }) => {
  test.slow();
  await seedBackend(backend);
  const faults: string[] = [];

  async function checkScreens(accountName: AccountName) {
    const page = await openApp({
      user: await ensureUser(backend, accountName),
      viewport: { width: 320, height: 568 },
    });
    await waitForFirstScreen(page);
    for (const { path } of SCREEN_CASES[accountName].filter(({ steps }) => !steps)) {
      await followPath(page, path);
      await waitUntilLoaded(page);
      const results = await Promise.all([findOverflowingText(page), findAxeViolations(page)]);
      faults.push(...results.flat().map((fault) => `${accountName} ${path}: ${fault}`));
    }
  }
  await Promise.all(ACCOUNT_NAMES.map(checkScreens));

  expect(faults).toEqual([]);
});
