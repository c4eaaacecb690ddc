import type { Day } from '../../domain/dates';

export type PlanningTabParams = { monday?: Day } | undefined;

export type PlanSource =
  | { kind: 'observation' | 'evaluation' | 'experience' | 'plan'; id: string }
  | { kind: 'interest' | 'goal'; id: string; childId: string }
  | { kind: 'suggestion'; id: string; weekId: string };

export type PlanningRoutes = {
  Plan: { id: string };
  PlanEditor: { id?: string; from?: PlanSource; childIds?: string[]; date?: Day; slotId?: string };
};
