import type { DayRoutes } from '../../navigation/routes/day';
import type { ScreenTable } from '../../navigation/screenTable';

export const DAY_SCREENS: Partial<ScreenTable<DayRoutes>> = {};
