import type { Filed } from '../../mobile/src/domain/collections';
import type { Idea } from '../../mobile/src/domain/ideas/idea';
import { newId } from '../../mobile/src/domain/ids';
import { blankChild, type Child, type Focus } from '../../mobile/src/domain/records/child';
import { dailyRecordId } from '../../mobile/src/domain/records/dailyRecord';
import { blankEvaluation, type Evaluation } from '../../mobile/src/domain/records/evaluation';
import { blankExperience, type Experience } from '../../mobile/src/domain/records/experience';
import { blankObservation, type Observation } from '../../mobile/src/domain/records/observation';
import { blankPlan, type Plan } from '../../mobile/src/domain/records/plan';
import { DEFAULT_PROFILE, type Profile } from '../../mobile/src/domain/records/profile';
import { revise } from '../../mobile/src/domain/stored';
import { selectCalendar } from '../../mobile/src/store/planning';
import { entriesPut } from '../../mobile/src/store/records';
import { rootReducer } from '../../mobile/src/store/state';

/** A Wednesday in autumn. */
export const TODAY = '2027-03-10';
export const THURSDAY = '2027-03-11';
export const NEXT_MONDAY = '2027-03-15';

export function child(
  name: string,
  dob: string,
  usualDays: Child['usualDays'],
  more?: Partial<Child>,
): Child {
  const [firstName = '', lastName = ''] = name.split(' ');
  return { ...blankChild(), id: firstName.toLowerCase(), firstName, lastName, dob, usualDays, ...more };
}

export function focus(label: string, more?: Partial<Focus>): Focus {
  return { id: label, label, since: '2027-03-01', source: 'observed', ...more };
}

export const NOAH = child('Noah Tran', '2026-05-02', [1, 2, 3], { needs: 'Two sleeps; mouths everything' });
export const ISLA = child('Isla Murray', '2024-11-12', [1, 2, 3, 4, 5], {
  allergens: ['egg'],
  goals: [focus('Learning to pour')],
});
export const ARJUN = child('Arjun Rao', '2023-09-03', [2, 3, 4]);
export const MIA = child('Mia Green', '2022-08-20', [1, 2, 4, 5], { interests: [focus('Building towers')] });
export const JACK = child('Jack Murray', '2019-10-01', [1, 2, 3, 4, 5], { interests: [focus('Football')] });

export const SEVEN = [
  NOAH,
  ISLA,
  ARJUN,
  MIA,
  JACK,
  child('Ruby Hale', '2017-06-14', [2, 4]),
  child('Max Hale', '2020-12-05', [2, 4]),
];

export function observed(
  childId: string,
  date: string,
  narrative: string,
  more?: Partial<Observation>,
): Filed<'observations'> {
  const record: Observation = {
    ...blankObservation(childId),
    id: newId(date),
    date,
    narrative,
    status: 'final',
    ...more,
  };
  return { collection: 'observations', record };
}

export function evaluated(
  childId: string,
  periodEnd: string,
  more?: Partial<Evaluation>,
): Filed<'evaluations'> {
  return {
    collection: 'evaluations',
    record: { ...blankEvaluation(childId), periodStart: '2027-01-01', periodEnd, ...more },
  };
}

export function planned(title: string, plannedDate: string, more?: Partial<Plan>): Filed<'plans'> {
  return { collection: 'plans', record: { ...blankPlan(), title, plannedDate, ...more } };
}

export function attended(childId: string, date: string): Filed {
  const attendances = [{ id: 'in', arrival: '08:00', nextDay: false }];
  return {
    collection: 'dailyRecords',
    record: { id: dailyRecordId(childId, date), childId, date, attendances, entries: [] },
  };
}

export function profile(changes: Partial<Profile>): Filed {
  return { collection: 'profile', record: { ...DEFAULT_PROFILE, ...changes } };
}

export function own(changes: Partial<Experience>): Filed {
  return { collection: 'experiences', record: { ...blankExperience(), id: 'own', ...changes } };
}

export const idsOf = (ideas: Idea[]) => ideas.map(({ experience }) => experience.id);
export const find = (ideas: Idea[], id: string) => ideas.find(({ experience }) => experience.id === id);

/** The store of a service that opened in 2026. */
export function stateOf(children: Child[], ...records: Filed[]) {
  const writer = { deviceId: 'test', now: Date.UTC(2026, 5) };
  const filed = [...children.map((record): Filed => ({ collection: 'children', record })), ...records];
  return rootReducer(
    undefined,
    entriesPut(
      filed.map(({ collection, record }) => ({
        collection,
        entry: revise(record.id, undefined, record, writer),
      })),
    ),
  );
}

export const calendarOf = (children: Child[]) => selectCalendar(stateOf(children), TODAY);
