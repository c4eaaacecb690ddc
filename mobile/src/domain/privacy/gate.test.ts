import type { Audience } from './cleared';
import { block, photoBlock } from '../../../../test/pages/fixtures';
import { creation, ISLA, KNOWN, observation } from '../../../../test/sharing/service';
import type { Filed } from '../collections';
import { clear } from './gate';
import { blankEvaluation } from '../records/evaluation';
import { blankPlan, type Plan } from '../records/plan';
import { blankReflection } from '../records/reflection';

const SOCIAL: Audience = { kind: 'social' };
const WALL: Audience = { kind: 'wall' };
const MIAS: Audience = { kind: 'family', childIds: ['mia'] };
const MURRAYS: Audience = { kind: 'family', childIds: ['isla', 'jack'] };

const STORY: Filed<'creations'> = {
  collection: 'creations',
  record: creation('story-group', {
    title: 'Mia Green and Arjun Rao’s snail hotel',
    childIds: ['mia', 'arjun'],
    blocks: [
      photoBlock({ mia: 'Mia waits for Arjun', 'mia+arjun': 'Together', nobody: 'The hotel' }),
      block('child', 'Mia built the roof.', 'mia'),
      block('child', 'He carried each guest.', 'arjun'),
      block('private', 'Ask about speech.'),
    ],
  }),
};

describe('a group story', () => {
  it('goes to social media with neither Arjun’s name nor a photo he is in', () => {
    const { record, children, photos, leftOut } = clear(STORY, SOCIAL, KNOWN);
    expect(JSON.stringify([record, children, photos])).not.toMatch(/arjun|rao|green|carried|speech/i);
    expect(record.title).toBe('Mia and a friend’s snail hotel');
    expect(Object.keys(photos)).toEqual(['mia', 'nobody']);
    expect(leftOut).toContain('Arjun’s name and photos: the family has said no to social media.');
  });

  it('goes to Mia’s family with no other child’s own paragraph, and no private note', () => {
    const { record, children, photos } = clear(STORY, MIAS, KNOWN);
    expect(record.blocks.map(({ text }) => text)).toEqual(['', 'Mia built the roof.']);
    expect(children.map(({ name, dob }) => [name, dob])).toEqual([
      ['Mia Green', '2022-08-14'],
      ['Arjun', undefined],
    ]);
    expect(Object.keys(photos)).toHaveLength(3);
  });

  it('is whole for the educator', () => {
    expect(clear(STORY, { kind: 'educator' }, KNOWN)).toMatchObject({ ...STORY, leftOut: [], questions: [] });
  });
});

it.each([MIAS, WALL, SOCIAL])('asks who is in an unmarked photo before it goes to $kind', (audience) => {
  const record = observation('mia', 'Towers', { photoIds: ['unmarked'] });
  expect(clear({ collection: 'observations', record }, audience, KNOWN)).toMatchObject({
    record: { photoIds: [] },
    questions: [{ kind: 'photo', photoId: 'unmarked' }],
  });
});

it('never takes "not asked" as yes, even for a child who is only mentioned', () => {
  const record = observation('mia', 'Mia rolled a ball to Noah.');
  expect(clear({ collection: 'observations', record }, MIAS, KNOWN)).toMatchObject({
    record: { narrative: 'Mia rolled a ball to a friend.' },
    questions: [{ kind: 'consent', childId: 'noah', consent: 'display' }],
  });
});

it('holds back a sentence about another child’s health until she says it is not private', () => {
  const aside = 'Isla had egg-free dough for her allergy.';
  const filed = {
    collection: 'observations',
    record: observation('mia', `Mia had her puffer. ${aside} We baked.`),
  } as const;
  expect(clear(filed, MIAS, KNOWN).record.narrative).toBe('Mia had her puffer. We baked.');
  expect(clear(filed, WALL, KNOWN).record.narrative).toBe('We baked.');
  expect(clear(filed, MIAS, { ...KNOWN, decisions: { [aside]: 'keep' } }).record).toEqual(filed.record);
});

