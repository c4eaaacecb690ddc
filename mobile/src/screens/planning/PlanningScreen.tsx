import { useState, type ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { FollowUpView } from '../ideas/FollowUpView';
import { IdeasView } from '../ideas/IdeasView';
import { LearnersView } from '../ideas/LearnersView';

export function PlanningScreen(): ReactNode {
  const [view, setView] = useState<'week' | 'followUp' | 'ideas' | 'learners'>('week');
  const header = (
    <Segmented
      options={[
        { value: 'week', label: 'Week' },
        { value: 'followUp', label: 'Follow up' },
        { value: 'ideas', label: 'Ideas' },
        { value: 'learners', label: 'Children' },
      ]}
      value={view}
      onChange={setView}
    />
  );
  if (view === 'week') return <Screen>{header}</Screen>;
  const View = { followUp: FollowUpView, ideas: IdeasView, learners: LearnersView }[view];
  return <View header={header} />;
}
