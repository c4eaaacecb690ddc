import { configureStore } from '@reduxjs/toolkit';

import { selectAwards, selectNewCreation, withChildren } from './creations';
import { selectLikelySource } from './creationSources';
import { selectChildren } from './people';
import { entriesPut } from './records';
import { rootReducer } from './state';
import { AWARD_LINES } from '../content/awardLines';
import { INTEREST_TOPICS } from '../content/topicNames';
import type { Filed } from '../domain/collections';
import { newBlock } from '../domain/creations/blocks';
import { filterCreations, NO_FILTER } from '../domain/creations/gallery';
import { weekOfPhotos, type CreationSource } from '../domain/creations/material';
import { ownTemplateFrom } from '../domain/creations/ownTemplate';
import { shiftDay, today } from '../domain/dates';
import { blankChild } from '../domain/records/child';
import { creationSchema, type Creation } from '../domain/records/creation';
import { blankObservation, type Observation } from '../domain/records/observation';
import { blankPlan } from '../domain/records/plan';
import { revise } from '../domain/stored';
import { TEMPLATES } from '../pages/creations/catalogue';

function child(firstName: string, lastName: string, years: number, interest?: string): Filed {
  const interests = interest ? [{ id: 'i', label: interest, since: today(), source: 'child' as const }] : [];
  const dob = shiftDay(today(), -Math.round(years * 366));
  return {
    collection: 'children',
    record: { ...blankChild(), id: `c-${firstName[0]}`, firstName, lastName, dob, interests },
  };
}

function observation(id: string, childId: string, narrative: string, more: Partial<Observation> = {}): Filed {
  return {
    collection: 'observations',
    record: { ...blankObservation(childId), id, date: '2026-03-03', status: 'final', narrative, ...more },
  };
}

function stateWith(...records: Filed[]) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  });
  const all = [
    child('Mia', 'Green', 4, 'Towers'),
    child('Arjun', 'Rao', 3, ' SNAILS'),
    child('Noah', 'Tran', 0.8),
    ...records,
  ];
  store.dispatch(
    entriesPut(
      all.map(({ collection, record }) => ({
        collection,
        entry: revise(record.id, undefined, record, { deviceId: 'd', now: 1 }),
      })),
    ),
  );
  return store.getState();
}

const observed = (...ids: string[]): CreationSource => ({ kind: 'observations', ids });
const wordsOf = ({ blocks }: Creation) =>
  blocks.filter(({ text }) => text).map(({ role, text, childId }) => [childId ?? role, text]);
const photosOf = ({ blocks }: Creation) =>
  blocks.flatMap(({ photos }) => photos.map(({ photoId }) => photoId));

const TOWER = observation('o1', 'c-M', 'She built a tower. “Taller!”', {
  photoIds: ['p1', 'p2'],
  tagIds: ['eylf-4.2'],
});

