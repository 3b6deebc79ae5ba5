import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { LOOPBACK_HOST } from './ports';
import { findChromium } from './prerequisites';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-AU',
  timezoneId: 'Australia/Sydney',
} satisfies BrowserContextOptions;

/** Returns the options that launch the installed Chromium, unable to resolve any host but this computer. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  };
}
