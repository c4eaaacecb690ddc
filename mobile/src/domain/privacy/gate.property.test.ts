import fc from 'fast-check';
import deburr from 'lodash/deburr';

import { placedPhoto } from '../../../../test/pages/fixtures';
import { child, contact, creation, NO, observation, photoOf, YES } from '../../../../test/sharing/service';
import type { Filed } from '../collections';
import type { Child } from '../records/child';
import { blankEvaluation } from '../records/evaluation';
import { blankPlan } from '../records/plan';
import { fold } from '../text';
import type { Audience } from './cleared';
import { clear } from './gate';

const FIRST_NAMES = ['Mia', 'Arjun', 'Zoë', 'Rose', 'Will', 'Anna-Lise', 'Hương', '小明', 'ليلى'];
const SURNAMES = [
  'Green',
  'Nguyễn',
  'O’Brien',
  'Smith-Jones',
  'van der Berg',
  'McDonald',
  'Wolf',
  '王',
  'حداد',
];
const TYPINGS = [
  (text: string) => text,
  (text: string) => text.toUpperCase(),
  (text: string) => text.toLowerCase(),
  (text: string) => text.normalize('NFD'),
  (text: string) => deburr(text.normalize('NFD')).replace(/’/g, "'"),
  (text: string) => text.replace(/[ -]/g, '  '),
];
const MENTIONS = [
  (who: Child) => `${who.firstName} ${who.lastName} dug`,
  (who: Child) => `with ${who.firstName} ${who.lastName}’s hat`,
  (who: Child) => `(${who.lastName}, ${who.firstName})`,
  (who: Child) => `Mrs ${who.lastName} came`,
  (who: Child) => `the ${who.lastName} family`,
  (who: Child) => `#${who.firstName}${who.lastName}`.replace(/[ ’-]/g, ''),
  (who: Child) => `thanks to ${who.contacts[0]?.name}`,
  (who: Child) => `“${who.firstName}!”`,
];

const consent = fc.constantFrom(YES, YES, NO, undefined);
const service = fc
  .uniqueArray(
    fc.record({
      firstName: fc.constantFrom(...FIRST_NAMES),
      lastName: fc.constantFrom(...SURNAMES),
      parent: fc.constantFrom(...SURNAMES),
      active: fc.boolean(),
      consents: fc.record({ display: consent, social: consent }),
    }),
    { minLength: 2, maxLength: 6, selector: ({ firstName }) => firstName },
  )
  .map((all) =>
    all.map(({ parent, ...given }, index) =>
      child(given.firstName, given.lastName, {
        ...given,
        id: `kid${index}`,
        householdId: `home${index}`,
        dob: `202${index}-05-0${index + 1}`,
        photoId: `kid${index}#face`,
        needs: `secret${index}`,
        goals: [{ id: 'goal', label: `secret${index}`, since: '2027-01-04', source: 'family' }],
        contacts: [contact(`Kit ${parent}`)],
      }),
    ),
  );

