import times from 'lodash/times';

import { choose } from './choices';
import { differences } from './differences';
import { reconcile } from './reconcile';
import { aChild, aDay, anEntry, anObservation, aPhoto, aReflection } from '../../../../test/sync/records';
import { DEFAULT_PROFILE } from '../records/profile';
import { blankWeek } from '../records/week';
import { contentOf, revise } from '../stored';

/** Both devices change a record that they share; the tablet does so later. */
function conflictOf(collection, record, onPhone, onTablet) {
  const shared = revise(record.id, undefined, record, { deviceId: 'phone', now: 1 });
  const phone = revise(record.id, shared, onPhone && { ...record, ...onPhone }, {
    deviceId: 'phone',
    now: 10,
  });
  const tablet = revise(record.id, shared, onTablet && { ...record, ...onTablet }, {
    deviceId: 'tablet',
    now: 20,
  });
  const { kept, copy } = reconcile(collection, phone, tablet);
  const reversed = reconcile(collection, tablet, phone);
  expect([contentOf(reversed.kept), reversed.copy]).toEqual([contentOf(kept), copy]);
  return { collection, original: kept.deletedAt ? undefined : kept, copy };
}

const keptBy = (choice, conflict) => choose(choice, conflict)[0].record;

describe('reconcile', () => {
  it('makes no copy when both devices made the same change', () => {
    expect(conflictOf('reflections', aReflection('A'), { text: 'B' }, { text: 'B' }).copy).toBeUndefined();
  });

  it('breaks a tie by device', () => {
    const note = aReflection('');
    const [a, b] = ['a', 'b'].map((deviceId) =>
      revise(note.id, undefined, { ...note, text: deviceId }, { deviceId, now: 5 }),
    );
    expect([reconcile('reflections', a, b).kept.text, reconcile('reflections', b, a).kept.text]).toEqual([
      'b',
      'b',
    ]);
  });

  it('lets a later edit undo a deletion, except of a child or a photo', () => {
    expect(conflictOf('reflections', aReflection('A'), null, { text: 'B' })).toMatchObject({
      original: { text: 'B' },
      copy: undefined,
    });
    expect(conflictOf('children', aChild('Mia'), null, { needs: 'Asthma' })).toEqual({
      collection: 'children',
    });
    expect(conflictOf('photos', aPhoto([]), null, { mediaKey: 'key' })).toEqual({ collection: 'photos' });
  });

  it('does not take a cleared field of a shared profile for an unset one', () => {
    const profile = { ...DEFAULT_PROFILE, serviceName: 'Gumnuts' };
    expect(conflictOf('profile', profile, { displayName: 'Tess' }, { serviceName: '' })).toMatchObject({
      original: { serviceName: '' },
      copy: { displayName: 'Tess' },
    });
  });
});

describe('a child’s safeguards', () => {
  const contact = { id: 'dad', name: 'Sam', relation: '', email: '', phone: '', doNotSend: false };
  const social = (given, on) => ({ consents: { social: { given, on } } });
  const arjun = aChild('Arjun', { contacts: [contact], ...social(true, '2026-01-01') });
  const careful = {
    allergens: ['egg'],
    contacts: [{ ...contact, doNotSend: true }],
    ...social(false, '2026-01-01'),
  };

  it('survive a later edit made without them', () => {
    expect(conflictOf('children', arjun, careful, { lastName: 'Rao' }).original).toMatchObject({
      ...careful,
      lastName: 'Rao',
    });
  });

  it.each(['copy', 'both'])('survive her keeping %s', (choice) => {
    const conflict = conflictOf('children', arjun, { lastName: 'Rao' }, careful);
    expect(keptBy(choice, conflict)).toMatchObject({ ...careful, id: arjun.id, lastName: 'Rao' });
  });

  it('give way to a yes on a later day', () => {
    const yes = social(true, '2026-02-01');
    expect(conflictOf('children', { ...arjun, ...careful }, { lastName: 'Rao' }, yes).original).toMatchObject(
      yes,
    );
  });
});

