import type { PlanningRoutes } from '../../navigation/routes/planning';
import type { ScreenTable } from '../../navigation/screenTable';

export const PLANNING_SCREENS: Partial<ScreenTable<PlanningRoutes>> = {};
