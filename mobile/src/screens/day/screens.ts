import { DayLogScreen } from './DayLogScreen';
import { today } from '../../domain/dates';
import type { DayRoutes } from '../../navigation/routes/day';
import type { ScreenTable } from '../../navigation/screenTable';

export const DAY_SCREENS: ScreenTable<DayRoutes> = {
  DayLog: { title: 'Daily record', opensAtOnce: ({ date }) => date === today(), screen: () => DayLogScreen },
};
