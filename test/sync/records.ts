import { newId } from '../../mobile/src/domain/ids';
import { blankChild, type Child } from '../../mobile/src/domain/records/child';
import { dailyRecordId, type DailyRecord } from '../../mobile/src/domain/records/dailyRecord';
import { blankObservation, type Observation } from '../../mobile/src/domain/records/observation';
import type { Photo } from '../../mobile/src/domain/records/photo';
import { blankReflection } from '../../mobile/src/domain/records/reflection';

type Entry = DailyRecord['entries'][number];

const DATE = '2026-03-10';

export const aChild = (firstName: string, rest: Partial<Child> = {}): Child => ({
  ...blankChild(),
  firstName,
  dob: '2022-05-01',
  ...rest,
});

export const aReflection = (text: string) => ({ ...blankReflection(), text });

export const anObservation = (childId: string, rest: Partial<Observation> = {}): Observation => ({
  ...blankObservation(childId),
  narrative: 'Built a tower.',
  ...rest,
});

export const aPhoto = (childIds: string[] | null): Photo => ({
  id: newId(),
  width: 4,
  height: 3,
  bytes: 9,
  date: DATE,
  childIds,
});

export const anEntry = (type: Entry['type'], time: string, rest: Partial<Entry> = {}): Entry => ({
  id: newId(),
  type,
  time,
  nextDay: false,
  detail: '',
  photoIds: [],
  ...rest,
});

export const aDay = (childId: string, rest: Partial<DailyRecord> = {}): DailyRecord => ({
  id: dailyRecordId(childId, DATE),
  childId,
  date: DATE,
  attendances: [],
  entries: [],
  ...rest,
});