it('knows whose health a sentence with no name is about', () => {
  const told = (narrative: string, audience: Audience) =>
    clear({ collection: 'observations', record: observation('mia', narrative) }, audience, KNOWN).record
      .narrative;
  expect(told('What a race! She needed her puffer after it.', SOCIAL)).toBe('What a race!');
  expect(told('Isla came too. She is allergic to egg.', MIAS)).toBe('Isla came too.');
  expect(told('Isla coughed. Mia fetched her puffer.', MIAS)).toBe('Isla coughed.');
  expect(told('She needed her puffer.', MIAS)).toBe('She needed her puffer.');

  const record = { ...blankPlan(), childIds: ['mia', 'isla'], experiences: ['Use nut-free dough.'] };
  expect(clear({ collection: 'plans', record }, WALL, KNOWN)).toMatchObject({
    record: { experiences: record.experiences },
    questions: [],
  });
});

it.each<[Filed, Audience]>([
  [{ collection: 'observations', record: observation('arjun', 'secret', { photoIds: ['nobody'] }) }, SOCIAL],
  [{ collection: 'observations', record: observation('isla', 'secret') }, MIAS],
  [
    { collection: 'creations', record: creation('story-classic', { title: 'secret', childIds: ['noah'] }) },
    WALL,
  ],
  [{ collection: 'evaluations', record: { ...blankEvaluation('mia'), analysis: 'secret' } }, WALL],
  [{ collection: 'reflections', record: { ...blankReflection(), text: 'secret' } }, MIAS],
])('withholds a whole record that is not for the audience (%#)', (filed, audience) => {
  const cleared = clear(filed, audience, KNOWN);
  expect([cleared.withheld, cleared.children, cleared.photos]).toEqual([true, [], {}]);
  expect(JSON.stringify(cleared)).not.toContain('secret');
  expect(cleared.leftOut).not.toEqual([]);
});

describe('a plan', () => {
  const plan = (changes: Partial<Plan>): Filed<'plans'> => ({
    collection: 'plans',
    record: { ...blankPlan(), title: 'Pouring with Isla', rationale: 'Why', followUp: 'Next', ...changes },
  });

  it('keeps its rationale and follow-up for the one family it is about', () => {
    const kept = { rationale: 'Why', followUp: 'Next' };
    const gone = { rationale: '', followUp: '' };
    const reasons: Plan['reasons'] = [{ kind: 'goal', sourceId: 'sharing', childId: 'mia' }];
    expect(clear(plan({ childIds: ['isla', 'jack'] }), MURRAYS, KNOWN).record).toMatchObject(kept);
    expect(clear(plan({ childIds: ['isla', 'mia'] }), MURRAYS, KNOWN).record).toMatchObject(gone);
    expect(clear(plan({ childIds: ['isla'], reasons }), MURRAYS, KNOWN).record).toMatchObject({
      ...gone,
      reasons: [],
    });
  });

  it('does not tell the wall whose need it meets', () => {
    const { record, children } = clear(plan({ kind: 'need', childIds: ['isla'] }), WALL, KNOWN);
    expect([record.title, record.childIds, children]).toEqual(['Pouring with a friend', [], []]);
  });
});

it('gives the wall a child’s interests, and no health, goals or birth date', () => {
  const focus = { id: 'f', since: '2027-01-04', source: 'observed' } as const;
  const record = {
    ...ISLA,
    needs: 'EpiPen',
    goals: [{ ...focus, label: 'Pour' }],
    interests: [{ ...focus, label: 'Ducks' }],
  };
  const shown = JSON.stringify(clear({ collection: 'children', record }, WALL, KNOWN));
  expect(shown).toContain('Ducks');
  expect(shown).not.toMatch(/EpiPen|Pour|Murray|08-14/);
});

it('puts birthdays on the wall without the year, and never on social media', () => {
  const filed = {
    collection: 'creations',
    record: creation('display-birthdays', { childIds: ['mia'] }),
  } as const;
  const mia = { id: 'mia', name: 'Mia', firstName: 'Mia' };
  expect(clear(filed, WALL, KNOWN).children).toEqual([{ ...mia, birthday: '08-14' }]);
  expect(clear(filed, SOCIAL, KNOWN).children).toEqual([mia]);
});
