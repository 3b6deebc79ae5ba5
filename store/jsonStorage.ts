import AsyncStorage from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';
import type { PersistStorage, StorageValue } from 'zustand/middleware';

/** Storage for a persisted store. A value that is damaged or fails `isValidState` reads as missing. */
export function createJsonStorage<State>(isValidState: (state: unknown) => boolean): PersistStorage<State> {
  return {
    async getItem(key: string): Promise<StorageValue<State> | null> {
      try {
        const value: StorageValue<State> | null = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
        return isValidState(value?.state) ? value : null;
      } catch {
        return null;
      }
    },
    // The state stays in memory after a failed write, and the next change writes all of it again.
    setItem: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)).catch(noop),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}
