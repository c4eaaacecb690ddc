import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChildByline } from '../../components/ChildByline';
import { Gone } from '../../components/Gone';
import { LinkedRecords } from '../../components/LinkedRecords';
import { RecordHeader } from '../../components/RecordHeader';
import { Screen } from '../../components/Screen';
import { Passage } from '../../components/Section';
import { SyncBadge } from '../../components/SyncBadge';
import { TagPills } from '../../components/TagPills';
import { formatPeriod } from '../../domain/dates';
import { useGo } from '../../hooks/useGo';
import { useAppSelector, useRecord, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { selectPlansFrom } from '../../store/people';

export function EvaluationScreen({ route: { params } }: ScreenProps<'Evaluation'>): ReactNode {
  const { id } = params;
  const go = useGo();
  const evaluation = useRecord('evaluations', id);
  const observations = useRecords('observations', evaluation?.observationIds ?? []);
  const plans = useAppSelector((state) => selectPlansFrom(state, id));
  if (!evaluation) return <Gone collection="evaluations" />;

  const { childId } = evaluation;
  return (
    <Screen
      footer={
        <Button
          label="Plan the next steps"
          icon="calendar"
          onPress={() => go.edit('PlanEditor', { from: { kind: 'evaluation', id } })}
        />
      }
    >
      <RecordHeader
        collection="evaluations"
        id={id}
        onEdit={() => go.edit('EvaluationEditor', { id, childId })}
      />
      <Card>
        <ChildByline childId={childId} detail={formatPeriod(evaluation.periodStart, evaluation.periodEnd)}>
          <SyncBadge record={evaluation} />
        </ChildByline>
        <Passage label="Analysis of learning" text={evaluation.analysis} />
        <TagPills tagIds={evaluation.tagIds} />
        <Passage label="Next steps" text={evaluation.nextSteps} />
      </Card>
      <LinkedRecords title="Linked observations" collection="observations" records={observations} />
      <LinkedRecords title="What it led to" collection="plans" records={plans} />
    </Screen>
  );
}
