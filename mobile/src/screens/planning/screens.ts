import { EvaluatePlanScreen } from './plan/EvaluatePlanScreen';
import { PlanEditorScreen } from './plan/PlanEditorScreen';
import { PlanScreen } from './plan/PlanScreen';
import { CoordinatorPackScreen } from './print/CoordinatorPackScreen';
import { PackPreviewScreen, WallProgramScreen, WorkingCopyScreen } from './print/PreviewScreens';
import { FillWeekScreen } from './week/FillWeekScreen';
import { WeekLayoutScreen } from './week/WeekLayoutScreen';
import { WeekNotesScreen } from './week/WeekNotesScreen';
import type { PlanningRoutes } from '../../navigation/routes/planning';
import type { ScreenTable } from '../../navigation/screenTable';

export const PLANNING_SCREENS: ScreenTable<PlanningRoutes> = {
  Plan: { title: 'Plan', screen: () => PlanScreen },
  PlanEditor: { title: 'Plan', screen: () => PlanEditorScreen },
  EvaluatePlan: { title: 'Evaluate', screen: () => EvaluatePlanScreen },
  FillWeek: { title: 'Fill my week', screen: () => FillWeekScreen },
  WeekNotes: { title: 'Notes on the week', screen: () => WeekNotesScreen },
  WeekLayout: { title: 'Your days', screen: () => WeekLayoutScreen },
  WallProgram: { title: 'Wall program', screen: () => WallProgramScreen },
  WorkingCopy: { title: 'Working copy', screen: () => WorkingCopyScreen },
  CoordinatorPack: { title: 'Coordinator pack', screen: () => CoordinatorPackScreen },
  PackPreview: { title: 'Coordinator pack', screen: () => PackPreviewScreen },
};
