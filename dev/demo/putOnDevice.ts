import type { Filed } from '../../mobile/src/domain/collections';
import { fromDay, type Day } from '../../mobile/src/domain/dates';
import { revise } from '../../mobile/src/domain/stored';
import type { KeyValueStorage } from '../../mobile/src/services/storage';
import { openStore } from '../../mobile/src/store/openStore';
import { entriesPut, type FiledEntry } from '../../mobile/src/store/records';
import { progressChanged } from '../../mobile/src/store/syncProgress';

/** The record as if it had been written on its own date, or failing that the given day, and had since synced. */
export function asSynced({ collection, record }: Filed, day: Day): FiledEntry {
  const now = fromDay('date' in record ? record.date : day).getTime();
  return {
    collection,
    entry: { ...revise(record.id, undefined, record, { deviceId: 'demo', now }), syncState: 'synced' },
  };
}

/** Writes records into an account that is not open, through the store's own persistence. */
export async function putOnDevice(
  storage: KeyValueStorage,
  uid: string,
  records: Filed[],
  day: Day,
): Promise<void> {
  const { store, loadHistory, flush, close } = await openStore(storage, uid);
  await loadHistory();
  store.dispatch(entriesPut(records.map((filed) => asSynced(filed, day))));
  store.dispatch(progressChanged({ filled: true }));
  const saved = await flush();
  await close();
  if (!saved) throw new Error('The demo records could not be saved on this device.');
}
