import type { Entitlement } from '@fairywren/common';
import mapValues from 'lodash/mapValues';

import { EMULATOR_PORTS, PROJECT_ID } from './addresses';

export type Login = { email: string; password: string };

const ACCOUNTS = `http://127.0.0.1:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
const DOCUMENTS = `http://127.0.0.1:${EMULATOR_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

async function asAdmin<T>(method: string, url: string, body: object): Promise<T> {
  const response = await fetch(url, {
    method,
    // The emulators' documented token for administrative access.
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url}: ${await response.text()}`);
  return response.json();
}

/** Returns the login's uid, after registering it if it is new. */
export async function ensureUser(login: Login): Promise<string> {
  type User = { localId: string };
  const { users } = await asAdmin<{ users?: User[] }>('POST', `${ACCOUNTS}:lookup`, { email: [login.email] });
  return (users?.[0] ?? (await asAdmin<User>('POST', ACCOUNTS, login))).localId;
}

/** Writes the account's entitlement as the server would: a lasting subscription, unless changed. */
export async function grantEntitlement(uid: string, changes: Partial<Entitlement> = {}): Promise<void> {
  const entitlement: Entitlement = {
    status: 'active',
    expiresAt: Date.UTC(2099, 11, 31),
    productId: 'fairywren.monthly',
    originalTransactionId: `granted-${uid}`,
    ...changes,
  };
  const fields = mapValues(entitlement, (value) =>
    typeof value === 'number' ? { integerValue: value } : { stringValue: value },
  );
  await asAdmin('PATCH', `${DOCUMENTS}/educators/${uid}/entitlement/current`, { fields });
}
