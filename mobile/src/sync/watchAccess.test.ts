import { PRODUCT_ID, type Entitlement, type VerifyRequest } from '@fairywren/common';
import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import noop from 'lodash/noop';

import { watchAccess } from './watchAccess';
import type { Billing } from '../services/billing';
import { accessReducer, clockRead, entitlementHeard, selectCanEdit, selectStanding } from '../store/access';
import { rootReducer } from '../store/state';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const START = Date.UTC(2027, 2, 1);
const RECEIPT = { store: 'appStore', token: 'signed' };

const lasting = (status: Entitlement['status'], days: number): Entitlement => ({
  status,
  expiresAt: START + days * DAY,
  productId: PRODUCT_ID,
  originalTransactionId: '1000',
});

beforeEach(() => jest.useFakeTimers({ now: START }));
afterEach(() => jest.useRealTimers());

/** Starts the app on a device that remembers an entitlement. The server is silent until told to answer. */
async function start(remembered?: Entitlement, online = true) {
  const store = configureStore({ reducer: rootReducer });
  if (remembered) store.dispatch(entitlementHeard(remembered));
  const requests: VerifyRequest[] = [];
  let [reply, fail, publish, connect] = [noop, noop, noop, noop];
  const watch = watchAccess(store, 'tess', {
    auth: { watch: (listener) => (listener({ uid: 'tess', email: '' }), noop) },
    network: { watch: (listener) => ((connect = listener)(online), noop) },
    billing: { getStatus: async () => ({ ...lasting('active', 30), receipt: RECEIPT }) } as Billing,
    accountServer: {
      watchEntitlement: (_uid, listener) => ((publish = listener), noop),
      verifyPurchase(request) {
        requests.push(request);
        return new Promise((...settlers) => ([reply, fail] = settlers));
      },
      deleteAccount: jest.fn(),
    },
  });
  const then = (_done?: unknown) => jest.advanceTimersByTimeAsync(0);
  await then();
  return {
    requests,
    state: () => [selectStanding(store.getState()), selectCanEdit(store.getState())],
    answer: (entitlement: Entitlement | null, serverTime = Date.now()) =>
      then(reply({ entitlement, serverTime })),
    fail: () => then(fail(new Error('Unreachable'))),
    publish: (entitlement: Entitlement | null) => publish(entitlement),
    reconnect: () => then(connect(true)),
    wakeAt(time: number) {
      jest.setSystemTime(time);
      return then(watch.refresh());
    },
  };
}

test('nothing is assumed of an account until the server has spoken, whatever the store says', async () => {
  const app = await start();
  expect(app.state()).toEqual(['unknown', false]);
  app.publish(null);
  expect(app.state()).toEqual(['none', false]);
});

test('with the function unreachable she has three days’ grace, and no more', async () => {
  const app = await start(lasting('trial', 0));
  await app.fail();
  await app.wakeAt(START + 3 * DAY - MINUTE);
  await app.fail();
  expect(app.state()).toEqual(['grace', true]);
  await jest.advanceTimersByTimeAsync(2 * MINUTE);
  expect(app.state()).toEqual(['ended', false]);
});

test('a trial that runs out while the app is open is checked, and once marked expired has no grace', async () => {
  const app = await start();
  await app.answer(lasting('trial', 0.01));
  await jest.advanceTimersByTimeAsync(15 * MINUTE);
  await app.answer(lasting('expired', 0.01));
  expect(app.state()).toEqual(['ended', false]);
});

test('a renewal during her holiday is picked up without her being told that it ended', async () => {
  const app = await start(lasting('active', -10));
  app.publish(lasting('active', -10));
  expect(app.state()).toEqual(['unknown', false]);
  expect(app.requests).toEqual([{ receipt: RECEIPT, claim: false }]);
  await app.answer(lasting('active', 20));
  expect(app.state()).toEqual(['active', true]);
});

test('while all is well the server is asked at most hourly', async () => {
  const app = await start();
  await app.answer(lasting('active', 20));
  await app.wakeAt(START + 59 * MINUTE);
  expect(app.requests).toHaveLength(1);
  await app.wakeAt(START + 61 * MINUTE);
  expect(app.requests).toHaveLength(2);
});

test('a slow answer does not undo a trial started meanwhile', async () => {
  const app = await start();
  app.publish(lasting('trial', 7));
  await app.answer(null);
  expect(app.state()).toEqual(['trial', true]);
});

describe('the device’s clock', () => {
  test('set back offline, it neither stops time nor brings access back', async () => {
    const app = await start(lasting('trial', -2), false);
    await app.wakeAt(START - 30 * DAY);
    expect(app.state()).toEqual(['grace', true]);
    await app.wakeAt(START - 29 * DAY);
    expect(app.state()).toEqual(['ended', false]);
    await app.wakeAt(START - 60 * DAY);
    expect(app.state()).toEqual(['ended', false]);
  });

  test('already behind on a new device, it gives way to the server’s', async () => {
    const app = await start();
    await app.answer(lasting('active', 5), START + 9 * DAY);
    await app.wakeAt(START + MINUTE);
    expect(app.state()).toEqual(['ended', false]);
  });

  test('set forward by mistake, it locks her out only until she is online', async () => {
    const app = await start(lasting('active', 20), false);
    await app.wakeAt(START + 365 * DAY);
    await app.reconnect();
    await app.answer(lasting('active', 20), START);
    expect(app.state()).toEqual(['active', true]);
  });

  test('however it is set, every step forward counts and no step back does', () => {
    const readings = fc.array(fc.integer({ min: 0, max: 4e12 }));
    const property = fc.property(readings, (times) => {
      const state = times.reduce(
        (last, deviceTime) => accessReducer(last, clockRead({ deviceTime })),
        accessReducer(undefined, { type: 'start' }),
      );
      const forwards = times.reduce(
        (sum, time, index) => sum + Math.max(0, time - (times[index - 1] ?? 0)),
        0,
      );
      expect(state.now).toBe(forwards);
    });
    fc.assert(property, { seed: 10 });
  });
});
