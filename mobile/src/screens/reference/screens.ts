import { FrameworkEditorScreen } from './FrameworkEditorScreen';
import { FrameworkScreen } from './FrameworkScreen';
import { ArticleScreen, GuideScreen, ReferencesScreen } from './readingScreens';
import { SearchScreen } from './SearchScreen';
import { TagEditorScreen } from './TagEditorScreen';
import { TagScreen } from './TagScreen';
import { TagsScreen } from './TagsScreen';
import type { ReferenceRoutes } from '../../navigation/routes/reference';
import type { ScreenTable } from '../../navigation/screenTable';

export const REFERENCE_SCREENS: ScreenTable<ReferenceRoutes> = {
  Tags: { title: 'Tags', screen: () => TagsScreen },
  Framework: { title: 'Framework', screen: () => FrameworkScreen },
  Tag: { title: 'Tag', screen: () => TagScreen },
  FrameworkEditor: { title: 'Your framework', screen: () => FrameworkEditorScreen },
  TagEditor: { title: 'Your tag', screen: () => TagEditorScreen },
  References: { title: 'References', screen: () => ReferencesScreen },
  Guide: { title: 'Guide', screen: () => GuideScreen },
  Article: { title: 'Reading', screen: () => ArticleScreen },
  Search: { title: 'Search', screen: () => SearchScreen },
};
