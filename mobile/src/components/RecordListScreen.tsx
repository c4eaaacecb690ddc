import { useMemo, type ReactNode } from 'react';

import { Button, type Action } from './Button';
import { EmptyState } from './EmptyState';
import { RecordRow } from './RecordRow';
import { ListScreen } from './Screen';
import type { Stored } from '../domain/stored';
import { useAppSelector } from '../hooks/useRecords';
import { newestFirst, selectAll } from '../store/selectors';
import { LOOKS } from '../theme/looks';

type Listed = 'reflections' | 'programWebs';

type Props<C extends Listed> = {
  collection: C;
  subtitleOf: (record: Stored<C>) => string;
  add: Action;
  emptyTitle: string;
  emptyText: string;
};

/** All of a collection, latest first. */
export function RecordListScreen<C extends Listed>({
  collection,
  subtitleOf,
  add,
  emptyTitle,
  emptyText,
}: Props<C>): ReactNode {
  const all = useAppSelector((state) => selectAll(state, collection, 'withConflictCopies'));
  const records = useMemo(() => newestFirst(all, ({ date }) => date), [all]);
  const action: Action = { ...add, icon: 'add' };
  return (
    <ListScreen
      items={records}
      renderItem={(record) => (
        <RecordRow collection={collection} record={record} subtitle={subtitleOf(record)} />
      )}
      empty={<EmptyState look={LOOKS[collection]} title={emptyTitle} text={emptyText} action={action} />}
      footer={records.length > 0 && <Button {...action} />}
    />
  );
}
