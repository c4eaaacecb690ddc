import type { SharingRoutes } from '../../navigation/routes/sharing';
import type { ScreenTable } from '../../navigation/screenTable';

export const SHARING_SCREENS: Partial<ScreenTable<SharingRoutes>> = {};
