import type { IdeasRoutes } from '../../navigation/routes/ideas';
import type { ScreenTable } from '../../navigation/screenTable';

export const IDEAS_SCREENS: Partial<ScreenTable<IdeasRoutes>> = {};
