import type { Entitlement } from '@fairywren/common';
import { onCall } from 'firebase-functions/https';

import { callerOf, createFunctions } from '../../functions/src/createFunctions';
import { entitlementOf, purchases } from '../../functions/src/documents';
import { notRecognised, type Verifier } from '../../functions/src/stores/verifier';
import { LOCAL_STORE, readLocalReceipt } from '../standIns/localReceipt';

const verifyLocally: Verifier = (token) => Promise.resolve(token).then(readLocalReceipt).catch(notRecognised);

export const { verifyPurchase, deleteAccount } = createFunctions(new Map([[LOCAL_STORE, verifyLocally]]));

/** Stands in for the days passing, for the panel. */
export const expireEntitlement = onCall<Partial<Entitlement>>(async (request) => {
  const held = await entitlementOf(callerOf(request).uid).get();
  if (!held.exists) return;
  // A local receipt carries its own expiry, so the one on file would bring the old date back.
  await purchases().doc(held.get('originalTransactionId')).delete();
  await held.ref.update(request.data);
});
