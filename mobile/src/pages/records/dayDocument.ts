import compact from 'lodash/compact';

import { formatDay } from '../../domain/dates';
import { timelineOf } from '../../domain/day/timeline';
import type { Cleared } from '../../domain/privacy/cleared';
import type { PlainDocument } from '../document/layOutDocument';

export function dayDocument({
  record,
  children: [child],
  photos,
  audience,
}: Cleared<'dailyRecords'>): PlainDocument {
  const timeline = timelineOf(record);
  const name = audience.kind === 'educator' ? child?.name : child?.firstName;
  return {
    label: 'Daily record',
    title: `${name ?? 'A child'}’s day`,
    subtitle: formatDay(record.date, 'full'),
    parts: [
      {
        kind: 'table',
        columns: [{ title: 'Time' }, { title: 'What', share: 2.4 }, { title: 'Details', share: 5 }],
        rows: timeline.map(({ time, title, note }) => [time, title, note]),
      },
      {
        kind: 'photos',
        photos: timeline.flatMap(({ moment }) =>
          compact(moment.photoIds.map((id) => photos[id])).map((photo) => ({ photo })),
        ),
      },
    ],
  };
}
