import { PRODUCT_ID, type Entitlement } from '@fairywren/common';
import { z } from 'zod';

export const LOCAL_STORE = 'local';

const saleSchema = z.object({
  plan: z.enum(['trial', 'active']),
  originalTransactionId: z.string().regex(/^[\w-]+$/),
  expiresAt: z.int(),
  issuedAt: z.int(),
});

/** A local receipt's token is this as JSON. Nothing signs it, so only dev/functions accepts one. */
export type LocalSale = z.infer<typeof saleSchema>;

export function readLocalReceipt(token: string): { entitlement: Entitlement; issuedAt: number } {
  const { plan, issuedAt, ...sale } = saleSchema.parse(JSON.parse(token));
  const status = sale.expiresAt > Date.now() ? plan : 'expired';
  return { entitlement: { ...sale, status, productId: PRODUCT_ID }, issuedAt };
}
