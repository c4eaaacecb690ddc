import type { CreationRoutes } from '../../navigation/routes/creations';
import type { ScreenTable } from '../../navigation/screenTable';

export const CREATION_SCREENS: Partial<ScreenTable<CreationRoutes>> = {};
