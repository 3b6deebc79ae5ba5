import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import kebabCase from 'lodash/kebabCase';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from '@/dev/launcher/browserOptions';
import { closeOnExit, LaunchError, runMain } from '@/dev/launcher/lifecycle';
import { getLocalUrl, getPorts } from '@/dev/launcher/ports';
import { TEST_LOGINS } from '@/dev/testLogins';
import { seedBackend } from '@/test/support/seedBackend';
import { ensureBrowserStack } from '@/test/support/testStack';
import { createDevice } from './device';
import { connectToStackBackend } from './stackBackend';

const USAGE = `Usage: npm run screenshots -- [--login ${Object.keys(TEST_LOGINS).join('|')}] [--width 390] [--height 844] [--reseed] /route…`;
const STABILITY_INTERVAL_MS = 700;
const MAX_STABILITY_CHECKS = 20;

const { values: options, positionals: routes } = parseArgs({
  allowPositionals: true,
  options: {
    login: { type: 'string' },
    width: { type: 'string', default: String(PHONE_CONTEXT_OPTIONS.viewport.width) },
    height: { type: 'string', default: String(PHONE_CONTEXT_OPTIONS.viewport.height) },
    reseed: { type: 'boolean' },
  },
});

async function ensureSeeded() {
  const backend = connectToStackBackend();
  backend.clock.set(Date.now());
  if (options.reseed || !(await backend.readDocument('users', TEST_LOGINS.admin.id))) {
    await backend.reset();
    await seedBackend(backend);
  }
}

/** Waits until the page has text, nothing is loading and the text has stopped changing. */
async function waitUntilStable(page: Page) {
  let previousText = '';
  for (let checkCount = 0; checkCount < MAX_STABILITY_CHECKS; checkCount++) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const text = await page.locator('#root').innerText();
    const isLoading = (await page.locator('[aria-busy=true]:visible').count()) > 0;
    if (text && text === previousText && !isLoading) return;
    previousText = text;
  }
}

runMain(async () => {
  const user = TEST_LOGINS[options.login as keyof typeof TEST_LOGINS];
  if (routes.length === 0 || (options.login && !user)) throw new LaunchError(USAGE);
  await ensureBrowserStack();
  await ensureSeeded();

  const browser = closeOnExit(await chromium.launch(getChromiumLaunchOptions()));
  const { page, errors } = await createDevice(browser, {
    ...PHONE_CONTEXT_OPTIONS,
    user,
    baseURL: getLocalUrl(getPorts('test').app),
    viewport: { width: Number(options.width), height: Number(options.height) },
    reducedMotion: 'reduce',
  });

  for (const route of routes) {
    await page.goto(route);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitUntilStable(page);
      const fileName = kebabCase(`${options.login ?? 'signed-out'} ${route} ${colorScheme}`);
      const filePath = path.join('build/screenshots', `${fileName}.png`);
      await page.screenshot({ path: filePath });
      console.log(filePath);
    }
  }
  errors.forEach((error) => console.error(error));
  return errors.length === 0 ? 0 : 1;
});
