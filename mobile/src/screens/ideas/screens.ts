import { ExperienceEditorScreen } from './ExperienceEditorScreen';
import { ExperienceScreen } from './ExperienceScreen';
import { FocusEditorScreen } from './FocusEditorScreen';
import { IdeasScreen } from './IdeasView';
import { LearningScreen } from './LearningScreen';
import type { IdeasRoutes } from '../../navigation/routes/ideas';
import type { ScreenTable } from '../../navigation/screenTable';

export const IDEAS_SCREENS: ScreenTable<IdeasRoutes> = {
  Ideas: { title: 'Ideas', screen: () => IdeasScreen },
  Experience: { title: 'Experience', screen: () => ExperienceScreen },
  ExperienceEditor: { title: 'My own experience', screen: () => ExperienceEditorScreen },
  Learning: { title: 'Learning', screen: () => LearningScreen },
  FocusEditor: { title: 'Interest or goal', screen: () => FocusEditorScreen },
};
