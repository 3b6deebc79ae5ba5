import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './dev/launcher/browserOptions';
import { getLocalUrl, getPorts } from './dev/launcher/ports';

export default defineConfig({
  testDir: 'test/e2e',
  reporter: 'list',
  retries: 0,
  // The Functions emulator serves one project, which is emptied before each test.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: getLocalUrl(getPorts('test').app),
    launchOptions: getChromiumLaunchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
