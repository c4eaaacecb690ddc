import type { PlanningRoutes } from '../../navigation/routes/planning';
import type { ScreenTable } from '../../navigation/screenTable';
import { EvaluatePlanScreen } from './plan/EvaluatePlanScreen';
import { PlanEditorScreen } from './plan/PlanEditorScreen';
import { PlanScreen } from './plan/PlanScreen';

export const PLANNING_SCREENS: Partial<ScreenTable<PlanningRoutes>> = {
  Plan: { title: 'Plan', screen: () => PlanScreen },
  PlanEditor: { title: 'Plan', screen: () => PlanEditorScreen },
  EvaluatePlan: { title: 'Evaluate', screen: () => EvaluatePlanScreen },
};
