import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { RecordRow } from '../../components/RecordRow';
import { ListScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { COLLECTIONS } from '../../domain/collections';
import type { Child } from '../../domain/records/child';
import type { Stored } from '../../domain/stored';
import { countOf } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import type { Destination } from '../../navigation/routes';
import { selectEvaluationsOf, selectObservationsOf, selectPlansOf } from '../../store/people';
import { LOOKS } from '../../theme/looks';

const LISTS = {
  observations: {
    select: selectObservationsOf,
    editor: (childId: string): Destination => ['ObservationEditor', { childId }],
    prompt: 'A photo or a sentence is enough to start. It can become a plan or a story later.',
  },
  evaluations: {
    select: selectEvaluationsOf,
    editor: (childId: string): Destination => ['EvaluationEditor', { childId }],
    prompt: 'Look back over a few observations, name the learning and decide what comes next.',
  },
  plans: {
    select: selectPlansOf,
    editor: (childId: string): Destination => ['PlanEditor', { childIds: [childId] }],
    prompt: 'Plan something that follows an interest or meets a need. A title is enough.',
  },
};

type Listed = keyof typeof LISTS;

export function ChildRecords({
  child,
  collection,
  header,
}: {
  child: Child;
  collection: Listed;
  header: ReactNode;
}): ReactNode {
  const go = useGo();
  const { select, editor, prompt } = LISTS[collection];
  const { noun } = COLLECTIONS[collection];
  const records = useAppSelector((state): Stored<Listed>[] => select(state, child.id, 'withConflictCopies'));
  const add = { label: `New ${noun}`, icon: 'add', onPress: () => go.edit(...editor(child.id)) } as const;
  return (
    <ListScreen
      items={records}
      header={
        <>
          {header}
          {records.length > 0 && (
            <Section
              title={countOf(records.length, noun)}
              action={{ ...add, label: 'New', name: add.label }}
            />
          )}
        </>
      }
      empty={<EmptyState look={LOOKS[collection]} title={`No ${noun}s yet`} text={prompt} action={add} />}
      renderItem={(record) => (
        <RecordRow
          collection={collection}
          record={record}
          subtitle={'analysis' in record ? record.analysis : undefined}
        />
      )}
    />
  );
}
