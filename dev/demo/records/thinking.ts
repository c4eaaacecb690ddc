import { observationId } from './cycle';
import { childId, dayOf, demoId, focusId, type When } from './ids';
import { OBSERVATIONS, type ObservationKey } from './observations';
import type { Day } from '../../../mobile/src/domain/dates';
import type { Evaluation } from '../../../mobile/src/domain/records/evaluation';
import type { Reflection } from '../../../mobile/src/domain/records/reflection';
import type { Week } from '../../../mobile/src/domain/records/week';
import type { ChildKey } from '../pictureList';

type Review = Pick<Evaluation, 'analysis' | 'nextSteps' | 'tagIds'> & {
  of: [ObservationKey, ...ObservationKey[]];
};

const EVALUATIONS: Review[] = [
  {
    of: ['tower', 'bridge', 'reading'],
    analysis:
      'Mia now treats a collapse as information. She stops, looks and changes one thing, and she carried what she learned about towers into bridges without a prompt. She is starting to lead younger children by asking instead of telling.',
    nextSteps:
      'Invite her to draw a plan before she builds. Keep talking about what will be the same at school.',
    tagIds: ['eylf-4.1', 'eylf-4.2', 'eylf-1.4'],
  },
  {
    of: ['spill', 'cake', 'pouring'],
    analysis:
      'In three weeks Isla has gone from emptying the jug to stopping near the top of the cup. She talks herself through it, and she is proudest when the drink is for someone else.',
    nextSteps: 'Let her pour at every meal, then try serving fruit with the small tongs.',
    tagIds: ['eylf-1.2', 'eylf-3.2'],
  },
  {
    of: ['snail', 'trail'],
    analysis:
      'Living things bring out Arjun’s patience. He asks real questions, waits for the answer and protects what he finds. Turn taking is easiest for him when he knows what comes next.',
    nextSteps: 'Look for other minibeasts together, with one tool to share between two.',
    tagIds: ['eylf-2.4', 'eylf-4.2'],
  },
  {
    of: ['goal', 'coach'],
    analysis:
      'Jack sets himself hard goals and practises without being asked. He recovers from losing more quickly when he has a role, and he has a good eye for what is fair for younger players.',
    nextSteps: 'Ask him to write the house rules for a new ball game with Ruby and Max.',
    tagIds: ['mtop-3.1', 'mtop-2.3'],
  },
];

const REFLECTIONS: (Pick<Reflection, 'title' | 'text' | 'tagIds'> & { when: When })[] = [
  {
    when: [3, 2],
    title: 'Whose spill is it?',
    tagIds: ['nqs-1.2.3', 'nqs-1.3.2'],
    text: 'I nearly took the jug from Isla today because I did not want another thing to mop. She was not being careless: the jug is too heavy for her to stop. How often do I call something too hard for a child when it is my equipment that is wrong? I will look for a smaller jug on Saturday.',
  },
  {
    when: [2, 4],
    title: 'The half hour after school',
    tagIds: ['nqs-1.1.3', 'nqs-2.1.1'],
    text: 'The big children arrive loud and hungry just as the little ones are waking. I have been asking them to be quiet, after they have been quiet all day. Today we had afternoon tea outside first, and everyone was kinder. I will ask them how they would like that time to go.',
  },
  {
    when: [1, 5],
    title: 'Noticing Max',
    tagIds: ['nqs-1.3.1', 'nqs-5.1.1'],
    text: 'I have written far less about Max than about anyone else. He is easy company and Ruby speaks for him, so he slips past me. On Tuesday I will sit with him for ten minutes while she is busy, and just listen.',
  },
];

type Program = Pick<Week, 'focus' | 'reflection'> & { suggestions: [ChildKey, key: string, text: string][] };

/** This week first, then each week before. */
const WEEKS: Program[] = [
  {
    focus: 'What is hiding underneath?',
    reflection: '',
    suggestions: [
      ['arjun', 'roti', 'Arjun’s grandmother is visiting and would love to cook roti with the children.'],
    ],
  },
  {
    focus: 'Doing it ourselves',
    reflection:
      'Handing over real jobs worked at every age, from Isla’s jug to Jack’s whistle. Friday was too hot for the garden, so the herbs are still waiting.',
    suggestions: [['mia', 'lunchbox', 'Could Mia practise opening her new lunchbox before school starts?']],
  },
  {
    focus: 'Small creatures and strong bridges',
    reflection:
      'The best moments came when I said least. The snail drew in every age group, and the school children want to be part of the morning projects.',
    suggestions: [['noah', 'lullaby', 'Linh has recorded the Vietnamese lullaby they sing at home.']],
  },
  {
    focus: 'Up, up and over',
    reflection:
      'A week of watching more than planning. Towers, snails and pouring are the threads to follow.',
    suggestions: [],
  },
];

export function demoEvaluations(today: Day): Evaluation[] {
  return EVALUATIONS.map(({ of, ...words }) => {
    const { child } = OBSERVATIONS[of[0]];
    return {
      ...words,
      id: demoId(`review-${child}`, [1, 5], today),
      childId: childId(child),
      periodStart: dayOf([3, 1], today),
      periodEnd: dayOf([1, 5], today),
      observationIds: of.map((key) => observationId(key, today)),
    };
  });
}

export function demoReflections(today: Day): Reflection[] {
  return REFLECTIONS.map(({ when, ...words }, index) => ({
    ...words,
    id: demoId(`reflection-${index}`, when, today),
    date: dayOf(when, today),
  }));
}

export function demoWeeks(today: Day): Week[] {
  return WEEKS.map(({ suggestions, ...words }, weeksAgo) => ({
    ...words,
    id: dayOf([weeksAgo, 1], today),
    suggestions: suggestions.map(([child, key, text]) => ({
      id: focusId(child, key),
      childId: childId(child),
      text,
    })),
  }));
}
