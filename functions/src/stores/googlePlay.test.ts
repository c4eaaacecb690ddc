import { PRODUCT_ID } from '@fairywren/common';

import { googlePlayVerifier } from './googlePlay';
import { mockStore, OUTAGES } from '../../../test/functions/mockStore';

jest.mock('firebase-functions/logger');

const API = '/androidpublisher/v3/applications/au.example.fairywren/purchases';
const ITEM = {
  productId: PRODUCT_ID,
  expiryTime: '2027-04-01T00:00:00.000000000Z',
  offerPhase: { basePrice: {} },
};

let purchase: Record<string, unknown>;
let acknowledgements: number;

beforeEach(() => {
  acknowledgements = 0;
  purchase = {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    startTime: '2027-03-01T00:00:00Z',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [ITEM],
  };
});

const store = mockStore(({ method, url, headers }) => {
  if (headers.authorization !== 'Bearer access') return [401];
  switch (`${method} ${url}`) {
    case `GET ${API}/subscriptionsv2/tokens/first`:
    case `GET ${API}/subscriptionsv2/tokens/second`:
      return [200, purchase];
    case `POST ${API}/subscriptions/${PRODUCT_ID}/tokens/first:acknowledge`:
      acknowledgements += 1;
      purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return [204];
    default:
      return [400, { error: { code: 400, message: 'Invalid Value' } }];
  }
});

const verify = (token: string) =>
  googlePlayVerifier({
    origin: store.origin,
    packageName: 'au.example.fairywren',
    accessToken: async () => 'access',
  })(token);

test.each([
  ['ACTIVE', 'active'],
  ['CANCELED', 'active'],
  ['IN_GRACE_PERIOD', 'active'],
  ['ON_HOLD', 'expired'],
  ['PAUSED', 'expired'],
  ['EXPIRED', 'expired'],
])('a subscription that is %s counts as %s', async (state, status) => {
  purchase.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
  expect(await verify('first')).toMatchObject({
    entitlement: { status, expiresAt: Date.UTC(2027, 3, 1), productId: PRODUCT_ID },
    issuedAt: Date.UTC(2027, 2, 1),
  });
});

test('a new trial is acknowledged once', async () => {
  purchase.lineItems = [{ ...ITEM, offerPhase: { freeTrial: {} } }];
  await verify('first');
  expect((await verify('first')).entitlement.status).toBe('trial');
  expect(acknowledgements).toBe(1);
});

test('a linked purchase names the one it replaces, and neither shows its token', async () => {
  const first = await verify('first');
  purchase.linkedPurchaseToken = 'first';
  const second = await verify('second');
  expect(second.replacesId).toBe(first.entitlement.originalTransactionId);
  expect(JSON.stringify(second)).not.toMatch(/first|second/);
});

test.each([
  ['an unknown token', 'third', {}, 'permission-denied'],
  ['a token with more after it', 'first?again', {}, 'permission-denied'],
  ['another product', 'first', { lineItems: [{ ...ITEM, productId: 'stickers' }] }, 'permission-denied'],
  [
    'a payment still to be made',
    'first',
    { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' },
    'failed-precondition',
  ],
])('%s is refused and not acknowledged', async (_case, token, changes, code) => {
  Object.assign(purchase, changes);
  await expect(verify(token)).rejects.toMatchObject({ code });
  expect(acknowledgements).toBe(0);
});

test.each(OUTAGES)('an outage (%s) is not taken for an expiry', async (outage) => {
  store.outage = outage;
  await expect(verify('first')).rejects.toMatchObject({ code: 'unavailable' });
});
