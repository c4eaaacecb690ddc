import chunk from 'lodash/chunk';

import type { Change } from '../../domain/collections';
import { useServices, useSession } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { commit } from '../../store/commit';
import { selectAll } from '../../store/selectors';

const REMOVALS_AT_ONCE = 10;

/** Gives a function that checks her password, then removes her from the server and from this device. */
export function useAccountDeletion(): (password: string) => Promise<void> {
  const { auth, accountServer, mediaStore } = useServices();
  const { account, store, erase, photoFiles } = useSession();
  const signOut = useSignOut();

  /** Uploaded photos go first, since only her records know their keys. */
  async function removeFromServer(): Promise<void> {
    const notBackedUp: Change[] = [];
    try {
      for (const photos of chunk(selectAll(store.getState(), 'photos'), REMOVALS_AT_ONCE)) {
        const removals = photos.map(async ({ mediaKey, ...record }) => {
          if (!mediaKey || !mediaStore) return;
          await mediaStore.remove(mediaKey);
          notBackedUp.push({ collection: 'photos', record });
        });
        if ((await Promise.allSettled(removals)).some(({ status }) => status === 'rejected')) {
          throw new Error(
            'Your backed-up photos couldn’t be removed, so your account is still here. Try again soon.',
          );
        }
      }
      await accountServer.deleteAccount();
    } catch (error) {
      store.dispatch(commit(notBackedUp, { evenIfReadOnly: true }));
      throw error;
    }
  }

  return async (password) => {
    const { uid } = await auth.signIn(account.email, password);
    if (uid !== account.uid) throw new Error('That e-mail address now belongs to a different account.');
    await removeFromServer();
    await Promise.all([erase(), photoFiles.removeAll()]).finally(signOut);
  };
}
