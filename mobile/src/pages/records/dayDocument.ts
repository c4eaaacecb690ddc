import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { formatDay } from '../../domain/dates';
import type { Cleared } from '../../domain/privacy/cleared';
import type { PlainDocument } from '../document/layOutDocument';

export function dayDocument({ record, children, photos }: Cleared<'dailyRecords'>): PlainDocument {
  const entries = sortBy(record.entries, 'time');
  return {
    label: 'Daily record',
    title: `${children[0]?.name ?? 'A child'}’s day`,
    subtitle: formatDay(record.date, 'full'),
    parts: [
      {
        kind: 'table',
        columns: [{ title: 'Time' }, { title: 'What' }, { title: 'Details', share: 3.5 }],
        rows: entries.map((entry) => [entry.time, entry.type, entry.detail]),
      },
      {
        kind: 'photos',
        photos: compact(entries.flatMap(({ photoIds }) => photoIds.map((id) => photos[id]))).map((photo) => ({
          photo,
        })),
      },
    ],
  };
}
