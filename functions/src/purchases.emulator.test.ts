import { randomUUID } from 'node:crypto';

import { PRODUCT_ID, type Entitlement, type Receipt } from '@fairywren/common';
import { deleteApp, initializeApp } from 'firebase-admin/app';

import { closureOf, entitlementOf } from './documents';
import { verifyPurchase } from './purchases';
import { storeVerifiers } from './stores/storeVerifiers';
import { notRecognised, type VerifiedPurchase } from './stores/verifier';

jest.mock('firebase-functions/logger');

const DAY = 86_400_000;
const NOW = Date.now();

const app = initializeApp();
afterAll(() => deleteApp(app));

const sales = new Map<string, VerifiedPurchase>();
const verifiers = new Map([['test', async (token: string) => sales.get(token) ?? notRecognised()]]);
let tess: string, jo: string, purchaseId: string;

beforeEach(() => {
  [tess, jo, purchaseId] = [randomUUID(), randomUUID(), randomUUID()];
});

const lasting = (status: Entitlement['status'], days: number, originalTransactionId = purchaseId) => ({
  status,
  expiresAt: NOW + days * DAY,
  productId: PRODUCT_ID,
  originalTransactionId,
});

function sell(entitlement: Entitlement, issuedAt = 1, replacesId?: string): Receipt {
  const token = `${entitlement.originalTransactionId}-${issuedAt}`;
  sales.set(token, { entitlement, issuedAt, replacesId });
  return { store: 'test', token };
}

const present = (claim: boolean) => async (uid: string, receipt: Receipt | null) =>
  (await verifyPurchase(uid, { receipt, claim }, verifiers)).entitlement;
const [claim, check] = [present(true), present(false)];

test('a receipt older than the last one verified changes nothing', async () => {
  const trial = sell(lasting('trial', 7));
  expect(await claim(tess, trial)).toEqual(lasting('trial', 7));
  expect(await check(tess, sell(lasting('expired', 0), 2))).toEqual(lasting('expired', 0));
  expect(await claim(tess, trial)).toEqual(lasting('expired', 0));
  expect(await claim(jo, trial)).toBeNull();
});

test('a purchase moves to another account only when asked, and leaves the first', async () => {
  const receipt = sell(lasting('active', 30));
  expect(await check(tess, receipt)).toEqual(lasting('active', 30));
  expect(await check(jo, receipt)).toBeNull();
  expect(await claim(jo, receipt)).toEqual(lasting('active', 30));
  expect(await check(tess, receipt)).toMatchObject({ status: 'expired' });
});

test('two accounts that claim a purchase at once do not both keep it', async () => {
  const receipt = sell(lasting('active', 30));
  await Promise.all([claim(tess, receipt), claim(jo, receipt)]);
  const held = [await check(tess, null), await check(jo, null)];
  expect(held.map((each) => each?.status).sort()).toEqual(['active', 'expired']);
});

test('a purchase that replaces another retires it', async () => {
  const first = sell(lasting('active', 30));
  await claim(tess, first);
  expect(await claim(jo, sell(lasting('active', 30, randomUUID()), 2, purchaseId))).toMatchObject({
    status: 'active',
  });
  expect(await claim(tess, first)).toMatchObject({ status: 'expired' });
});

test('a device with no receipt learns of a renewal and of a refund', async () => {
  await claim(tess, sell(lasting('trial', 7)));
  sell(lasting('active', 37));
  expect(await check(tess, null)).toEqual(lasting('active', 37));
  sell(lasting('expired', 0));
  expect(await check(tess, null)).toEqual(lasting('expired', 0));
});

test('when the store gives no answer, the last known entitlement stands', async () => {
  const receipt = sell(lasting('active', -1));
  await claim(tess, receipt);
  sales.clear();
  expect(await check(tess, receipt)).toEqual(lasting('active', -1));
  await expect(claim(tess, receipt)).rejects.toThrow('doesn’t recognise');
});

test('a lesser purchase does not replace an entitlement granted by hand', async () => {
  await entitlementOf(tess).set(lasting('active', 365, 'granted'));
  expect(await check(tess, sell(lasting('expired', -1)))).toEqual(lasting('active', 365, 'granted'));
  expect(await claim(tess, sell(lasting('trial', 7)))).toEqual(lasting('active', 365, 'granted'));
});

test('a deleted account is given nothing', async () => {
  await closureOf(tess).set({});
  expect(await claim(tess, sell(lasting('active', 30)))).toBeNull();
});

test.each(['appStore', 'googlePlay', 'local'])(
  'unconfigured, the release refuses a receipt from %s',
  async (store) => {
    const request = { receipt: { store, token: 'token' }, claim: true };
    await expect(verifyPurchase(tess, request, storeVerifiers({}))).rejects.toThrow(
      'can’t confirm purchases',
    );
    expect(await check(tess, null)).toBeNull();
  },
);
