import type { Page } from '@playwright/test';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { PROJECT_ID } from '@/dev/launcher/environment';
import { getLocalUrl, getPorts } from '@/dev/launcher/ports';

const app = initializeApp({ apiKey: 'demo-api-key', projectId: PROJECT_ID });
const auth = initializeAuth(app);
connectAuthEmulator(auth, getLocalUrl(getPorts('test').auth), { disableWarnings: true });

/** Stores a session for `userId` where the app restores it from, so `page` starts signed in. */
export async function storeSession(page: Page, userId: string) {
  // The Auth emulator accepts plain JSON as a custom token.
  const { user } = await signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
  await page.addInitScript(
    ({ key, value }) => {
      // Only on the first load, so that a sign-out survives a reload.
      if (window !== window.top || location.protocol !== 'http:' || sessionStorage.isSessionStored) return;
      sessionStorage.isSessionStored = 'true';
      sessionStorage.setItem(key, value);
    },
    { key: `firebase:authUser:${app.options.apiKey}:${app.name}`, value: JSON.stringify(user) },
  );
}