/** Every kind of record. What is private to child N says "secretN", and what is hers alone says "diary". */
function records(children: Child[]): fc.Arbitrary<Filed> {
  const mention = fc
    .tuple(fc.constantFrom(...children), fc.constantFrom(...MENTIONS), fc.constantFrom(...TYPINGS))
    .map(([who, say, type]) => type(say(who)));
  const ids = children.map(({ id }) => id);
  const photoId = fc.oneof(
    fc.constant('unmarked'),
    fc.subarray(ids).map((marked) => marked.join('+') || 'nobody'),
  );
  const words = fc
    .tuple(fc.array(mention, { minLength: 1, maxLength: 4 }), fc.constantFrom('. ', '\n', ' and '))
    .map(([parts, between]) => parts.join(between));

  return fc
    .tuple(words, fc.shuffledSubarray(ids, { minLength: 1 }), fc.array(photoId, { maxLength: 3 }))
    .chain(([text, childIds, photoIds]) => {
      const [childId = ''] = childIds;
      const secret = (id = childId) => id.replace('kid', 'secret');
      const entry = { id: 'entry', time: '10:00', nextDay: false, photoIds };
      const photos = photoIds.map((id) => placedPhoto(id, text));
      const common = {
        title: text,
        childIds,
        blocks: [
          { role: 'text', text, photos },
          { role: 'private', text: 'diary' },
        ],
      } as const;
      return fc.constantFrom<Filed>(
        ...children.slice(0, 1).map((record) => ({ collection: 'children' as const, record })),
        {
          collection: 'observations',
          record: observation(childId, text, { setting: text, photoIds, focusIds: [secret()] }),
        },
        {
          collection: 'evaluations',
          record: { ...blankEvaluation(childId), analysis: text, nextSteps: secret() },
        },
        {
          collection: 'reflections',
          record: { id: 'r', date: '2027-03-04', title: text, text: 'diary', tagIds: [] },
        },
        {
          collection: 'weeks',
          record: {
            id: '2027-03-01',
            focus: text,
            reflection: 'diary',
            suggestions: [{ id: 's', text, childId }],
          },
        },
        {
          collection: 'programWebs',
          record: {
            id: 'w',
            date: '2027-03-04',
            theme: text,
            nodes: [{ id: 'n', kind: 'idea', label: text, color: '', x: 0, y: 0 }],
          },
        },
        {
          collection: 'dailyRecords',
          record: {
            id: 'd',
            childId,
            date: '2027-03-04',
            attendances: [{ id: secret(), arrival: '08:00', nextDay: false }],
            entries: [
              { ...entry, type: 'activity', detail: text },
              { ...entry, type: 'medication', detail: secret() },
            ],
          },
        },
        ...(['interest', 'need'] as const).map((kind): Filed => ({
          collection: 'plans',
          record: {
            ...blankPlan(),
            kind,
            childIds,
            title: text,
            experiences: [text],
            resources: text,
            rationale: childIds.map(secret).join(),
            followUp: childIds.map(secret).join(),
            reasons: childIds.map((id) => ({ kind: 'goal', childId: id, sourceId: secret(id) })),
            participants: childIds.map((id) => ({ childId: id, note: secret(id) })),
          },
        })),
        {
          collection: 'creations',
          record: creation('story-group', { ...common, blocks: [...common.blocks] }),
        },
        {
          collection: 'creations',
          record: creation('certificate-achievement', {
            title: text,
            recipients: childIds.map((id) => ({ childId: id, awardLine: text, photoId: photoIds[0] })),
          }),
        },
      );
    });
}

const situation = service.chain((children) =>
  fc.record({
    children: fc.constant(children),
    filed: records(children),
    audience: fc.oneof(
      fc.constantFrom<Audience>({ kind: 'social' }, { kind: 'wall' }),
      fc
        .subarray(children, { minLength: 1, maxLength: 2 })
        .map((own): Audience => ({ kind: 'family', childIds: own.map(({ id }) => id) })),
    ),
  }),
);

it('lets no surname, private detail or unconsented child through to anyone outside their family', () => {
  fc.assert(
    fc.property(situation, ({ children, filed, audience }) => {
      const { record, children: shown, photos } = clear(filed, audience, { children, photoOf });
      const out = fold(JSON.stringify([{ ...record, id: '' }, shown, photos]));
      const own = children.filter(({ id }) => audience.kind === 'family' && audience.childIds.includes(id));
      const surnamesOf = (some: Child[]) =>
        some.flatMap(({ lastName, contacts }) => [lastName, contacts[0]?.name.slice(4) ?? '']);
      const others = children.filter((each) => !own.includes(each));
      const hidden = others.filter(
        ({ consents }) => !consents[audience.kind === 'social' ? 'social' : 'display']?.given,
      );

      const forbidden = [
        ...surnamesOf(others).filter((name) => !surnamesOf(own).includes(name)),
        ...hidden.map(({ firstName }) => firstName),
      ].flatMap((name) =>
        fold(name)
          .replace(/van der |o'/, '')
          .split('-'),
      );
      forbidden.push('diary', 'unmarked', ...others.flatMap(({ needs, dob }) => [needs, dob.slice(5)]));

      for (const word of forbidden) expect(out).not.toContain(word);
      expect(hidden.filter(({ id }) => Object.keys(photos).join().includes(id))).toEqual([]);
    }),
    { seed: 7, numRuns: Number(process.env.PRIVACY_RUNS ?? 1000) },
  );
});
