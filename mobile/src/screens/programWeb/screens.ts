import { ProgramWebScreen } from './ProgramWebScreen';
import { ProgramWebsScreen } from './ProgramWebsScreen';
import { WebNodeScreen } from './WebNodeScreen';
import { WebThemeScreen } from './WebThemeScreen';
import type { ProgramWebRoutes } from '../../navigation/routes/programWeb';
import type { ScreenTable } from '../../navigation/screenTable';

export const PROGRAM_WEB_SCREENS: ScreenTable<ProgramWebRoutes> = {
  ProgramWebs: { title: 'Program Web', screen: () => ProgramWebsScreen },
  // A swipe pans the canvas.
  ProgramWeb: { title: 'Program Web', gestureEnabled: false, screen: () => ProgramWebScreen },
  WebTheme: { title: 'The web’s theme', screen: () => WebThemeScreen },
  WebNode: { title: 'Branch', screen: () => WebNodeScreen },
};
