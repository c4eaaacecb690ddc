import type { SyncRoutes } from '../../navigation/routes/sync';
import type { ScreenTable } from '../../navigation/screenTable';

export const SYNC_SCREENS: Partial<ScreenTable<SyncRoutes>> = {};
