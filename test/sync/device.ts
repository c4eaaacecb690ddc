import type { CollectionName } from '@fairywren/common';

import type { Change, Content, Filed } from '../../mobile/src/domain/collections';
import type { AuthService } from '../../mobile/src/services/auth';
import type { Cloud } from '../../mobile/src/services/cloud';
import type { MediaStore } from '../../mobile/src/services/mediaStore';
import type { PhotoFiles } from '../../mobile/src/services/photos';
import { entitlementHeard } from '../../mobile/src/store/access';
import { commit } from '../../mobile/src/store/commit';
import { openStore } from '../../mobile/src/store/openStore';
import { selectAll, selectRecord } from '../../mobile/src/store/selectors';
import { startSync } from '../../mobile/src/sync/startSync';
import { phoneStorage } from '../support/phoneStorage';

export const SUBSCRIBED = {
  status: 'active',
  expiresAt: Date.UTC(2099, 0),
  productId: 'fairywren.monthly',
  originalTransactionId: '1000',
} as const;

function watched<T>(initial: T) {
  const listeners = new Set<(value: T) => void>();
  let value = initial;
  return {
    set(next: T) {
      value = next;
      listeners.forEach((listener) => listener(next));
    },
    watch(listener: (value: T) => void) {
      listeners.add(listener);
      listener(value);
      return () => void listeners.delete(listener);
    },
  };
}

/** A phone with the app's real store, storage adapter and sync, and no screens. */
export async function openDevice(cloud: Cloud, uid: string, mediaStore?: MediaStore) {
  const storage = phoneStorage();
  const network = watched(true);
  const session = watched<{ uid: string } | null>({ uid });
  const photosHeld = new Set<string>();
  const photoFiles = {
    uri: async (id: string) => (photosHeld.has(id) ? `file:${id}` : null),
    keep: async (id: string) => photosHeld.add(id).size,
    remove: async (id: string) => void photosHeld.delete(id),
  } as unknown as PhotoFiles;

  async function launch() {
    let alive = true;
    const opened = await openStore(
      { ...storage, multiSet: async (pairs) => storage.multiSet(alive ? pairs : []) },
      uid,
    );
    opened.store.dispatch(entitlementHeard(SUBSCRIBED));
    const auth = session as unknown as AuthService;
    const stop = startSync({ ...opened, uid, cloud, network, auth, mediaStore, photoFiles });
    await opened.loadHistory();
    function kill() {
      alive = false;
      stop();
    }
    return { ...opened, kill };
  }
  let app = await launch();

  const device = {
    storage,
    photoFiles,
    photosHeld,
    /** How far ahead its clock is when she edits, in milliseconds. */
    skew: 0,
    get store() {
      return app.store;
    },
    get state() {
      return app.store.getState();
    },
    setOnline: network.set,
    setSession: session.set,
    kill: () => app.kill(),
    /** The app is killed with no chance to save, and opened again. */
    async restart() {
      app.kill();
      app = await launch();
    },
    async commit(changes: Change[]) {
      const now = Date.now() + device.skew;
      const clock = jest.spyOn(Date, 'now').mockReturnValue(now);
      const undo = app.store.dispatch(commit(changes, { evenIfReadOnly: true }));
      clock.mockRestore();
      await app.flush();
      return undo ?? [];
    },
    save: <C extends CollectionName>(collection: C, record: Content<C>): Promise<Change[]> =>
      device.commit([{ collection, record } as Filed]),
    edit: <C extends CollectionName>(
      collection: C,
      id: string,
      changes: Partial<Content<C>>,
    ): Promise<Change[]> =>
      device.save(collection, { ...device.read(collection, id), ...changes } as Content<C>),
    remove: (collection: CollectionName, deleteId: string): Promise<Change[]> =>
      device.commit([{ collection, deleteId }]),
    read: <C extends CollectionName>(collection: C, id: string) =>
      selectRecord(app.store.getState(), collection, id),
    all: <C extends CollectionName>(collection: C) => selectAll(app.store.getState(), collection),
    copies: <C extends CollectionName>(collection: C) =>
      selectAll(app.store.getState(), collection, 'withConflictCopies').filter(
        ({ conflictOf }) => conflictOf,
      ),
  };
  return device;
}

export type Device = Awaited<ReturnType<typeof openDevice>>;
