import { randomUUID } from 'node:crypto';

import { COLLECTION_NAMES, FUNCTIONS_REGION } from '@fairywren/common';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { UnsecuredJWT } from 'jose';

import { EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulators/addresses';
import { LOCAL_STORE } from '../../dev/standIns/localReceipt';
import { purchases } from '../../functions/src/documents';
import { createAccount } from '../support/accounts';

const app = initializeApp();
afterAll(() => deleteApp(app));

/** The emulators' sign-in tokens are unsigned. */
const signedIn = (uid: string, minutesAgo = 0) => ({
  Authorization: `Bearer ${new UnsecuredJWT({ sub: uid, auth_time: Date.now() / 1000 - minutesAgo * 60 }).encode()}`,
});

async function call(name: string, caller: object, data: unknown = null) {
  const response = await fetch(
    `http://127.0.0.1:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`,
    {
      method: 'POST',
      headers: { ...caller, 'Content-Type': 'application/json' },
      body: JSON.stringify({ data }),
    },
  );
  return response.json();
}

const claimOf = (token: string) => ({ receipt: { store: LOCAL_STORE, token }, claim: true });

const trial = () =>
  claimOf(
    JSON.stringify({
      plan: 'trial',
      originalTransactionId: randomUUID(),
      expiresAt: Date.UTC(2099, 0),
      issuedAt: 1,
    }),
  );

async function educatorWithRecords() {
  const { uid } = await createAccount({ entitlement: null });
  await call('verifyPurchase', signedIn(uid), trial());
  await Promise.all(
    COLLECTION_NAMES.map((name) => getFirestore().doc(`educators/${uid}/${name}/a`).set({ id: 'a' })),
  );
  return uid;
}

const tracesOf = async (uid: string) => ({
  collections: (await getFirestore().doc(`educators/${uid}`).listCollections()).length,
  purchases: (await purchases().where('uid', '==', uid).get()).size,
  logins: (await getAuth().getUsers([{ uid }])).users.length,
});

const EVERYTHING = { collections: COLLECTION_NAMES.length + 1, purchases: 1, logins: 1 };

test.each(['verifyPurchase', 'deleteAccount'])('%s refuses someone signed out', async (name) => {
  expect(await call(name, {}, trial())).toMatchObject({ error: { status: 'UNAUTHENTICATED' } });
});

test.each([
  ['no request', null, 'couldn’t be read'],
  ['an oversized receipt', claimOf('a'.repeat(20_001)), 'couldn’t be read'],
  ['a garbled receipt', claimOf('{'), 'doesn’t recognise'],
])('%s is refused with a reason for her', async (_case, request, reason) => {
  expect((await call('verifyPurchase', signedIn(randomUUID()), request)).error.details).toContain(reason);
});

test('deleting an account needs a recent sign-in', async () => {
  const uid = await educatorWithRecords();
  expect((await call('deleteAccount', signedIn(uid, 20))).error.details).toContain('password again');
  expect(await tracesOf(uid)).toEqual(EVERYTHING);
});

test('deleting an account removes all of it and none of another, and can be repeated', async () => {
  const [leaving, staying] = [await educatorWithRecords(), await educatorWithRecords()];
  expect(await call('deleteAccount', signedIn(leaving), { uid: staying })).toEqual({ result: null });
  expect(await tracesOf(leaving)).toEqual({ collections: 0, purchases: 0, logins: 0 });
  expect(await tracesOf(staying)).toEqual(EVERYTHING);
  expect(await call('deleteAccount', signedIn(leaving))).toEqual({ result: null });
});
