import type { Entitlement, VerifyAnswer, VerifyRequest } from '@fairywren/common';

/** What only the server may decide about an account. Each call rejects with a message fit to show her. */
export type AccountServer = {
  /** Reports the entitlement, or null for none, once the server has answered and on each change. */
  watchEntitlement: (uid: string, listener: (entitlement: Entitlement | null) => void) => () => void;
  verifyPurchase: (request: VerifyRequest) => Promise<VerifyAnswer>;
  /** Removes her documents and her login. She must have signed in within the last few minutes. */
  deleteAccount: () => Promise<void>;
};
