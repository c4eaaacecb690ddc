import type { PlanningRoutes } from '../../navigation/routes/planning';
import type { ScreenTable } from '../../navigation/screenTable';
import { EvaluatePlanScreen } from './plan/EvaluatePlanScreen';
import { PlanEditorScreen } from './plan/PlanEditorScreen';
import { PlanScreen } from './plan/PlanScreen';
import { FillWeekScreen } from './week/FillWeekScreen';
import { WeekLayoutScreen } from './week/WeekLayoutScreen';
import { WeekNotesScreen } from './week/WeekNotesScreen';

export const PLANNING_SCREENS: Partial<ScreenTable<PlanningRoutes>> = {
  Plan: { title: 'Plan', screen: () => PlanScreen },
  PlanEditor: { title: 'Plan', screen: () => PlanEditorScreen },
  EvaluatePlan: { title: 'Evaluate', screen: () => EvaluatePlanScreen },
  FillWeek: { title: 'Fill my week', screen: () => FillWeekScreen },
  WeekNotes: { title: 'Notes on the week', screen: () => WeekNotesScreen },
  WeekLayout: { title: 'Your days', screen: () => WeekLayoutScreen },
};
