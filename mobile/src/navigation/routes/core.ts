import type { NavigatorScreenParams } from '@react-navigation/native';

import type { PlanningTabParams } from './planning';
import type { Day } from '../../domain/dates';

export type TabRoutes = {
  Home: undefined;
  Planning: PlanningTabParams;
  Creations: undefined;
  Settings: undefined;
};

export type ChildSegment = 'observations' | 'evaluations' | 'plans' | 'dailyRecords';

export type CoreRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Child: { id: string; segment?: ChildSegment; date?: Day };
  ChildEditor: { id?: string };
  ArchivedChildren: undefined;
  Observation: { id: string };
  ObservationEditor: { id?: string; childId?: string; planId?: string };
  Evaluation: { id: string };
  EvaluationEditor: { childId: string; id?: string; observationId?: string };
  Reflections: undefined;
  Reflection: { id: string };
  ReflectionEditor: { id?: string };
  ProfileEditor: undefined;
  SignInAgain: undefined;
};
