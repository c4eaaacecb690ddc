import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
  initializeFirestore,
  setLogLevel,
} from 'firebase/firestore';
import uniq from 'lodash/uniq';

import { openDevice, SUBSCRIBED, type Device } from './device';
import { putOnServer } from './putOnServer';
import { aReflection } from './records';
import { syncScenarios } from './scenarios';
import { EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulators/addresses';
import { grantEntitlement } from '../../dev/emulators/admin';
import { DEFAULT_PROFILE } from '../../mobile/src/domain/records/profile';
import { createCloud } from '../../mobile/src/services/firebase/cloud';
import { entitlementHeard } from '../../mobile/src/store/access';
import { selectQueue } from '../../mobile/src/store/queue';
import { selectEverything } from '../../mobile/src/store/selectors';
import { selectCaughtUp } from '../../mobile/src/store/syncActivity';

let uid: string;
let devices: Device[];

beforeEach(async () => {
  setLogLevel('silent');
  uid = randomUUID();
  devices = [];
  await grantEntitlement(uid);
});

afterEach(() => {
  devices.forEach((device) => device.kill());
  return Promise.all(getApps().map(deleteApp));
});

function connect(settleMs = 50) {
  const firestore = initializeFirestore(initializeApp({ projectId: PROJECT_ID }, randomUUID()), {
    ignoreUndefinedProperties: true,
  });
  connectFirestoreEmulator(firestore, '127.0.0.1', EMULATOR_PORTS.firestore, { mockUserToken: { sub: uid } });
  return createCloud(() => firestore, { pageSize: 5, overlap: 2, settleMs });
}

async function addDevice(cloud = connect()) {
  const device = await openDevice(cloud, uid);
  devices.push(device);
  return device;
}

function isSettled() {
  const states = devices.map(({ state }) => state).filter((state) => state.syncActivity.online);
  const idle = states.every(
    (state) =>
      selectCaughtUp(state) &&
      state.syncProgress.departed.length === 0 &&
      selectQueue(state).every(({ entry }) => entry.attempts && entry.notBefore),
  );
  const versions = states.map((state) =>
    selectEverything(state, 'withConflictCopies')
      .flatMap(({ record }) => (record.syncState === 'synced' ? `${record.id}/${record.updatedAt}` : []))
      .sort()
      .join(),
  );
  return idle && uniq(versions).length <= 1;
}

/**
 * Now and then the emulator garbles a gRPC stream, which only Node uses, and the SDK then rests for up to 90
 * seconds. So a long wait opens the streams afresh.
 */
async function until(isSo: () => boolean) {
  for (let turn = 1; !isSo(); turn++) {
    await sleep(25);
    if (turn % 200 !== 0) continue;
    for (const firestore of getApps().map((app) => getFirestore(app))) {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    }
  }
}

const settle = () => until(isSettled);

describe('against Firestore and its rules', () => syncScenarios(() => ({ addDevice, settle })));

it('keeps work that the rules refuse for want of a subscription, and sends it on renewal', async () => {
  await grantEntitlement(uid, { status: 'expired' });
  const [phone, tablet] = [await addDevice(), await addDevice()];
  await phone.save('reflections', aReflection('Written as it ran out'));
  await phone.save('profile', { ...DEFAULT_PROFILE, displayName: 'Tess' });
  await settle();
  expect(phone.all('reflections')).toMatchObject([{ syncState: 'local' }]);
  expect(selectEverything(tablet.state)).toMatchObject([{ collection: 'profile' }]);

  await grantEntitlement(uid);
  phone.store.dispatch(entitlementHeard({ ...SUBSCRIBED, originalTransactionId: '1001' }));
  await settle();
  expect(tablet.all('reflections')).toMatchObject([{ text: 'Written as it ran out' }]);
});

describe('a write that turns up behind a later one', () => {
  const stampedAt = (seconds: number[]) =>
    putOnServer(
      uid,
      seconds.map((second) => ({
        collection: 'reflections',
        record: aReflection(`At ${second}`),
        stamp: { serverAt: new Date(second * 1000) },
      })),
    );

  it.each([
    ['a page has just filled', [10, 20, 30, 40, 50], false],
    ['the app has just been closed', [50], true],
  ])('is not skipped when %s', async (_when, seconds, restarts) => {
    await stampedAt(seconds);
    const phone = await addDevice(connect(600_000));
    await settle();
    if (restarts) await phone.commit([]).then(phone.restart);
    await stampedAt([49, 60]);
    await until(() => phone.all('reflections').some(({ text }) => text === 'At 60'));
    expect(phone.all('reflections')).toHaveLength(seconds.length + 2);
  });

  it('is no longer waited for once all has been quiet', async () => {
    await stampedAt([50]);
    const phone = await addDevice();
    await until(() => phone.state.syncProgress.cursors.reflections !== undefined);
    expect(phone.state.syncProgress.cursors.reflections?.seconds).toBe(50);
  });
});
