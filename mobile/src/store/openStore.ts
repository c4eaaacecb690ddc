import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor, type Storage } from 'redux-persist';

import { shiftDay, today } from '../domain/dates';
import type { KeyValueStorage } from '../services/storage';
import { createAccountStorage, type Snapshot } from './persistence/accountStorage';
import { historyLoaded } from './records';
import { rootReducer, UNSTORED_SLICES, type AppStore } from './state';
import { statusChanged } from './status';

export type OpenStore = {
  store: AppStore;
  /** Reads the older months. Until it has, only the recent ones may be written. */
  loadHistory: () => Promise<void>;
  /** Writes now, and says whether everything is on the device. */
  flush: () => Promise<boolean>;
  close: () => Promise<void>;
  /** Closes the store and removes the account's rows from the device. */
  erase: () => Promise<void>;
};

const WRITE_RETRY_MS = 5000;
const RECENT_DAYS = 7;

/**
 * Opens an account's store with just what Home needs, so starting takes no longer in year ten.
 * It rejects when storage cannot be read, before redux-persist could save an empty state over the data.
 */
export async function openStore(storage: KeyValueStorage, uid: string): Promise<OpenStore> {
  const rows = createAccountStorage(storage, uid);
  let latest = await rows.readRecent(shiftDay(today(), -RECENT_DAYS).slice(0, 7));
  let writing = Promise.resolve(true);
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  function write(): Promise<boolean> {
    if (closed) return writing;
    writing = writing.then(async () => {
      clearTimeout(retry);
      const saved = await rows.write(latest).then(
        () => true,
        () => false,
      );
      store.dispatch(statusChanged({ storageFailing: !saved }));
      if (!saved) retry = setTimeout(write, WRITE_RETRY_MS);
      return saved;
    });
    return writing;
  }

  const adapter: Storage = {
    getItem: async () => latest,
    setItem: (_key, { _persist, ...state }: Snapshot) => {
      latest = state;
      return write();
    },
    removeItem: rows.erase,
  };
  const config = {
    key: uid,
    storage: adapter,
    blacklist: UNSTORED_SLICES,
    serialize: false,
    deserialize: false,
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(config, rootReducer),
    // The two default checks walk every record on every action.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(
        createListenerMiddleware().middleware,
      ),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const started: Persistor = persistStore(store, null, () => resolve(started));
  });

  async function flush(): Promise<boolean> {
    await persistor.flush();
    return write();
  }

  async function close(): Promise<void> {
    await flush();
    closed = true;
    await writing;
    clearTimeout(retry);
  }

  return {
    store,
    flush,
    close,
    async loadHistory() {
      if (store.getState().status.history === 'loaded') return;
      store.dispatch(statusChanged({ history: 'loading' }));
      store.dispatch(
        await rows.readHistory().then(historyLoaded, () => statusChanged({ history: 'failed' })),
      );
    },
    async erase() {
      await close();
      await rows.erase();
    },
  };
}