describe('choose', () => {
  const note = aReflection('A');
  const conflict = conflictOf('reflections', note, { text: 'Earlier' }, { text: 'Later' });
  const dropCopy = { collection: 'reflections', deleteId: conflict.copy.id };

  it('keeps either version under the record’s own id', () => {
    expect(choose('original', conflict)).toEqual([dropCopy]);
    expect(choose('copy', conflict)).toEqual([
      { collection: 'reflections', record: { ...note, text: 'Earlier' } },
      dropCopy,
    ]);
  });

  it('keeps both as two ordinary records', () => {
    expect(keptBy('both', conflict)).toEqual({
      ...note,
      text: 'Earlier',
      id: expect.not.stringContaining(note.id),
    });
  });

  it('restores a record that was deleted elsewhere', () => {
    expect(keptBy('copy', conflictOf('reflections', note, { text: 'B' }, null))).toEqual({
      ...note,
      text: 'B',
    });
  });

  it('combines a day in order of time, with each event once and an open sleep ended', () => {
    const sleep = anEntry('sleep', '19:30');
    const woke = { ...sleep, endTime: '06:10', nextDay: true };
    const stay = (id, arrival, departure) => ({ id, arrival, departure, nextDay: false });
    const day = keptBy(
      'both',
      conflictOf(
        'dailyRecords',
        aDay('jack'),
        {
          entries: [anEntry('meal', '07:30'), anEntry('meal', '16:00'), woke],
          attendances: [stay('a', '07:00', '08:30'), stay('b', '15:15', '20:00')],
        },
        {
          entries: [anEntry('meal', '16:00'), anEntry('toilet', '17:00'), sleep],
          attendances: [stay('c', '15:17')],
        },
      ),
    );
    expect(day.entries).toMatchObject([{ time: '07:30' }, { time: '16:00' }, { time: '17:00' }, woke]);
    expect(day.attendances).toEqual([stay('a', '07:00', '08:30'), stay('c', '15:17', '20:00')]);
  });

  it('combines a week’s writing', () => {
    const week = conflictOf(
      'weeks',
      blankWeek('2027-03-08'),
      { focus: 'Snails', reflection: 'Wet.' },
      { reflection: 'Busy.' },
    );
    expect(keptBy('both', week)).toMatchObject({
      id: '2027-03-08',
      focus: 'Snails',
      reflection: 'Wet.\n\nBusy.',
    });
  });

  it('refuses to combine more than a record holds', () => {
    const entries = (detail) => ({ entries: times(60, () => anEntry('meal', '12:00', { detail })) });
    expect(
      choose('both', conflictOf('dailyRecords', aDay('jack'), entries('Rice'), entries('Pear'))),
    ).toBeUndefined();
  });
});

describe('differences', () => {
  const nameOf = (id) => ({ 'eylf-4.2': 'EYLF 4.2 Problem solving' })[id];

  it('gives only the fields and items that differ, by name', () => {
    const seen = anObservation('mia', { tagIds: ['eylf-1.1'], date: '2027-03-09' });
    expect(
      differences({ ...seen, date: '2027-03-10', tagIds: ['eylf-1.1', 'eylf-4.2'] }, seen, nameOf),
    ).toEqual([
      { label: 'Date', later: ['10 Mar 2027'], earlier: ['9 Mar 2027'], inBoth: 0 },
      { label: 'Outcomes and tags', later: ['EYLF 4.2 Problem solving'], earlier: [], inBoth: 1 },
    ]);
  });

  it('puts entries and consent in her words', () => {
    const entries = [anEntry('meal', '12:00', { detail: 'Pasta', amount: 'some' })];
    const consents = { social: { given: false, on: '2027-03-10' } };
    expect(differences({ entries, consents }, {}, nameOf).flatMap(({ later }) => later)).toEqual([
      '12:00 Meal: Pasta · Ate some',
      'Social media: No · recorded 10 Mar 2027',
    ]);
  });
});
