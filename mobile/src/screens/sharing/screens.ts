import type { SharingRoutes } from '../../navigation/routes/sharing';
import type { ScreenTable } from '../../navigation/screenTable';
import { SendTodayScreen } from './SendTodayScreen';
import { ShareScreen } from './ShareScreen';

export const SHARING_SCREENS: Partial<ScreenTable<SharingRoutes>> = {
  Share: { title: 'Share', screen: () => ShareScreen },
  SendToday: { title: 'Send today home', screen: () => SendTodayScreen },
};
