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

/**
 * Firestore stamps a write when it arrives and shows it when it commits, so it can turn up behind a later one.
 * The cursor therefore stays `overlap` documents back, more than a device sends at once, until `settleMs` of quiet.
 */
const PAGING = { pageSize: 400, overlap: 20, settleMs: 5000 };

type Paging = typeof PAGING;

function documentOf(snapshot: QueryDocumentSnapshot): CloudDocument {
  return { ...omit(snapshot.data(), 'serverAt'), id: snapshot.id };
}

function cursorAt(snapshot: QueryDocumentSnapshot | undefined): Cursor | undefined {
  if (!snapshot) return undefined;
  const { seconds, nanoseconds } = snapshot.get('serverAt') as Timestamp;
  return { seconds, nanoseconds, id: snapshot.id };
}

/** Listens to one page of changes at a time, moving on whenever a page fills. */
function follow(
  records: CollectionReference,
  { pageSize, overlap, settleMs }: Paging,
  start: Cursor | undefined,
  follower: Follower,
): () => void {
  let settling: ReturnType<typeof setTimeout> | undefined;

  function listen(after: Cursor | undefined): () => void {
    const from = after ? [startAfter(new Timestamp(after.seconds, after.nanoseconds), after.id)] : [];
    const page = query(records, orderBy('serverAt'), orderBy(documentId()), ...from, limit(pageSize));
    const unreported = new Set<string>();
    return onSnapshot(
      page,
      { includeMetadataChanges: true },
      (snapshot) => {
        clearTimeout(settling);
        for (const change of snapshot.docChanges()) unreported.add(change.doc.id);
        // A cached snapshot may have gaps, which the cursor would skip for ever.
        if (snapshot.metadata.fromCache) return follower.onChanges({ documents: [], current: false });

        const documents = snapshot.docs.filter(({ id }) => unreported.delete(id)).map(documentOf);
        const cursor = cursorAt(snapshot.docs.at(-1 - overlap));
        const end = cursorAt(snapshot.docs.at(-1));
        const current = snapshot.size < pageSize;
        if (!current) {
          stop();
          stop = listen(cursor);
        } else if (end) {
          settling = setTimeout(() => follower.onChanges({ documents: [], cursor: end, current }), settleMs);
        }
        follower.onChanges({ documents, cursor, current });
      },
      () => {
        clearTimeout(settling);
        follower.onFailure();
      },
    );
  }
  let stop = listen(start);
  return () => {
    clearTimeout(settling);
    stop();
  };
}

export function createCloud(firestore: () => Firestore, paging = PAGING): Cloud {
  return {
    collection(uid, name) {
      const records = collection(firestore(), 'educators', uid, name);
      return {
        follow: (after, follower) => follow(records, paging, after, follower),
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