describe('starting', () => {
  test.each(TEMPLATES.filter(({ kind }) => kind === 'story'))(
    '$name holds the whole observation and adds no words',
    ({ id }) => {
      const story = selectNewCreation(stateWith(TOWER), id, observed('o1'));
      expect(story).toMatchObject({ date: '2026-03-03', childIds: ['c-M'], tagIds: ['eylf-4.2'] });
      expect(wordsOf(story)).toEqual([['text', 'She built a tower. “Taller!”']]);
      expect(photosOf(story)).toEqual(['p1', 'p2']);
    },
  );

  test('every template takes ten full observations, and a story loses none of them', () => {
    const ids = [...'0123456789'];
    const state = stateWith(
      ...ids.map((id) =>
        observation(id, 'c-M', id.repeat(5000), {
          date: `2026-03-1${id}`,
          photoIds: ids.map((each) => id + each),
        }),
      ),
    );
    const made = TEMPLATES.map(({ id }) =>
      creationSchema.parse(selectNewCreation(state, id, observed(...ids))),
    );
    for (const story of made.filter(({ kind }) => kind === 'story')) {
      expect(photosOf(story)).toHaveLength(100);
      expect(wordsOf(story).filter(([role]) => role === 'text')).toHaveLength(10);
    }
  });

  test('words shared by every child are told once, and the rest stay with their child', () => {
    const state = stateWith(
      observation('a', 'c-M', 'We dug a river.', { photoIds: ['p'] }),
      observation('b', 'c-A', 'We dug a river.', { photoIds: ['p'] }),
      observation('c', 'c-A', 'He cried when it flooded.'),
    );
    const story = selectNewCreation(state, 'story-classic', observed('a', 'b', 'c'));
    expect(wordsOf(story)).toEqual([
      ['text', 'We dug a river.'],
      ['c-A', 'He cried when it flooded.'],
    ]);
    expect(photosOf(story)).toEqual(['p']);
  });

  test('a plan fills a recipe without her working notes, and is what comes next for its observation', () => {
    const record = {
      ...blankPlan(),
      title: 'Playdough',
      rationale: 'Mia tires quickly',
      followUp: 'Speak to her mum',
      resources: 'flour (plain, sifted), salt',
      experiences: ['Mix', 'Knead'],
      reasons: [{ kind: 'observation' as const, sourceId: 'o1' }],
    };
    const state = stateWith(TOWER, { collection: 'plans', record });
    const recipe = selectNewCreation(state, 'experience-recipe', { kind: 'plan', id: record.id });
    expect(recipe.title).toBe('Playdough');
    expect(wordsOf(recipe)).toEqual([
      ['list', 'Flour (plain, sifted)\nSalt'],
      ['steps', 'Mix\nKnead'],
    ]);
    expect(wordsOf(selectNewCreation(state, 'story-classic', observed('o1')))).toContainEqual([
      'next',
      'Playdough',
    ]);
  });

  test('a week’s photos include activities, but neither care nor another week', () => {
    const entry = { id: 'e', time: '10:00', nextDay: false, detail: 'Painting' };
    const entries = [
      { ...entry, type: 'activity' as const, photoIds: ['paint'] },
      { ...entry, type: 'medication' as const, photoIds: ['label'] },
    ];
    const state = stateWith(
      TOWER,
      observation('late', 'c-M', 'Later', { date: '2026-03-09', photoIds: ['p9'] }),
      {
        collection: 'dailyRecords',
        record: { id: '2026-03-04_c-N', childId: 'c-N', date: '2026-03-04', attendances: [], entries },
      },
    );
    const collage = selectNewCreation(state, 'display-collage', {
      kind: 'photos',
      from: '2026-03-02',
      to: '2026-03-08',
    });
    expect(photosOf(collage)).toEqual(['p1', 'p2', 'paint']);
    expect(collage).toMatchObject({ title: 'Our week', childIds: ['c-M', 'c-N'] });
  });

  test('a story starts from a recent observation that has no story yet, by preference with a photo', () => {
    const later = observation('o2', 'c-A', 'He found a snail.', { date: '2026-03-04' });
    const state = stateWith(TOWER, later);
    expect(selectLikelySource(state, 'story')).toEqual(observed('o1'));
    const record = selectNewCreation(state, 'story-classic', observed('o1'));
    const told = stateWith(TOWER, later, { collection: 'creations', record });
    expect(selectLikelySource(told, 'story')).toEqual(observed('o2'));
  });

  test.each(['display-name-labels', 'display-artwork-labels', 'display-birthdays'])(
    '%s fills itself from the child list',
    (id) => {
      expect(selectNewCreation(stateWith(), id).childIds).toEqual(['c-A', 'c-M', 'c-N']);
    },
  );
});

