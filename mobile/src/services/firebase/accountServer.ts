import { entitlementPath, type Entitlement } from '@fairywren/common';
import { doc, onSnapshot } from 'firebase/firestore';
import { httpsCallable, type FunctionsError } from 'firebase/functions';
import noop from 'lodash/noop';

import type { AccountServer } from '../accountServer';
import type { FirebaseConnection } from './connection';

const VERIFY_TIMEOUT_MS = 30_000;
const DELETE_TIMEOUT_MS = 540_000;

/** The functions put a reason meant for her in `details`. Any other failure is not hers to understand. */
function explain(error: unknown): never {
  const { details } = error as FunctionsError;
  const unreachable = 'Fairywren can’t reach its server. Check your connection and try again.';
  throw new Error(typeof details === 'string' ? details : unreachable, { cause: error });
}

export function createAccountServer({ firestore, functions }: FirebaseConnection): AccountServer {
  function call<Answer>(name: string, timeout: number, request?: object): Promise<Answer> {
    const callable = httpsCallable<object, Answer>(functions(), name, { timeout });
    return callable(request).then(({ data }) => data, explain);
  }

  return {
    watchEntitlement: (uid, listener) =>
      onSnapshot(
        doc(firestore(), entitlementPath(uid)),
        { includeMetadataChanges: true },
        (snapshot) => {
          // Offline, the cache reports the document as missing.
          if (!snapshot.metadata.fromCache) listener((snapshot.data() as Entitlement | undefined) ?? null);
        },
        // It fails only as she signs out.
        noop,
      ),
    verifyPurchase: (request) => call('verifyPurchase', VERIFY_TIMEOUT_MS, request),
    deleteAccount: () => call('deleteAccount', DELETE_TIMEOUT_MS),
  };
}
