import {
  collection,
  doc,
  documentId,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  type CollectionReference,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import omit from 'lodash/omit';

import type { Cloud, CloudDocument, Cursor, Follower } from '../cloud';

const PAGE_SIZE = 300;

function documentOf(snapshot: QueryDocumentSnapshot): CloudDocument {
  return { ...omit(snapshot.data(), 'serverAt'), id: snapshot.id };
}

function cursorAt(snapshot: QueryDocumentSnapshot): Cursor {
  const { seconds, nanoseconds } = snapshot.get('serverAt') as Timestamp;
  return { seconds, nanoseconds, id: snapshot.id };
}

/** Listens to one page of changes at a time, moving on whenever a page fills. */
function follow(
  records: CollectionReference,
  pageSize: number,
  start: Cursor | undefined,
  follower: Follower,
): () => void {
  function listen(after: Cursor | undefined): () => void {
    const from = after ? [startAfter(new Timestamp(after.seconds, after.nanoseconds), after.id)] : [];
    const page = query(records, orderBy('serverAt'), orderBy(documentId()), ...from, limit(pageSize));
    const unreported = new Set<string>();
    return onSnapshot(
      page,
      { includeMetadataChanges: true },
      (snapshot) => {
        for (const change of snapshot.docChanges()) unreported.add(change.doc.id);
        // A cached snapshot may have gaps, which the cursor would skip for ever.
        if (snapshot.metadata.fromCache) return follower.onChanges({ documents: [], current: false });

        const documents = snapshot.docs.filter(({ id }) => unreported.delete(id)).map(documentOf);
        const last = snapshot.docs.at(-1);
        const cursor = last && cursorAt(last);
        const current = snapshot.size < pageSize;
        if (!current) {
          stop();
          stop = listen(cursor);
        }
        follower.onChanges({ documents, cursor, current });
      },
      follower.onFailure,
    );
  }
  let stop = listen(start);
  return () => stop();
}

export function createCloud(firestore: () => Firestore, pageSize = PAGE_SIZE): Cloud {
  return {
    collection(uid, name) {
      const records = collection(firestore(), 'educators', uid, name);
      return {
        follow: (after, follower) => follow(records, pageSize, after, follower),
        // Unlike a plain write, a transaction is never held back and replayed later without its check.
        transact: (id, decide) =>
          runTransaction(firestore(), async (transaction) => {
            const held = await transaction.get(doc(records, id));
            const decision = decide(held.exists() ? documentOf(held) : undefined);
            for (const write of decision.writes) {
              transaction.set(doc(records, write.id), { ...write, serverAt: serverTimestamp() });
            }
            return decision;
          }),
      };
    },
  };
}
