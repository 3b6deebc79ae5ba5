import type { Browser, BrowserContextOptions, ConsoleMessage, Page } from '@playwright/test';
import { isBackendUrl, startNetworkProxy, type NetworkProxy } from './networkProxy';
import { storeSession } from './signIn';

export interface DeviceOptions extends BrowserContextOptions {
  /** The user to start signed in as. */
  user?: { id: string };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

const proxiesByPage = new WeakMap<Page, NetworkProxy>();

/** Creates a page with its own storage and network link, and collects its errors. */
export async function createDevice(browser: Browser, { user, ...contextOptions }: DeviceOptions) {
  const proxy = await startNetworkProxy();
  const context = await browser.newContext({
    proxy: { server: proxy.url, bypass: '<-loopback>' },
    permissions: contextOptions.geolocation ? ['geolocation'] : [],
    ...contextOptions,
  });
  const errors: string[] = [];
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !isConnectionLog(message)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });

  const page = await context.newPage();
  proxiesByPage.set(page, proxy);
  if (user) await storeSession(page, user.id);

  return {
    page,
    errors,
    async close() {
      await context.close();
      await proxy.close();
    },
  };
}

/** Makes the backend unreachable from `page`. The app itself still reloads, as an installed app would. */
export function disconnectBackend(page: Page) {
  proxiesByPage.get(page)!.disconnectBackend();
}

export function reconnectBackend(page: Page) {
  proxiesByPage.get(page)!.reconnectBackend();
}

/** Like flight mode: the device also reports that it has no network. The page cannot reload meanwhile. */
export async function goOffline(page: Page) {
  disconnectBackend(page);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  reconnectBackend(page);
  await page.context().setOffline(false);
}

/** Chromium and Firestore log each refused or unreachable request, even when the app handles it. */
function isConnectionLog(message: ConsoleMessage) {
  const text = message.text();
  if (!text.startsWith('Failed to load resource'))
    return text.includes('Could not reach Cloud Firestore backend');
  const { url } = message.location();
  const isFirestoreConnectivityProbe = url.includes('/images/cleardot.gif');
  return isBackendUrl(url) || isFirestoreConnectivityProbe || text.includes('ERR_INTERNET_DISCONNECTED');
}
