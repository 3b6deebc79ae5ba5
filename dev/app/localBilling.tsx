import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { decodeLocalReceipt, encodeLocalReceipt } from '@/dev/localReceipt';
import { MINUTE_MS } from '@/domain/time';
import { FEE_BUNDLES } from '@/functions/src/credits/fees';
import type { Backend } from '@/lib/backend/types';
import type { Billing, PurchaseResult } from '@/lib/services/providers';

import { presentSheet } from './sheetHost';
import { StoreSheet, type StoreOutcome } from './StoreSheet';

const SLOW_RESPONSE_MS = 15_000;

/** Each unfinished receipt is an AsyncStorage key of its own. As at a real store, it outlives a sign-out. */
export function createLocalBilling({ auth }: Backend): Billing {
  return {
    listBundles: async () => FEE_BUNDLES,
    finish: (receipt) => AsyncStorage.removeItem(receipt),

    async purchase(bundleId: string): Promise<PurchaseResult> {
      const outcome = await presentSheet<StoreOutcome>((close) => <StoreSheet onClose={close} />);
      const user = await auth.getCurrentUser();
      if (outcome === 'cancel' || !user) return { status: 'cancelled' };
      if (outcome === 'refuse') return { status: 'refused', message: 'The store declined the payment.' };

      const pendingUntil = outcome === 'pending' ? Date.now() + MINUTE_MS : 0;
      const receipt = encodeLocalReceipt({
        transactionId: randomUUID(),
        bundleId,
        userId: user.userId,
        pendingUntil,
      });
      await AsyncStorage.setItem(receipt, 'unfinished');
      if (outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
      return { status: outcome === 'pending' ? 'pending' : 'purchased', receipt };
    },

    async restore(): Promise<string[]> {
      const [user, keys] = await Promise.all([auth.getCurrentUser(), AsyncStorage.getAllKeys()]);
      return user ? keys.filter((key) => decodeLocalReceipt(key)?.userId === user.userId) : [];
    },
  };
}
