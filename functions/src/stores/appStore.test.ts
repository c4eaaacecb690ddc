import { KeyObject } from 'node:crypto';

import { PRODUCT_ID } from '@fairywren/common';
import { X509CertificateGenerator } from '@peculiar/x509';
import { jwtVerify, SignJWT } from 'jose';

import { appStoreVerifier } from './appStore';
import { mockStore, OUTAGES } from '../../../test/functions/mockStore';

jest.mock('firebase-functions/logger');

const BUNDLE_ID = 'au.example.fairywren';
const [SIGNED, EXPIRES, LATER] = [Date.UTC(2027, 2, 1), Date.UTC(2027, 3, 1), Date.UTC(2027, 4, 1)];
const TRANSACTION = {
  originalTransactionId: '2000000123456789',
  bundleId: BUNDLE_ID,
  productId: PRODUCT_ID,
  environment: 'Production',
  signedDate: SIGNED,
  expiresDate: EXPIRES,
};

type Signer = { subject: string; keys: CryptoKeyPair; x5c: string[] };

async function signer(subject: string, authority?: Signer): Promise<Signer> {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: authority?.subject ?? subject,
      publicKey: keys.publicKey,
      signingKey: (authority?.keys ?? keys).privateKey,
      signingAlgorithm: algorithm,
    },
    crypto,
  );
  return { subject, keys, x5c: [certificate.toString('base64'), ...(authority?.x5c ?? [])] };
}

let authority: Signer, appStore: Signer, apiKey: Signer;
let subscription: { status: number; latest?: object };

beforeAll(async () => {
  authority = await signer('CN=Test authority', await signer('CN=Test root'));
  appStore = await signer('CN=Test store', authority);
  apiKey = await signer('CN=API key');
});

beforeEach(() => {
  subscription = { status: 1 };
});

const signed = (payload: object, { keys, x5c } = appStore) =>
  new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(keys.privateKey);

const store = mockStore(async ({ url, headers }) => {
  const caller = await jwtVerify(`${headers.authorization}`.replace('Bearer ', ''), apiKey.keys.publicKey, {
    issuer: 'issuer-1',
    audience: 'appstoreconnect-v1',
    typ: 'JWT',
    requiredClaims: ['iat', 'exp'],
  }).catch(() => null);
  if (caller?.protectedHeader.kid !== 'KEY1' || caller.payload.bid !== BUNDLE_ID) return [401];
  if (url !== `/inApps/v1/subscriptions/${TRANSACTION.originalTransactionId}`)
    return [404, { errorCode: 4040010 }];
  const last = {
    originalTransactionId: TRANSACTION.originalTransactionId,
    status: subscription.status,
    signedTransactionInfo: await signed({ ...TRANSACTION, signedDate: LATER, ...subscription.latest }),
    signedRenewalInfo: await signed(subscription.status === 4 ? { gracePeriodExpiresDate: LATER } : {}),
  };
  return [
    200,
    { bundleId: BUNDLE_ID, data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [last] }] },
  ];
});

const verify = (token: string) =>
  appStoreVerifier({
    bundleId: BUNDLE_ID,
    issuerId: 'issuer-1',
    keyId: 'KEY1',
    privateKey: KeyObject.from(apiKey.keys.privateKey).export({ type: 'pkcs8', format: 'pem' }).toString(),
    origins: new Map([['Production', store.origin]]),
  })(token);

test.each([
  ['a free trial', 1, { offerType: 1, offerDiscountType: 'FREE_TRIAL' }, 'trial', EXPIRES],
  ['a renewal since the receipt', 1, { expiresDate: LATER }, 'active', LATER],
  ['one that has run out', 2, {}, 'expired', EXPIRES],
  ['a failed payment', 3, {}, 'expired', EXPIRES],
  ['a failed payment within the store’s own grace', 4, {}, 'active', LATER],
  ['a refund', 5, { revocationDate: SIGNED }, 'expired', SIGNED],
])('the store’s answer decides %s', async (_case, code, latest, status, expiresAt) => {
  subscription = { status: code, latest };
  expect(await verify(await signed(TRANSACTION))).toEqual({
    entitlement: {
      status,
      expiresAt,
      productId: PRODUCT_ID,
      originalTransactionId: TRANSACTION.originalTransactionId,
    },
    issuedAt: SIGNED,
  });
});

test.each([
  ['that is not a signed transaction', async () => '2000000123456789'],
  ['for another app', () => signed({ ...TRANSACTION, bundleId: 'au.example.other' })],
  ['for another product', () => signed({ ...TRANSACTION, productId: 'stickers' })],
  ['from an environment that is not set', () => signed({ ...TRANSACTION, environment: 'Sandbox' })],
  ['that the store has no record of', () => signed({ ...TRANSACTION, originalTransactionId: '1' })],
  ['with a home-made certificate', async () => signed(TRANSACTION, await signer(appStore.subject))],
  [
    'from another of the authority’s customers',
    async () => signed(TRANSACTION, await signer('CN=Shop', authority)),
  ],
  ['that its certificate did not sign', () => signed(TRANSACTION, { ...appStore, keys: apiKey.keys })],
])('a receipt %s is refused', async (_case, receipt) => {
  await expect(verify(await receipt())).rejects.toMatchObject({ code: 'permission-denied' });
});

test.each(OUTAGES)('an outage (%s) is not taken for an expiry', async (outage) => {
  store.outage = outage;
  await expect(verify(await signed(TRANSACTION))).rejects.toMatchObject({ code: 'unavailable' });
});
