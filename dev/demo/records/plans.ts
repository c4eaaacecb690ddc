import type { When } from './ids';
import type { ObservationKey } from './observations';
import type { ChildKey } from '../pictureList';

export type Intention = {
  /** The library experience that the plan is written out from. */
  experience: string;
  when: When;
  for: ChildKey[];
  observation?: ObservationKey;
  /** The key of an interest or goal of the first child. */
  interest?: string;
  goal?: string;
  suggestion?: string;
  /** A plan is evaluated if it has a follow-up, and otherwise done once its day has passed. */
  followUp?: string;
  notes?: Partial<Record<ChildKey, string>>;
  missed?: true;
  spontaneous?: true;
};

export const PLANS: Intention[] = [
  {
    experience: 'towers-taller-than-us',
    when: [3, 4],
    for: ['mia', 'arjun', 'isla'],
    observation: 'tower',
    followUp:
      'The light boxes made the crashes funny instead of sad. Mia used her wide-base idea straight away. Next, something that has to span a gap.',
    notes: { mia: 'Measured the tower against herself, then against me.', isla: 'Chief knocker-down.' },
  },
  {
    experience: 'people-we-love',
    when: [2, 1],
    for: ['noah'],
    goal: 'settling',
    followUp:
      'The photo settles him faster than any toy. I will keep it by the front door and ask Linh for one of his grandmother.',
  },
  {
    experience: 'bridge-for-teddy',
    when: [2, 2],
    for: ['mia', 'arjun'],
    observation: 'tower',
    interest: 'towers',
    followUp:
      'Forty minutes of real teamwork. Counting came up by itself when the ends did not match. Leave the planks out with the blocks.',
    notes: {
      mia: 'Worked out that both ends must be the same height.',
      arjun: 'Passed blocks and waited to be asked.',
    },
  },
  {
    experience: 'snail-trails',
    when: [2, 3],
    for: ['arjun', 'isla'],
    observation: 'snail',
    interest: 'snails',
    followUp:
      'Arjun made a prediction and tested it. One magnifying glass between two gave him a reason to take turns. He now wants to know where snails sleep.',
    notes: { arjun: 'Carried the snail back to the exact leaf it came from.' },
  },
  {
    experience: 'twenty-minute-bird-count',
    when: [2, 4],
    for: ['ruby', 'max', 'jack'],
    observation: 'birds',
    followUp:
      'Eleven birds of four kinds. Ruby ran it and gave the boys a fence each. We will count again once the water dish has been out for a few weeks.',
  },
  {
    experience: 'mud-kitchen',
    when: [2, 5],
    for: ['isla', 'mia'],
    interest: 'water',
    followUp:
      'Carrying the water mattered more to Isla than the mud. Smaller containers gave her much better control.',
  },
  {
    experience: 'garden-tea-party',
    when: [1, 1],
    for: ['isla', 'mia'],
    observation: 'spill',
    goal: 'pouring',
    followUp:
      'The small jug made the difference: three cups and hardly a drop spilt. It goes on the lunch table from now on.',
    notes: { isla: 'Told herself when to stop.', mia: 'Took everyone’s orders.' },
  },
  {
    experience: 'coach-for-a-day',
    when: [1, 2],
    for: ['jack', 'max', 'ruby'],
    observation: 'goal',
    interest: 'football',
    followUp:
      'Being responsible for the others took the sting out of losing. Max has asked to be the next coach.',
  },
  { experience: 'songs-from-home', when: [1, 3], for: ['noah', 'arjun', 'isla'], suggestion: 'lullaby' },
  { experience: 'comic-book-studio', when: [1, 4], for: ['ruby', 'max'], interest: 'comics' },
  {
    experience: 'biggest-slowest-bubble',
    when: [1, 4],
    for: ['mia', 'arjun', 'isla'],
    spontaneous: true,
    followUp:
      'A scratchy morning turned calm. Mia noticed that slow breaths work best, so “bubble breath” is now our name for calming down.',
  },
  { experience: 'herb-pots', when: [1, 5], for: ['isla', 'mia'], interest: 'water', missed: true },
  { experience: 'saucepan-band', when: [0, 1], for: ['noah', 'isla', 'mia'], observation: 'drum' },
  {
    experience: 'fossil-dig',
    when: [0, 2],
    for: ['max', 'jack'],
    observation: 'dinosaur',
    interest: 'dinosaurs',
  },
  { experience: 'teddies-classroom', when: [0, 2], for: ['mia'], goal: 'school', missed: true },
  {
    experience: 'who-lives-under-here',
    when: [0, 3],
    for: ['arjun', 'isla'],
    observation: 'trail',
    interest: 'snails',
  },
  { experience: 'one-tower-many-hands', when: [0, 4], for: ['arjun', 'mia'], goal: 'turns' },
  {
    experience: 'lunchbox-picnic',
    when: [0, 5],
    for: ['mia', 'isla'],
    suggestion: 'lunchbox',
    goal: 'school',
  },
  {
    experience: 'squish-paintings',
    when: [0, 5],
    for: ['isla'],
    observation: 'rainbow',
    interest: 'painting',
  },
];
