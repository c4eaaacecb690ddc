import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { fullName } from './children';
import type { Filed } from './collections';
import { formatDay, formatPeriod, type Day } from './dates';

/** What lists, search, clean-up and export need to know of any record. */
type Summary = {
  /** May be long, or empty on a draft. */
  title: string;
  date?: Day;
  childIds: string[];
  photoIds: string[];
};

function details({ collection, record }: Filed): Partial<Summary> {
  switch (collection) {
    case 'profile':
      return { title: record.serviceName, photoIds: compact([record.logoPhotoId]) };
    case 'children':
      return { title: fullName(record), childIds: [record.id], photoIds: compact([record.photoId]) };
    case 'frameworks':
    case 'templates':
      return { title: record.name };
    case 'tags':
      return { title: `${record.code} ${record.label}` };
    case 'experiences':
      return { title: record.title };
    case 'photos':
      return { date: record.date, childIds: record.childIds ?? [] };
    case 'observations':
      return {
        title: record.narrative,
        date: record.date,
        childIds: [record.childId],
        photoIds: record.photoIds,
      };
    case 'evaluations':
      return {
        title: formatPeriod(record.periodStart, record.periodEnd),
        date: record.periodEnd,
        childIds: [record.childId],
      };
    case 'plans':
      return {
        title: record.title,
        date: record.plannedDate,
        childIds: uniq([...record.childIds, ...record.participants.map(({ childId }) => childId)]),
      };
    case 'weeks': {
      const monday = record.id.slice(0, 10);
      return { title: `Week of ${formatDay(monday)}`, date: monday };
    }
    case 'dailyRecords':
      return {
        title: 'Daily record',
        date: record.date,
        childIds: [record.childId],
        photoIds: record.entries.flatMap((entry) => entry.photoIds),
      };
    case 'reflections':
      return { title: record.title || record.text, date: record.date };
    case 'programWebs':
      return { title: record.theme, date: record.date };
    case 'creations':
      return {
        title: record.title,
        date: record.date,
        childIds: uniq(
          compact([
            ...record.childIds,
            ...[...record.recipients, ...record.blocks].map((part) => part.childId),
          ]),
        ),
        photoIds: uniq(
          compact(
            [...record.blocks.flatMap((block) => block.photos), ...record.recipients].map(
              (part) => part.photoId,
            ),
          ),
        ),
      };
  }
}

export function summarise(filed: Filed): Summary {
  return { title: '', childIds: [], photoIds: [], ...details(filed) };
}
