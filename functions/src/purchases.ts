import {
  accessEndsAt,
  type Entitlement,
  type Receipt,
  type VerifyAnswer,
  type VerifyRequest,
} from '@fairywren/common';
import { getFirestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import { closureOf, entitlementOf, purchases } from './documents';
import { refusal } from './refusal';
import type { VerifiedPurchase, Verifiers } from './stores/verifier';

/** Gives the purchase to the account, and says whether it did. */
function record(uid: string, receipt: Receipt, purchase: VerifiedPurchase, claim: boolean): Promise<boolean> {
  const { entitlement, issuedAt, replacesId } = purchase;
  const ids = [entitlement.originalTransactionId, ...(replacesId ? [replacesId] : [])];
  const restsOnIt = (held?: Entitlement): boolean => ids.some((id) => id === held?.originalTransactionId);

  return getFirestore().runTransaction(async (transaction) => {
    const closure = await transaction.get(closureOf(uid));
    const current = (await transaction.get(entitlementOf(uid))).data();
    const documents = await transaction.getAll(...ids.map((id) => purchases().doc(id)));
    const holdings = documents.flatMap((document) => document.data() ?? []);
    const others = holdings.filter((holding) => holding.uid !== uid);

    const isStale = holdings.some((holding) => holding.issuedAt > issuedAt);
    const isAnothers = others.length > 0 && !claim;
    // An old trial on a spare phone must not cut short what she pays for elsewhere.
    const hasBetter = !restsOnIt(current) && accessEndsAt(current) >= accessEndsAt(entitlement);
    if (closure.exists || isStale || isAnothers || hasBetter) return false;

    for (const former of await Promise.all(
      others.map((other) => transaction.get(entitlementOf(other.uid))),
    )) {
      if (!restsOnIt(former.data())) continue;
      transaction.update(former.ref, {
        status: 'expired',
        expiresAt: Math.min(former.get('expiresAt'), Date.now()),
      });
    }
    for (const { ref } of documents) transaction.set(ref, { uid, receipt, issuedAt });
    transaction.set(entitlementOf(uid), entitlement);
    return true;
  });
}

async function receiptOnFile(uid: string): Promise<Receipt | null> {
  const id = (await entitlementOf(uid).get()).data()?.originalTransactionId;
  const holding = id ? (await purchases().doc(id).get()).data() : undefined;
  return holding?.uid === uid ? holding.receipt : null;
}

/**
 * Brings the entitlement up to date from the device's receipt or, where that changes nothing, from the one on
 * file. So a renewal or a refund is noticed from any of her devices, whichever store it uses.
 */
export async function verifyPurchase(
  uid: string,
  request: VerifyRequest,
  verifiers: Verifiers,
): Promise<VerifyAnswer> {
  async function apply(receipt: Receipt | null, claim: boolean): Promise<boolean> {
    if (!receipt) return false;
    try {
      const verify = verifiers.get(receipt.store);
      if (!verify) throw refusal('failed-precondition', 'Fairywren can’t confirm purchases from this store.');
      return await record(uid, receipt, await verify(receipt.token), claim);
    } catch (error) {
      if (claim) throw error;
      // She asked for nothing, so the last known entitlement simply stands.
      warn('A routine check of a purchase failed', error);
      return false;
    }
  }

  if (!(await apply(request.receipt, request.claim))) await apply(await receiptOnFile(uid), false);
  return { entitlement: (await entitlementOf(uid).get()).data() ?? null, serverTime: Date.now() };
}