describe('certificates', () => {
  test('an interest comes first, then an observed outcome', () => {
    const state = stateWith(
      observation('o', 'c-A', 'Fetched a tissue.', { tagIds: ['eylf-1.4', 'nqs-1.1'] }),
    );
    expect(selectAwards(state, 'c-A').slice(0, 2)).toMatchObject([
      { text: 'For noticing and caring about the smallest creatures' },
      { text: 'For being a kind and caring friend', matches: 'Care and empathy' },
    ]);
  });

  test('each child gets a line of their own, and hers is kept as others are ticked', () => {
    const state = stateWith();
    const started = {
      ...selectNewCreation(state, 'certificate-end-of-year'),
      recipients: [{ childId: 'c-A', awardLine: 'Mine' }],
    };
    expect(
      withChildren(state, started, ['c-A', 'c-M', 'c-N']).recipients.map(({ awardLine }) => awardLine),
    ).toEqual([
      'Mine',
      'For building big ideas, one piece at a time',
      'For bringing so much joy to our days',
    ]);
  });

  test('every interest topic has a line', () => {
    expect(AWARD_LINES.flatMap(({ topicIds }) => topicIds)).toEqual(
      expect.arrayContaining(Object.keys(INTEREST_TOPICS)),
    );
  });
});

describe('her own templates', () => {
  test.each(TEMPLATES)('$name keeps no child’s name, words or photo', ({ id }) => {
    const state = stateWith(TOWER);
    const creation = selectNewCreation(state, id, observed('o1'));
    const blocks = [
      ...creation.blocks,
      newBlock('voice', { text: 'Taller' }),
      newBlock('list', { text: 'ask ARJUN\nMrs Tran' }),
    ];
    const template = ownTemplateFrom({ ...creation, title: 'Mia’s tower', blocks }, selectChildren(state));
    expect([template.name, template.title]).toEqual(['', '']);
    expect(
      template.blocks.filter(({ text, photos, childId }) => text || photos.length > 0 || childId),
    ).toEqual([]);
  });

  test('her title stays when a week’s photos fill it', () => {
    const collage = { ...selectNewCreation(stateWith(), 'display-collage'), title: 'Friday news' };
    const record = ownTemplateFrom(collage, []);
    const next = selectNewCreation(
      stateWith(TOWER, { collection: 'templates', record }),
      record.id,
      weekOfPhotos('2026-03-03'),
    );
    expect([next.title, ...photosOf(next)]).toEqual(['Friday news', 'p1', 'p2']);
  });

  test('a notice keeps its general wording and design for next time', () => {
    const notice: Creation = {
      ...selectNewCreation(stateWith(), 'poster-notice'),
      title: 'Pyjama day',
      themeId: 'coast',
      paper: 'A3',
      blocks: [newBlock('list', { text: 'Slippers\nNoah’s bottle\nYour child’s teddy' })],
    };
    const record = ownTemplateFrom(notice, selectChildren(stateWith()));
    const next = selectNewCreation(stateWith({ collection: 'templates', record }), record.id);
    expect(next).toMatchObject({
      title: 'Pyjama day',
      templateId: 'poster-notice',
      themeId: 'coast',
      paper: 'A3',
    });
    expect(wordsOf(next)).toEqual([['list', 'Slippers\nYour child’s teddy']]);
  });
});

test('the gallery finds words and names however they are typed, and narrows by kind, child and draft', () => {
  const state = stateWith(TOWER);
  const story = selectNewCreation(state, 'story-classic', observed('o1'));
  const poster: Creation = {
    ...selectNewCreation(state, 'poster-notice'),
    title: 'Café morning',
    status: 'final',
  };
  const found = (filter: object) =>
    filterCreations([story, poster], { ...NO_FILTER, ...filter }, selectChildren(state));
  expect(found({ query: ' CAFE ' })).toEqual([poster]);
  expect(found({ query: 'mia tower' })).toEqual([story]);
  expect(found({ kind: 'poster' })).toEqual([poster]);
  expect(found({ childId: 'c-M' })).toEqual([story]);
  expect(found({ drafts: true, kind: 'poster' })).toEqual([]);
});
