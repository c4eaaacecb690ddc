import { createHash } from 'node:crypto';

import { PRODUCT_ID } from '@fairywren/common';
import { z } from 'zod';

import { refusal } from '../refusal';
import { askStore, notRecognised, type Verifier } from './verifier';

type Settings = {
  origin: string;
  packageName: string;
  accessToken: () => Promise<string | null | undefined>;
};

const PENDING = 'SUBSCRIPTION_STATE_PENDING';
/** A cancelled subscription runs to the end of what was paid for. */
const CURRENT = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const instant = z.iso.datetime({ offset: true }).transform(Date.parse).optional();

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  startTime: instant,
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: instant,
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});

/** The token is the purchase's identity, but also its proof, so the entitlement holds only its digest. */
function idOf(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Verifies a purchase token with the Google Play Developer API's `purchases.subscriptionsv2`. */
export function googlePlayVerifier({ origin, packageName, accessToken }: Settings): Verifier {
  const api = `${origin}/androidpublisher/v3/applications/${packageName}/purchases`;
  return async (token) => {
    const tokenPath = `tokens/${encodeURIComponent(token)}`;
    const body = await askStore('GET', `${api}/subscriptionsv2/${tokenPath}`, accessToken());
    const purchase = purchaseSchema.parse(JSON.parse(body));
    if (purchase.subscriptionState === PENDING) {
      throw refusal('failed-precondition', 'Google Play is still waiting for your payment.');
    }
    const item = purchase.lineItems.find(({ productId }) => productId === PRODUCT_ID);
    if (!item?.expiryTime || !purchase.startTime) notRecognised();

    const isCurrent = CURRENT.includes(purchase.subscriptionState);
    // Play refunds a purchase that is not acknowledged within three days.
    if (isCurrent && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      await askStore('POST', `${api}/subscriptions/${PRODUCT_ID}/${tokenPath}:acknowledge`, accessToken());
    }

    const plan = item.offerPhase?.freeTrial ? 'trial' : 'active';
    return {
      entitlement: {
        status: isCurrent ? plan : 'expired',
        expiresAt: item.expiryTime,
        productId: PRODUCT_ID,
        originalTransactionId: idOf(token),
      },
      issuedAt: purchase.startTime,
      replacesId: purchase.linkedPurchaseToken && idOf(purchase.linkedPurchaseToken),
    };
  };
}
