import { create } from 'zustand';

/** True once the server has refused this app version. */
export const useIsUpdateRequired = create<boolean>(() => false);
