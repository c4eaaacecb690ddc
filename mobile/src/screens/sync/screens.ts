import { ConflictScreen } from './ConflictScreen';
import { SyncStatusScreen } from './SyncStatusScreen';
import type { SyncRoutes } from '../../navigation/routes/sync';
import type { ScreenTable } from '../../navigation/screenTable';

export const SYNC_SCREENS: ScreenTable<SyncRoutes> = {
  Conflict: { title: 'Two versions', screen: () => ConflictScreen },
  SyncStatus: { title: 'Sync', screen: () => SyncStatusScreen },
};
