import type { Entitlement, Receipt } from '@fairywren/common';

/** What the store says. It gives no access until the server has verified its receipt. */
export type Purchase = Entitlement & { receipt: Receipt };

/** The app store, for this device's store account. Each call rejects with a message fit to show her. */
export type Billing = {
  /** The latest purchase, current or not, or null if there has never been one. It shows her nothing. */
  getStatus: () => Promise<Purchase | null>;
  /** Null if she closes the store's sheet. */
  startTrial: () => Promise<Purchase | null>;
  /** Null if she closes the store's sheet. */
  subscribe: () => Promise<Purchase | null>;
  /** Like `getStatus`, but asks the store afresh, which may have her sign in to it. */
  restore: () => Promise<Purchase | null>;
  /** The monthly price as her store writes it, such as "$9.99". */
  getPrice: () => Promise<string>;
  /** Opens the store's own page for changing or cancelling the subscription. */
  manage: () => Promise<void>;
};
