import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { accessEndsAt, COLLECTION_NAMES, type Entitlement } from '@fairywren/common';
import {
  assertFails,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  Timestamp,
} from 'firebase/firestore';
import omit from 'lodash/omit';

import { barest, fullest, ID, tombstone } from './documents';
import { fieldsOf, RULES_PATH } from '../../firebase/shapes';

const HOUR = 3_600_000;

let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: readFileSync(RULES_PATH, 'utf8') },
  });
});

afterAll(() => environment.cleanup());

const entitlement = (status: Entitlement['status'], hoursLeft: number): Entitlement => ({
  status,
  expiresAt: Date.now() + hoursLeft * HOUR,
  productId: 'fairywren.monthly',
  originalTransactionId: '1000',
});

const asServer = (path: string, data: object) =>
  environment.withSecurityRulesDisabled((server) => setDoc(doc(server.firestore(), path), data));

/** Any failure but a refusal by the rules fails the test. */
const allows = (request: Promise<unknown>) =>
  request.then(
    () => true,
    () => assertFails(request).then(() => false),
  );

function client(uid?: string) {
  const db = (uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext()).firestore();
  return {
    mayGet: (path: string) => allows(getDoc(doc(db, path))),
    mayList: (path: string) => allows(getDocs(collection(db, path))),
    mayListEveryones: (name: string) => allows(getDocs(collectionGroup(db, name))),
    maySet: (path: string, data: object) => allows(setDoc(doc(db, path), data)),
    mayRemove: (path: string) => allows(deleteDoc(doc(db, path))),
  };
}

async function educator(held: Entitlement | null = entitlement('active', 24)) {
  const uid = randomUUID();
  const home = `educators/${uid}`;
  if (held) await asServer(`${home}/entitlement/current`, held);
  return { uid, home, ...client(uid) };
}

describe.each(COLLECTION_NAMES)('%s', (name) => {
  let owner: Awaited<ReturnType<typeof educator>>;
  let path: string;

  beforeEach(async () => {
    owner = await educator();
    path = `${owner.home}/${name}/${ID}`;
  });

  test('the owner creates, edits, reads and deletes, but leaves a tombstone', async () => {
    expect(await owner.maySet(path, barest(name))).toBe(true);
    expect(await owner.maySet(path, { ...fullest(name), ancestors: { tablet: 1 } })).toBe(true);
    expect(await owner.maySet(`${path}-copy`, { ...fullest(name), id: `${ID}-copy`, conflictOf: ID })).toBe(
      true,
    );
    expect(await owner.mayGet(path)).toBe(true);
    expect(await owner.mayList(`${owner.home}/${name}`)).toBe(true);
    expect(await owner.maySet(path, tombstone())).toBe(true);
    expect(await owner.mayRemove(path)).toBe(false);
  });

  test.each([
    ['a subscribed stranger', () => educator()],
    ['someone signed out', async () => client()],
  ])('%s can do nothing', async (_who, arrive) => {
    const other = await arrive();
    expect(await other.maySet(path, barest(name))).toBe(false);
    expect(await owner.maySet(path, barest(name))).toBe(true);
    expect(await other.maySet(path, barest(name))).toBe(false);
    expect(await other.maySet(path, tombstone())).toBe(false);
    expect(await other.mayRemove(path)).toBe(false);
    expect(await other.mayGet(path)).toBe(false);
    expect(await other.mayList(`${owner.home}/${name}`)).toBe(false);
    expect(await other.mayListEveryones(name)).toBe(false);
  });

  test('once expired she still reads and deletes, and writes only the profile', async () => {
    expect(await owner.maySet(path, barest(name))).toBe(true);
    await asServer(`${owner.home}/entitlement/current`, entitlement('expired', -1));
    expect(await owner.maySet(path, barest(name))).toBe(name === 'profile');
    expect(await owner.maySet(path, { ...barest(name), ...tombstone() })).toBe(false);
    expect(await owner.mayList(`${owner.home}/${name}`)).toBe(true);
    expect(await owner.maySet(path, tombstone())).toBe(true);
  });

  test('text that fills a form is accepted in any script', async () => {
    expect(await owner.maySet(path, fullest(name, 'ह'))).toBe(true);
    expect(await owner.maySet(path, fullest(name, '🐌'))).toBe(true);
  });

  test('a field that is unknown, missing, of another type or too big is refused', async () => {
    const valid = barest(name);
    const faulty: Record<string, object> = {
      role: { ...valid, role: 'admin' },
      paid: { ...valid, paid: true },
    };
    for (const { name: field, shape, required } of fieldsOf(name)) {
      faulty[`mistyped ${field}`] = { ...valid, [field]: Timestamp.now() };
      if (required) faulty[`missing ${field}`] = omit(valid, field);
      if (shape.maxItems)
        faulty[`long ${field}`] = { ...valid, [field]: Array(shape.maxItems + 1).fill('a') };
      if (shape.type === 'string')
        faulty[`long ${field}`] = { ...valid, [field]: '🐌'.repeat((shape.maxLength ?? 5000) + 1) };
    }
    const accepted = [];
    for (const [fault, record] of Object.entries(faulty)) {
      if (await owner.maySet(path, record)) accepted.push(fault);
    }
    expect(accepted).toEqual([]);
  });
});

