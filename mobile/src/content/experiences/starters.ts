import type { KindedFocus } from '../../domain/ideas/focuses';
import { inSentence } from '../../domain/ideas/sentences';

export type Starter = { title: string; steps: string[] };

function interestStarters(interest: string): Starter[] {
  return [
    {
      title: `A closer look at ${interest}`,
      steps: [
        'Go and see the real thing, or gather pictures and objects, and take your time.',
        'Ask “What do you notice?” and write down the children’s exact words.',
        'Let them choose what to photograph.',
      ],
    },
    {
      title: `Making something about ${interest}`,
      steps: [
        'Set out boxes, paper and paint beside a picture or the real thing.',
        'Ask “Which part matters most?” and let them decide what to make.',
        'Leave the work out so that they can come back to it.',
      ],
    },
    {
      title: `Playing at ${interest}`,
      steps: [
        'Ask the children to show you how it moves, sounds or goes, and copy them.',
        'Add a few props that they ask for, and take the part they give you.',
      ],
    },
    {
      title: `Finding out about ${interest}`,
      steps: [
        'List what the children already know and what they wonder.',
        'Choose one question, and look in a library book or ask a family who might know.',
        'Tell the others what you found.',
      ],
    },
  ];
}

/** Titles and steps can go on the wall, so these never say what the goal is. */
const GOAL_STARTERS: Starter[] = [
  {
    title: 'A little every day',
    steps: [
      'Choose one unhurried moment that comes round each day, and offer the smallest next step then.',
      'Wait before helping, and say what you saw them try.',
    ],
  },
  {
    title: 'Showing Teddy how',
    steps: [
      'Let a toy have a go first, and get it a bit wrong.',
      'Ask “What could Teddy try?” and let the children be the teachers.',
    ],
  },
  {
    title: 'Side by side',
    steps: [
      'Bring it into play that they already love, with you or an older child doing it alongside.',
      'Stop while it is still fun, and note what helped.',
    ],
  },
];

/** Open-ended beginnings for something that the library has nothing on. */
export function startersFor({ kind, label }: Pick<KindedFocus, 'kind' | 'label'>): Starter[] {
  return kind === 'goal' ? GOAL_STARTERS : interestStarters(inSentence(label));
}
