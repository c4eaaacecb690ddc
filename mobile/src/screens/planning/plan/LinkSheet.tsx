import upperFirst from 'lodash/upperFirst';
import xorBy from 'lodash/xorBy';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { FewAtATime } from '../../../components/FewAtATime';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { distinctName } from '../../../domain/children';
import { formatDay, type Day } from '../../../domain/dates';
import type { Child, Focus } from '../../../domain/records/child';
import type { Evaluation } from '../../../domain/records/evaluation';
import type { Observation } from '../../../domain/records/observation';
import type { Reason } from '../../../domain/records/plan';
import { excerpt } from '../../../domain/text';
import { useAppSelector } from '../../../hooks/useRecords';
import { selectEvaluationsOf, selectObservationsOf } from '../../../store/people';

const KINDS = ['observation', 'evaluation', 'interest', 'goal'] as const;

type Source = Observation | Evaluation | Focus;
type Links = { value: Reason[]; onChange: (reasons: Reason[]) => void };

function describe(source: Source): [text: string, date: Day] {
  if ('label' in source) return [source.label, source.since];
  if ('narrative' in source) return [source.narrative || 'Observation', source.date];
  return [source.nextSteps || source.analysis || 'Evaluation', source.periodEnd];
}

function Sources({
  child,
  kind,
  value,
  onChange,
}: Links & { child: Child; kind: (typeof KINDS)[number] }): ReactNode {
  const sources = useAppSelector((state): readonly Source[] => {
    if (kind === 'observation') return selectObservationsOf(state, child.id);
    return kind === 'evaluation' ? selectEvaluationsOf(state, child.id) : child[`${kind}s`];
  });
  if (sources.length === 0) return <Text tone="muted">No {kind}s yet.</Text>;
  return (
    <FewAtATime items={sources} step={4}>
      {(shown) => (
        <RowGroup>
          {shown.map((source) => {
            const [text, date] = describe(source);
            const reason: Reason = { kind, sourceId: source.id, childId: child.id };
            return (
              <Row
                key={source.id}
                title={excerpt(text)}
                subtitle={formatDay(date)}
                checked={value.some(({ sourceId }) => sourceId === source.id)}
                onPress={() => onChange(xorBy(value, [reason], 'sourceId'))}
              />
            );
          })}
        </RowGroup>
      )}
    </FewAtATime>
  );
}

/** Links a plan to what it responds to. */
export function LinkSheet({
  among,
  onClose,
  ...links
}: Links & { among: Child[]; onClose: () => void }): ReactNode {
  const [kind, setKind] = useState<(typeof KINDS)[number]>('observation');
  return (
    <Sheet
      title="What does it respond to?"
      onClose={onClose}
      header={
        <Segmented
          options={KINDS.map((value) => ({ value, label: `${upperFirst(value)}s` }))}
          value={kind}
          onChange={setKind}
        />
      }
      footer={<Button label="Done" onPress={onClose} />}
    >
      {among.length === 0 && <Text tone="muted">Choose who the plan is for first.</Text>}
      {among.map((child) => (
        <Section key={child.id + kind} title={distinctName(child, among)}>
          <Sources child={child} kind={kind} {...links} />
        </Section>
      ))}
    </Sheet>
  );
}
