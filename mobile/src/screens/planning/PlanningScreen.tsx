import { useState, type ReactNode } from 'react';

import { useCalendar } from './useCalendar';
import { optionsOf } from '../../components/fields/ChoiceField';
import { Header } from '../../components/Header';
import { Segmented } from '../../components/Segmented';
import type { Day } from '../../domain/dates';
import { openingMonday } from '../../domain/planning/calendar';
import { useAppSelector } from '../../hooks/useRecords';
import type { PlanningTabParams } from '../../navigation/routes/planning';
import { selectFollowUps } from '../../store/ideas/followUps';
import { FollowUpView } from '../ideas/FollowUpView';
import { IdeasView } from '../ideas/IdeasView';
import { LearnersView } from '../ideas/LearnersView';
import { WeekView } from './week/WeekView';

const OTHER_VIEWS = { followUp: FollowUpView, ideas: IdeasView, learners: LearnersView };

export function PlanningScreen({ route: { params } }: { route: { params?: PlanningTabParams } }): ReactNode {
  const { today, workingDays } = useCalendar();
  const waiting = useAppSelector((state) => selectFollowUps(state, today).length);
  const [view, setView] = useState<'week' | keyof typeof OTHER_VIEWS>('week');
  const [monday, setMonday] = useState<Day>();

  // A link from elsewhere names a week, and the tab may already be open on another.
  const [followed, setFollowed] = useState<PlanningTabParams>();
  if (params !== followed) {
    setFollowed(params);
    setMonday(params?.monday);
    setView('week');
  }

  const labels = {
    week: 'Week',
    followUp: waiting > 0 ? `Follow up (${waiting})` : 'Follow up',
    ideas: 'Ideas',
    learners: 'Learning',
  };
  const header = <Segmented options={optionsOf(labels)} value={view} onChange={setView} />;
  if (view === 'week') {
    return (
      <WeekView header={header} monday={monday ?? openingMonday(today, workingDays)} onTurn={setMonday} />
    );
  }
  const View = OTHER_VIEWS[view];
  return (
    <>
      <Header />
      <View header={header} />
    </>
  );
}
