import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import type { Page, Route } from '@playwright/test';
import noop from 'lodash/noop';

import { getLocalUrl, getPorts } from '@/dev/launcher/ports';
import { DEFAULT_BUSINESS_SETTINGS } from '@/domain/model/admin';
import { getBusinessSettingsReference } from '@/functions/src/core/businessSettings';
import { disconnectBackend } from '@/test/e2e/support/device';
import type { BackendClient } from '@/test/support/backendClient';
import { seedBackend } from '@/test/support/seedBackend';

import { replaceTypedText, SPACED_NAME, UNSPACED_NAME } from './longText';
import type { AccountName } from './screenCases';

export interface AppState {
  name: string;
  accountNames: AccountName[];
  runsSteps?: boolean;
  isLoading?: boolean;
  prepareBackend?: (backend: BackendClient) => Promise<void>;
  restoreBackend?: (backend: BackendClient) => Promise<void>;
  /** Runs after sign-in. The app then restarts. */
  breakConnection?: (page: Page) => Promise<unknown> | void;
  /** Visits every screen before `breakConnection`. Otherwise the saved cache holds only the profile. */
  fillsCache?: boolean;
}

const ROLE_ACCOUNTS: AccountName[] = ['customer', 'driver', 'admin'];
const SEEDED_ACCOUNTS: AccountName[] = [...ROLE_ACCOUNTS, 'workplaceCustomer', 'owingCustomer'];

const ports = getPorts('test');

const PROFILE_ONLY_RULES = `rules_version = '2';
service cloud.firestore {
  match /databases/{database}/documents/users/{userId} { allow get: if request.auth.uid == userId; }
}`;

async function loadRules({ projectId }: BackendClient, rules: string) {
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  await environment.cleanup();
}

/** `ping` still reaches the server, so that the app stays online. */
function interceptOperations(page: Page, handleRoute: (route: Route) => unknown) {
  return page.route(`${getLocalUrl(ports.functions)}/**`, (route) =>
    route.request().postDataJSON()?.data.operation === 'ping' ? route.fallback() : handleRoute(route),
  );
}

function createLongTextState(name: string, text: string): AppState {
  return {
    name,
    accountNames: SEEDED_ACCOUNTS,
    runsSteps: true,
    async prepareBackend(backend) {
      await seedBackend(backend);
      await replaceTypedText(backend, text);
    },
  };
}

export const APP_STATES: AppState[] = [
  {
    name: 'full',
    accountNames: [...SEEDED_ACCOUNTS, 'signedOut', 'onboarding'],
    runsSteps: true,
    prepareBackend: seedBackend,
  },
  createLongTextState('long names', SPACED_NAME),
  createLongTextState('unspaced names', UNSPACED_NAME),
  { name: 'empty', accountNames: ROLE_ACCOUNTS },
  {
    name: 'loading',
    accountNames: ROLE_ACCOUNTS,
    isLoading: true,
    breakConnection: (page) =>
      Promise.all([interceptOperations(page, noop), page.route(`${getLocalUrl(ports.firestore)}/**`, noop)]),
  },
  {
    name: 'error',
    accountNames: ROLE_ACCOUNTS,
    prepareBackend: (backend) => loadRules(backend, PROFILE_ONLY_RULES),
    restoreBackend: (backend) => loadRules(backend, readFileSync('firestore.rules', 'utf8')),
    breakConnection: (page) => interceptOperations(page, (route) => route.abort()),
  },
  { name: 'offline', accountNames: [...ROLE_ACCOUNTS, 'signedOut'], breakConnection: disconnectBackend },
  {
    name: 'offline with saved data',
    accountNames: ROLE_ACCOUNTS,
    prepareBackend: seedBackend,
    breakConnection: disconnectBackend,
    fillsCache: true,
  },
  {
    name: 'outdated app',
    accountNames: ['outdatedCustomer'],
    async prepareBackend({ db }) {
      await getBusinessSettingsReference(db).set({
        ...DEFAULT_BUSINESS_SETTINGS,
        minimumAppVersion: '99.0.0',
      });
    },
  },
];

/** From the next start on, the saved cache holds only the user's own document. */
export function trimSavedCache(page: Page) {
  return page.addInitScript(() => {
    for (const key of Object.keys(localStorage).filter((name) => name.endsWith(':cache'))) {
      const cache = JSON.parse(localStorage[key]);
      cache.clientState.queries = cache.clientState.queries.filter(({ queryKey }) => queryKey[1] === 'users');
      localStorage[key] = JSON.stringify(cache);
    }
  });
}

export function waitForSavedProfile(page: Page) {
  return page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('["document","users"')),
  );
}
