import AsyncStorage from '@react-native-async-storage/async-storage';

/** An AsyncStorage key that is removed when the user signs out. The driver's outbox must not use one. */
export function getUserStorageKey(userId: string, name: string): string {
  return `user:${userId}:${name}`;
}

export async function clearUserStorage(userId: string): Promise<void> {
  const prefix = getUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
