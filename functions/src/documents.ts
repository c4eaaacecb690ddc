import { entitlementPath, type Entitlement, type Receipt } from '@fairywren/common';
import { getFirestore, type CollectionReference, type DocumentReference } from 'firebase-admin/firestore';

/** Which account holds a purchase, and the latest receipt verified for it. */
type Holding = { uid: string; receipt: Receipt; issuedAt: number };

export function entitlementOf(uid: string): DocumentReference<Entitlement> {
  return getFirestore().doc(entitlementPath(uid)) as DocumentReference<Entitlement>;
}

/** By `originalTransactionId`. */
export function purchases(): CollectionReference<Holding> {
  return getFirestore().collection('purchases') as CollectionReference<Holding>;
}

/** It exists once the account is deleted, and stops a device that is still signed in from writing. */
export function closureOf(uid: string): DocumentReference {
  return getFirestore().doc(`closedAccounts/${uid}`);
}
