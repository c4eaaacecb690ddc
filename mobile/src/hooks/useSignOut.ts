import { usePreferences } from './usePreferences';
import { useServices } from './useSession';

/** Signs out. Her records stay on the device, closed to other accounts, until she returns. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useServices();
  const { prefer } = usePreferences();
  return () => {
    prefer({ account: null });
    return auth.signOut();
  };
}
