import { CreationScreen } from './CreationScreen';
import { CreationEditorScreen } from './editor/CreationEditorScreen';
import { NewCreationScreen } from './starting/NewCreationScreen';
import type { CreationRoutes } from '../../navigation/routes/creations';
import type { ScreenTable } from '../../navigation/screenTable';

export const CREATION_SCREENS: ScreenTable<CreationRoutes> = {
  Creation: { title: 'Creation', screen: () => CreationScreen },
  NewCreation: { title: 'Choose a template', screen: () => NewCreationScreen },
  CreationEditor: { title: 'Creation', screen: () => CreationEditorScreen },
};