test.each([
  ['another record’s id', { id: 'other' }],
  ['a server time of its own choosing', { serverAt: Timestamp.fromMillis(0) }],
  ['an ancestry that is no map', { ancestors: 'tablet' }],
  ['a time as text', { updatedAt: '2027-03-10' }],
  ['marks that belong on the device', { syncState: 'local' }],
])('a record or tombstone with %s is refused', async (_fault, change) => {
  const { home, maySet } = await educator();
  expect(await maySet(`${home}/plans/${ID}`, { ...barest('plans'), ...change })).toBe(false);
  expect(await maySet(`${home}/plans/${ID}`, { ...tombstone(), ...change })).toBe(false);
});

test.each([
  ['no entitlement', null, false],
  ['a trial', entitlement('trial', 1), true],
  ['a trial just under three days past its end', entitlement('trial', -71), true],
  ['a trial just over three days past its end', entitlement('trial', -73), false],
  ['a subscription just under three days past its end', entitlement('active', -71), true],
  ['a subscription just over three days past its end', entitlement('active', -73), false],
  ['one marked expired an hour ago', entitlement('expired', -1), false],
  ['one refunded before its end', entitlement('expired', 240), false],
])('the rules and the app agree about %s', async (_case, held, allowed) => {
  const { home, maySet } = await educator(held);
  expect(await maySet(`${home}/observations/${ID}`, barest('observations'))).toBe(allowed);
  expect(Date.now() < accessEndsAt(held)).toBe(allowed);
  expect(await maySet(`${home}/profile/${ID}`, barest('profile'))).toBe(true);
  expect(await maySet(`${home}/plans/${ID}`, tombstone())).toBe(true);
});

describe('what is the server’s alone', () => {
  test('only the owner reads the entitlement, and nobody writes it', async () => {
    const [owner, newcomer] = [await educator(), await educator(null)];
    const path = `${owner.home}/entitlement/current`;
    const better = entitlement('active', 9000);
    for (const who of [owner, newcomer, client()]) {
      expect(await who.mayGet(path)).toBe(who === owner);
      expect(await who.maySet(path, better)).toBe(false);
      expect(await who.maySet(path, { ...tombstone(), id: 'current' })).toBe(false);
      expect(await who.mayRemove(path)).toBe(false);
    }
    expect(await newcomer.maySet(`${newcomer.home}/entitlement/current`, better)).toBe(false);
  });

  test('nothing outside the named collections can be read or written', async () => {
    const { uid, home, mayGet, maySet } = await educator();
    const paths = [
      home,
      `${home}/roles/${uid}`,
      `${home}/plans/${ID}/plans/${uid}`,
      `purchases/${uid}`,
      `closedAccounts/${uid}`,
    ];
    for (const path of paths) {
      expect(await mayGet(path)).toBe(false);
      expect(await maySet(path, { ...barest('plans'), id: uid })).toBe(false);
      expect(await maySet(path, { ...tombstone(), id: uid })).toBe(false);
    }
  });

  test('a device still signed in to a deleted account leaves nothing behind', async () => {
    const { uid, home, maySet } = await educator(null);
    await asServer(`closedAccounts/${uid}`, {});
    expect(await maySet(`${home}/profile/${ID}`, barest('profile'))).toBe(false);
    expect(await maySet(`${home}/plans/${ID}`, tombstone())).toBe(false);
  });
});
