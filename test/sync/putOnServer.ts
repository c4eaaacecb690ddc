import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  initializeFirestore,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore/lite';
import chunk from 'lodash/chunk';

import { EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulators/addresses';
import type { Filed } from '../../mobile/src/domain/collections';
import { revise, type Stamp } from '../../mobile/src/domain/stored';
import { toDocument } from '../../mobile/src/sync/documents';

/** Writes records to the emulator as if another of her devices had synced them. */
export async function putOnServer(
  uid: string,
  records: (Filed & { stamp?: Partial<Stamp & { serverAt: Date }> })[],
) {
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = initializeFirestore(app, { ignoreUndefinedProperties: true });
  connectFirestoreEmulator(firestore, '127.0.0.1', EMULATOR_PORTS.firestore, { mockUserToken: 'owner' });
  for (const some of chunk(records, 500)) {
    const batch = writeBatch(firestore);
    for (const { collection, record, stamp } of some) {
      const entry = revise(record.id, undefined, record, { deviceId: 'laptop', now: Date.now() });
      batch.set(doc(firestore, 'educators', uid, collection, record.id), {
        ...toDocument(entry),
        serverAt: serverTimestamp(),
        ...stamp,
      });
    }
    await batch.commit();
  }
  await deleteApp(app);
}
