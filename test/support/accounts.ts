import { randomUUID } from 'node:crypto';

import type { Entitlement } from '@fairywren/common';

import { DEMO_DOMAIN } from '../../dev/demo/login';
import { ensureUser, grantEntitlement, type Login } from '../../dev/emulators/admin';

export type TestAccount = Login & { uid: string };

type Options = {
  /** A device that signs in to it gets a copy of the demo service. */
  demo?: boolean;
  /** Changes to a lasting subscription, or null for an account that has never had one. */
  entitlement?: Partial<Entitlement> | null;
};

/** A login that nobody has registered. */
export function newLogin(domain = 'example.test'): Login {
  return { email: `tess.${randomUUID().slice(0, 8)}@${domain}`, password: 'wattle-and-gum' };
}

export async function createAccount({ demo, entitlement }: Options = {}): Promise<TestAccount> {
  const login = newLogin(demo ? DEMO_DOMAIN : undefined);
  const uid = await ensureUser(login);
  if (entitlement !== null) await grantEntitlement(uid, entitlement);
  return { ...login, uid };
}
