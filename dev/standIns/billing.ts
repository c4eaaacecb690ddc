import { TRIAL_DAYS } from '@fairywren/common';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { LOCAL_STORE, readLocalReceipt, type LocalSale } from './localReceipt';
import { newId } from '../../mobile/src/domain/ids';
import type { Billing, Purchase } from '../../mobile/src/services/billing';
import type { KeyValueStorage } from '../../mobile/src/services/storage';

export type StoreMode = 'working' | 'unreachable' | 'refusing';

/** With what happens in the store while the app is not looking. */
type LocalBilling = Billing & {
  expire: (at: number) => Promise<void>;
  renew: () => Promise<Purchase>;
};

/** Outside any account's rows: the device has one store account, whoever is signed in to the app. */
const KEY = 'standIns/storeAccount';

function purchaseOf(token: string): Purchase {
  return { ...readLocalReceipt(token).entitlement, receipt: { store: LOCAL_STORE, token } };
}

export function createLocalBilling(
  storage: KeyValueStorage,
  mode: () => StoreMode,
  manage: () => void,
): LocalBilling {
  async function lastToken(): Promise<string | undefined> {
    return (await storage.multiGet([KEY]))[0]?.[1] ?? undefined;
  }

  async function issue(terms: Pick<LocalSale, 'plan' | 'expiresAt'>): Promise<Purchase> {
    const last = JSON.parse((await lastToken()) ?? '{}') as Partial<LocalSale>;
    const token = JSON.stringify({
      ...terms,
      originalTransactionId: last.originalTransactionId ?? `local-${newId()}`,
      issuedAt: Math.max(Date.now(), (last.issuedAt ?? 0) + 1),
    } satisfies LocalSale);
    await storage.multiSet([[KEY, token]]);
    return purchaseOf(token);
  }

  async function getStatus(): Promise<Purchase | null> {
    if (mode() === 'unreachable')
      throw new Error('The store can’t be reached. Check your connection and try again.');
    const token = await lastToken();
    return token ? purchaseOf(token) : null;
  }

  async function checkOut(): Promise<Purchase | null> {
    if (mode() === 'refusing') throw new Error('The store refused the purchase. You haven’t been charged.');
    return getStatus();
  }

  function renew(): Promise<Purchase> {
    return issue({ plan: 'active', expiresAt: addMonths(Date.now(), 1).getTime() });
  }

  return {
    getStatus,
    restore: getStatus,
    async startTrial() {
      if (await checkOut()) throw new Error('This store account has already had its free trial.');
      return issue({ plan: 'trial', expiresAt: addDays(Date.now(), TRIAL_DAYS).getTime() });
    },
    subscribe: () => checkOut().then(renew),
    getPrice: () => getStatus().then(() => '$9.99'),
    manage: async () => manage(),
    renew,
    async expire(expiresAt) {
      if (await lastToken()) await issue({ plan: 'trial', expiresAt });
    },
  };
}
