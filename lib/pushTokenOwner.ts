import type { AppServices } from './services';

/** Not a user storage key, because it must outlive sign-out. */
const OWNER_KEY = 'pushTokenOwner';

/**
 * Invalidates the device's push token if it was issued to another account than `userId`, which is null while
 * signed out. The server still lists the token after a sign-out that was offline or not the user's own.
 */
export async function revokeStalePushToken(
  { push, signInStorage }: AppServices,
  userId: string | null,
): Promise<void> {
  const ownerId = await signInStorage.getItem(OWNER_KEY);
  if (!push || ownerId === null || ownerId === userId) return;
  await push.unregister();
  await signInStorage.removeItem(OWNER_KEY);
}

/** Call before `Push.register()`, so that no token exists without a recorded owner. */
export async function setPushTokenOwner(services: AppServices, userId: string): Promise<void> {
  await revokeStalePushToken(services, userId);
  await services.signInStorage.setItem(OWNER_KEY, userId);
}
