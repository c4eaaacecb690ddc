import { createPrivateKey, X509Certificate } from 'node:crypto';

import { PRODUCT_ID, type Entitlement } from '@fairywren/common';
import { compactVerify, decodeJwt, decodeProtectedHeader, SignJWT } from 'jose';
import { z } from 'zod';

import { askStore, notRecognised, type Verifier } from './verifier';

type Settings = {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: string;
  /** The API's address for each environment whose purchases count. */
  origins: ReadonlyMap<string, string>;
};

const ACTIVE = 1;
const IN_BILLING_GRACE = 4;

const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d+$/),
  bundleId: z.string(),
  productId: z.literal(PRODUCT_ID),
  environment: z.string(),
  signedDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  offerDiscountType: z.string().optional(),
});

const subscriptionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusesSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })),
});
const renewalSchema = z.object({ gracePeriodExpiresDate: z.number() });

function readTransaction(signed: string): z.infer<typeof transactionSchema> {
  try {
    return transactionSchema.parse(decodeJwt(signed));
  } catch {
    return notRecognised();
  }
}

async function apiToken({ bundleId, issuerId, keyId, privateKey }: Settings): Promise<string> {
  return new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(privateKey));
}

function certificatesOf(signed: string): X509Certificate[] {
  return (decodeProtectedHeader(signed).x5c ?? []).map(
    (der) => new X509Certificate(Buffer.from(der, 'base64')),
  );
}

/**
 * Transaction ids can be guessed, so the receipt must be the App Store's own work. Its answer, which came over
 * HTTPS, shows the name that it signs under and the authority that certifies that name.
 */
async function requireSameSigner(receipt: string, answer: string): Promise<void> {
  const [signer] = certificatesOf(receipt);
  const [store, authority] = certificatesOf(answer);
  if (!signer || !authority || signer.subject !== store?.subject || !signer.verify(authority.publicKey))
    notRecognised();
  await compactVerify(receipt, signer.publicKey, { algorithms: ['ES256'] });
}

function entitlementFrom(subscription: z.infer<typeof subscriptionSchema>): Entitlement {
  const { originalTransactionId, productId, ...latest } = readTransaction(subscription.signedTransactionInfo);
  const purchase = { originalTransactionId, productId };
  switch (subscription.status) {
    case ACTIVE:
      return {
        ...purchase,
        status: latest.offerDiscountType === 'FREE_TRIAL' ? 'trial' : 'active',
        expiresAt: latest.expiresDate,
      };
    case IN_BILLING_GRACE: {
      const renewal = renewalSchema.parse(decodeJwt(subscription.signedRenewalInfo));
      return { ...purchase, status: 'active', expiresAt: renewal.gracePeriodExpiresDate };
    }
    default:
      return { ...purchase, status: 'expired', expiresAt: latest.revocationDate ?? latest.expiresDate };
  }
}

/** Verifies a signed transaction with the App Store Server API's Get All Subscription Statuses. */
export function appStoreVerifier(settings: Settings): Verifier {
  return async (token) => {
    const { originalTransactionId, bundleId, environment, signedDate } = readTransaction(token);
    const origin = settings.origins.get(environment);
    if (!origin || bundleId !== settings.bundleId) notRecognised();

    const body = await askStore(
      'GET',
      `${origin}/inApps/v1/subscriptions/${originalTransactionId}`,
      apiToken(settings),
    );
    const subscription = statusesSchema
      .parse(JSON.parse(body))
      .data.flatMap((group) => group.lastTransactions)
      .find((each) => each.originalTransactionId === originalTransactionId);
    if (!subscription) notRecognised();

    await requireSameSigner(token, subscription.signedTransactionInfo).catch(notRecognised);
    return { entitlement: entitlementFrom(subscription), issuedAt: signedDate };
  };
}
