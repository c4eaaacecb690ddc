import partition from 'lodash/partition';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { AlsoForSheet } from './AlsoForSheet';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { ChildByline } from '../../components/ChildByline';
import { Pill } from '../../components/Chip';
import { Gone } from '../../components/Gone';
import { LinkedRecords } from '../../components/LinkedRecords';
import { Notice } from '../../components/Notice';
import { PhotoGallery } from '../../components/PhotoGallery';
import { RecordHeader } from '../../components/RecordHeader';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Inline } from '../../components/Stack';
import { SyncBadge } from '../../components/SyncBadge';
import { TagPills } from '../../components/TagPills';
import { Text } from '../../components/Text';
import { formatDay } from '../../domain/dates';
import { joinWords } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useAppSelector, useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { selectActiveChildren, selectAlsoRecorded, selectPlansFrom } from '../../store/people';
import { LOOKS } from '../../theme/looks';

export function ObservationScreen({ route: { params } }: ScreenProps<'Observation'>): ReactNode {
  const { id } = params;
  const go = useGo();
  const observation = useRecord('observations', id);
  const child = useRecord('children', observation?.childId);
  const during = useRecord('plans', observation?.planId);
  const plans = useAppSelector((state) => selectPlansFrom(state, id));
  const copies = useAppSelector(
    (state) => (observation ? selectAlsoRecorded(state, observation) : []),
    shallowEqual,
  );
  const [copiedTo, others] = partition(
    useAppSelector(selectActiveChildren).filter((other) => other.id !== child?.id),
    (other) => copies.some(({ childId }) => childId === other.id),
  );
  const [copying, setCopying] = useState(false);
  if (!observation || !child) return <Gone collection="observations" />;

  const edit = (): Promise<void> => go.edit('ObservationEditor', { id });
  const ids = [id, ...copies.map((copy) => copy.id)];
  const shown = [...child.interests, ...child.goals].filter((focus) =>
    observation.focusIds.includes(focus.id),
  );
  return (
    <Screen
      footer={
        <Inline>
          <Button
            label="Plan from this"
            variant="soft"
            grow
            onPress={() => go.edit('PlanEditor', { from: { kind: 'observation', id } })}
          />
          <Button
            label="Make a story"
            grow
            onPress={() => go.edit('NewCreation', { kind: 'story', from: { kind: 'observations', ids } })}
          />
        </Inline>
      }
    >
      <RecordHeader collection="observations" id={id} onEdit={edit} />
      {observation.status === 'draft' && (
        <Notice
          kind="warning"
          icon="create"
          text="This is a draft."
          action={{ label: 'Finish it', onPress: edit }}
        />
      )}
      <Card>
        <ChildByline
          childId={child.id}
          detail={[formatDay(observation.date), observation.setting].filter(Boolean).join(' · ')}
        >
          <SyncBadge record={observation} />
        </ChildByline>
        {observation.narrative ? <Text selectable>{observation.narrative}</Text> : null}
        {copiedTo.length > 0 && (
          <Text variant="detail" tone="muted">
            {joinWords(copiedTo.map(({ firstName }) => firstName))} {copiedTo.length > 1 ? 'have' : 'has'}{' '}
            this observation too
          </Text>
        )}
        <PhotoGallery photoIds={observation.photoIds} />
        {shown.length > 0 && (
          <Inline wrap gap="xs">
            {shown.map((focus) => (
              <Pill key={focus.id} label={focus.label} hue="teal" icon="sparkles" />
            ))}
          </Inline>
        )}
        <TagPills tagIds={observation.tagIds} />
      </Card>
      <RowGroup>
        <Row
          title="Evaluate this learning"
          look={LOOKS.evaluations}
          onPress={() => go.edit('EvaluationEditor', { childId: child.id, observationId: id })}
        />
        {others.length > 0 && (
          <Row
            title="Also record for…"
            subtitle="Copy it to other children who were there"
            look={{ icon: 'people', hue: 'teal' }}
            onPress={() => setCopying(true)}
          />
        )}
      </RowGroup>
      <LinkedRecords title="Seen during" collection="plans" records={during ? [during] : []} />
      <LinkedRecords title="What it led to" collection="plans" records={plans} />
      {copying && (
        <AlsoForSheet observation={observation} others={others} onClose={() => setCopying(false)} />
      )}
    </Screen>
  );
}
