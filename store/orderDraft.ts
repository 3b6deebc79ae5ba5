import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { CarParkSummary } from '@/domain/model/carPark';
import { EMPTY_DRAFT, type OrderDraft } from '@/domain/orders/draft';
import { getUserStorageKey } from '@/lib/userStorage';

const STORAGE_NAME = 'orderDraft';

export const useOrderDraft = create<OrderDraft>()(
  persist(() => EMPTY_DRAFT, {
    name: STORAGE_NAME,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    // The default merge would keep the previous user's draft when this user has none saved.
    merge: (savedDraft) => Object.assign({}, EMPTY_DRAFT, savedDraft),
  }),
);

/** Switches the store to the saved draft of `userId`. */
export async function loadOrderDraft(userId: string): Promise<void> {
  useOrderDraft.persist.setOptions({ name: getUserStorageKey(userId, STORAGE_NAME) });
  await useOrderDraft.persist.rehydrate();
}

export function updateOrderDraft(changes: Partial<OrderDraft>): void {
  useOrderDraft.setState(changes);
}

export function selectDraftCar(carId: string): void {
  updateOrderDraft({ carId, orderId: null, spot: null, isStaffConfirmed: false });
}

export function selectDraftCarPark(carId: string, carPark: CarParkSummary): void {
  updateOrderDraft({ carId, spot: { carPark, level: '', bay: '', notes: '' }, isStaffConfirmed: false });
}

export function resetOrderDraft(): void {
  updateOrderDraft(EMPTY_DRAFT);
}
