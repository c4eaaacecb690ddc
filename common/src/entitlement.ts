/** The document at `educators/{uid}/entitlement/current`. Only the server writes it. */
export type Entitlement = {
  status: 'trial' | 'active' | 'expired';
  /** Milliseconds since the epoch. */
  expiresAt: number;
  productId: string;
  originalTransactionId: string;
};
