/** The document at `educators/{uid}/entitlement/current`. Only the server writes it. */
export type Entitlement = {
  status: 'trial' | 'active' | 'expired';
  /** Milliseconds since the epoch. */
  expiresAt: number;
  productId: string;
  originalTransactionId: string;
};

/** The monthly plan's id in both stores. */
export const PRODUCT_ID = 'fairywren.monthly';
export const TRIAL_DAYS = 7;

/** Three days, as in the Firestore rules. */
const GRACE_MS = 3 * 24 * 60 * 60 * 1000;

export function entitlementPath(uid: string): string {
  return `educators/${uid}/entitlement/current`;
}

/** When editing stops. The grace is for a store that cannot be asked, so one known to be expired gets none. */
export function accessEndsAt(entitlement: Entitlement | null | undefined): number {
  return entitlement?.status === 'trial' || entitlement?.status === 'active'
    ? entitlement.expiresAt + GRACE_MS
    : 0;
}
