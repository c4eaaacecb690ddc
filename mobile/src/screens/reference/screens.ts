import type { ReferenceRoutes } from '../../navigation/routes/reference';
import type { ScreenTable } from '../../navigation/screenTable';

export const REFERENCE_SCREENS: Partial<ScreenTable<ReferenceRoutes>> = {};
