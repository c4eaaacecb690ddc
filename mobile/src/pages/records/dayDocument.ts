import compact from 'lodash/compact';

import { formatDay } from '../../domain/dates';
import { timelineOf } from '../../domain/day/timeline';
import type { Cleared } from '../../domain/privacy/cleared';
import type { PlainDocument } from '../document/layOutDocument';

export function dayDocument({ record, children, photos }: Cleared<'dailyRecords'>): PlainDocument {
  const timeline = timelineOf(record);
  return {
    label: 'Daily record',
    title: `${children[0]?.name ?? 'A child'}’s day`,
    subtitle: formatDay(record.date, 'full'),
    parts: [
      {
        kind: 'table',
        columns: [{ title: 'Time' }, { title: 'What' }, { title: 'Details', share: 3.5 }],
        rows: timeline.map(({ time, title, note }) => [time, title, note]),
      },
      {
        kind: 'photos',
        photos: compact(timeline.flatMap(({ moment }) => moment.photoIds.map((id) => photos[id]))).map(
          (photo) => ({
            photo,
          }),
        ),
      },
    ],
  };
}
