import type { CoreRoutes } from '../navigation/routes/core';
import type { ScreenTable } from '../navigation/screenTable';
import { SignInAgainScreen } from './auth/SignInAgainScreen';
import { ArchivedChildrenScreen } from './children/ArchivedChildrenScreen';
import { ChildEditorScreen } from './children/ChildEditorScreen';
import { ChildScreen } from './children/ChildScreen';
import { EvaluationEditorScreen } from './evaluations/EvaluationEditorScreen';
import { EvaluationScreen } from './evaluations/EvaluationScreen';
import { ObservationEditorScreen } from './observations/ObservationEditorScreen';
import { ObservationScreen } from './observations/ObservationScreen';
import { ReflectionEditorScreen } from './reflections/ReflectionEditorScreen';
import { ReflectionScreen } from './reflections/ReflectionScreen';
import { ReflectionsScreen } from './reflections/ReflectionsScreen';
import { ProfileEditorScreen } from './settings/ProfileEditorScreen';

export const CORE_SCREENS: ScreenTable<Omit<CoreRoutes, 'Tabs'>> = {
  Child: { title: 'Child', screen: () => ChildScreen },
  ChildEditor: { title: 'Child profile', screen: () => ChildEditorScreen },
  ArchivedChildren: { title: 'Archived children', screen: () => ArchivedChildrenScreen },
  Observation: { title: 'Observation', screen: () => ObservationScreen },
  ObservationEditor: {
    title: 'Observation',
    opensAtOnce: ({ id, planId }) => !id && !planId,
    screen: () => ObservationEditorScreen,
  },
  Evaluation: { title: 'Evaluation', screen: () => EvaluationScreen },
  EvaluationEditor: { title: 'Evaluation', screen: () => EvaluationEditorScreen },
  Reflections: { title: 'Reflections', screen: () => ReflectionsScreen },
  Reflection: { title: 'Reflection', screen: () => ReflectionScreen },
  ReflectionEditor: { title: 'Reflection', screen: () => ReflectionEditorScreen },
  ProfileEditor: { title: 'You and your service', screen: () => ProfileEditorScreen },
  SignInAgain: { title: 'Sign in again', screen: () => SignInAgainScreen },
};
