import * as yup from 'yup';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { CAR_PARK_TYPES, type CarParkSummary } from '@/domain/model/carPark';
import { AMOUNT_TYPES } from '@/domain/model/order';
import { EMPTY_DRAFT, type OrderDraft } from '@/domain/orders/draft';
import { getUserStorageKey } from '@/lib/userStorage';

import { createJsonStorage } from './jsonStorage';

const STORAGE_NAME = 'orderDraft';
/** Increment when OrderDraft changes shape. Drafts of other versions are discarded. */
const FORMAT_VERSION = 1;

const definedString = yup.string().defined();
const nullableString = definedString.nullable();

const carParkSchema: yup.ObjectSchema<CarParkSummary> = yup.object({
  id: definedString,
  serviceAreaId: definedString,
  name: definedString,
  address: definedString,
  type: definedString.oneOf(CAR_PARK_TYPES),
  lat: yup.number().required(),
  lng: yup.number().required(),
  companyName: nullableString,
  clearanceMetres: yup.number().defined().nullable(),
  accessNotes: definedString,
});

const savedDraftSchema: yup.ObjectSchema<OrderDraft> = yup
  .object({
    orderId: nullableString,
    carId: nullableString,
    spot: yup
      .object({
        carPark: carParkSchema.required(),
        level: definedString,
        bay: definedString,
        notes: definedString,
      })
      .defined()
      .nullable(),
    isStaffConfirmed: yup.boolean().required(),
    windowStart: yup.number().defined().nullable(),
    preferredWindowLabel: nullableString,
    amountType: definedString.oneOf(AMOUNT_TYPES),
    litres: yup.number().required(),
  })
  .required();

export const useOrderDraft = create<OrderDraft>()(
  persist(() => EMPTY_DRAFT, {
    name: STORAGE_NAME,
    version: FORMAT_VERSION,
    storage: createJsonStorage<OrderDraft>((state) => savedDraftSchema.isValidSync(state, { strict: true })),
    skipHydration: true,
    migrate: () => EMPTY_DRAFT,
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
