import type { Entitlement } from './entitlement';

/** Sydney. */
export const FUNCTIONS_REGION = 'australia-southeast1';

/** The store's proof of a purchase: the App Store's signed transaction, or Google Play's purchase token. */
export type Receipt = { store: string; token: string };

export type VerifyRequest = {
  /** Without one, the server asks the store again about the purchase that the account already has. */
  receipt: Receipt | null;
  /** She asked for this, so the purchase may be moved here from another account. */
  claim: boolean;
};

export type VerifyAnswer = { entitlement: Entitlement | null; serverTime: number };
