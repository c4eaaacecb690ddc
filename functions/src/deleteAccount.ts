import { getAuth, type FirebaseAuthError } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { closureOf, entitlementOf, purchases } from './documents';

/** Writing is stopped first and the login goes last, so an attempt that fails part way can be repeated. */
export async function deleteAccount(uid: string): Promise<void> {
  const firestore = getFirestore();
  await firestore.batch().set(closureOf(uid), { closedAt: new Date() }).delete(entitlementOf(uid)).commit();

  const held = await purchases().where('uid', '==', uid).get();
  await Promise.all(held.docs.map(({ ref }) => ref.delete()));
  await firestore.recursiveDelete(firestore.doc(`educators/${uid}`));

  await getAuth()
    .deleteUser(uid)
    .catch((error: unknown) => {
      if ((error as FirebaseAuthError).code !== 'auth/user-not-found') throw error;
    });
}
