import { create } from 'zustand';

export type PasswordOfferReason = 'forgotten' | 'removed';

/** Set by a code sign-in that must be followed by the offer of a new password. */
export const usePasswordOffer = create<PasswordOfferReason | null>(() => null);
