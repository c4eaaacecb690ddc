import { ExportEverythingScreen } from './export/ExportEverythingScreen';
import { PortfolioScreen } from './export/PortfolioScreen';
import { SendTodayScreen } from './SendTodayScreen';
import { ShareScreen } from './ShareScreen';
import type { SharingRoutes } from '../../navigation/routes/sharing';
import type { ScreenTable } from '../../navigation/screenTable';

export const SHARING_SCREENS: ScreenTable<SharingRoutes> = {
  Share: { title: 'Share', screen: () => ShareScreen },
  SendToday: { title: 'Send today home', screen: () => SendTodayScreen },
  Portfolio: { title: 'Export portfolio', screen: () => PortfolioScreen },
  ExportEverything: { title: 'Export everything', screen: () => ExportEverythingScreen },
};
