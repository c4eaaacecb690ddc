import { DayLogScreen } from './DayLogScreen';
import type { DayRoutes } from '../../navigation/routes/day';
import type { ScreenTable } from '../../navigation/screenTable';

export const DAY_SCREENS: ScreenTable<DayRoutes> = {
  DayLog: { title: 'Daily record', screen: () => DayLogScreen },
};
