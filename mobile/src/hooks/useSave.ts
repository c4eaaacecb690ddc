import { useCallback } from 'react';

import { useEnsureAccess } from './useEnsureAccess';
import { useSession } from './useSession';
import { useSnackbar } from './useSnackbar';
import type { Change } from '../domain/collections';
import { commit, type CommitOptions } from '../store/commit';

type SaveOptions = CommitOptions & {
  /** Shown once the change is on the device. */
  message?: string;
  /** Offers Undo with the message. */
  undo?: boolean;
};

type Save = (changes: Change[], options?: SaveOptions) => Promise<boolean>;

/** How screens write. If the account is read-only it shows the Paywall, and carries on if she subscribes. */
export function useSave(): Save {
  const { store, flush } = useSession();
  const ensureAccess = useEnsureAccess();
  const show = useSnackbar();
  return useCallback<Save>(
    async (changes, { message, undo, ...options } = {}) => {
      const write = (): Change[] | null => store.dispatch(commit(changes, options));
      const reversal = write() ?? ((await ensureAccess()) ? write() : null);
      if (!reversal) return false;

      const onPress = (): unknown => store.dispatch(commit(reversal, { evenIfReadOnly: true }));
      void flush().then((stored) => {
        if (stored && message) show({ message, action: undo ? { label: 'Undo', onPress } : undefined });
      });
      return true;
    },
    [store, flush, ensureAccess, show],
  );
}
