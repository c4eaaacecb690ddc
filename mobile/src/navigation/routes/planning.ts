import type { Day } from '../../domain/dates';
import type { PlanStart } from '../../domain/planning/startPlan';

export type PlanningTabParams = { monday?: Day } | undefined;

export type PlanningRoutes = {
  Plan: { id: string };
  PlanEditor: { id?: string } & PlanStart;
  /** `overPlan` says that the plan's own screen is underneath, to go back to. */
  EvaluatePlan: { id: string; overPlan?: boolean };
  FillWeek: { monday: Day };
  WeekNotes: { monday: Day; note: 'focus' | 'suggestions' | 'reflection' };
  WeekLayout: undefined;
  WallProgram: { monday: Day };
  WorkingCopy: { monday: Day };
  CoordinatorPack: undefined;
  PackPreview: { start: Day; end: Day; reflectionIds: string[] };
};
