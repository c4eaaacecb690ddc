import type { CollectionName } from '@fairywren/common';
import type { ReactNode } from 'react';

import { FewAtATime } from './FewAtATime';
import { RecordRow } from './RecordRow';
import { Section } from './Section';
import type { Stored } from '../domain/stored';

type Props<C extends CollectionName> = { title: string; collection: C; records: readonly Stored<C>[] };

/** Records that another links to, under a heading. It shows nothing when there are none. */
export function LinkedRecords<C extends CollectionName>({ title, collection, records }: Props<C>): ReactNode {
  if (records.length === 0) return null;
  return (
    <Section title={title}>
      <FewAtATime items={records} step={8}>
        {(shown) =>
          shown.map((record) => <RecordRow key={record.id} collection={collection} record={record} />)
        }
      </FewAtATime>
    </Section>
  );
}
