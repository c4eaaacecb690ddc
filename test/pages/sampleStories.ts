import { block, photoBlock, type CreationDraft } from './fixtures';

/** What she most often has. */
export const TWO_SENTENCES =
  'Mia built a tower taller than the table. When it fell she laughed and started again with the big blocks at the bottom.';

export const SAMPLE_STORIES = {
  'story-classic': {
    title: 'The tower that would not fall',
    childIds: ['mia'],
    tagIds: ['eylf-4.1', 'eylf-4.2'],
    blocks: [
      photoBlock({ tower: 'Taller than the table at last', bridge: 'Then a bridge for Teddy, with Arjun' }),
      block(
        'text',
        'Mia set out to build a tower taller than the kitchen table. It fell twice. The third time she sat back, looked at it for a while, and swapped the small blocks at the bottom for the widest ones she could find. She tested each new level with one finger before letting go.',
      ),
      block('voice', 'The big ones go on the bottom so it doesn’t get the wobbles.'),
      block(
        'learning',
        'Mia treated each fall as a clue. She formed an idea about balance, tested it and explained it in her own words.',
      ),
      block(
        'next',
        'We will add planks and a tape measure to the block corner, and look at photos of real towers together.',
      ),
      block('outcomes'),
      block('family'),
    ],
  },
  'story-letter': {
    title: 'You poured it all by yourself',
    themeId: 'coast',
    childIds: ['isla'],
    tagIds: ['eylf-1.2'],
    blocks: [
      block(
        'text',
        'This morning you carried the little jug to the water table with both hands. You tipped it slowly, watched the water climb, and stopped just before the top. Then you looked up at me with the biggest smile and filled a cup for everyone.',
      ),
      photoBlock({ pouring: 'Slowly, slowly', mudKitchen: 'Tea for Mia, too' }),
      block(
        'learning',
        'You are learning to steady your hands and to judge when enough is enough. Best of all, you kept going after every spill.',
      ),
      block('next', 'Tomorrow the milk jug at morning tea is yours.'),
    ],
  },
  'story-moment': {
    title: 'Hello, little snail',
    themeId: 'wattle',
    childIds: ['arjun'],
    blocks: [
      photoBlock({ magnifier: '' }),
      block(
        'text',
        'Arjun sat perfectly still for ten whole minutes, whispering so that the snail would feel safe enough to come out. It did.',
      ),
    ],
  },
  'story-sequence': {
    title: 'Who ate our sunflowers?',
    childIds: ['mia', 'arjun'],
    blocks: [
      block('text', 'It began with a hole in a leaf, and two detectives.'),
      photoBlock({
        garden: 'A silver trail led into the garden bed.',
        digger: 'Nobody was hiding in the sandpit.',
        story: 'Our book said to try somewhere damp.',
        snail: 'Found you!',
      }),
      block('learning', 'Mia and Arjun followed clues, ruled out a guess and used a book to find out more.'),
    ],
  },
  'story-group': {
    title: 'The great sandpit river',
    themeId: 'bright',
    childIds: ['mia', 'arjun', 'isla', 'noah'],
    tagIds: ['eylf-4.2', 'eylf-3.2'],
    blocks: [
      photoBlock({ pouring: '', digger: '', bridge: '' }),
      block(
        'text',
        'Last night’s rain left a puddle in the sandpit, and by morning tea it had become a river with a dam, a bridge and a ferry. Everyone found a job to do.',
      ),
      block('child', 'Built the bridge, then tested it with the heaviest truck.', 'mia'),
      block('child', 'Floated a gum leaf ferry and counted its passengers.', 'arjun'),
      block('child', 'Kept the river flowing, one careful jug at a time.', 'isla'),
      block('child', 'Patted the wet sand and squealed at every splash.', 'noah'),
      block('outcomes'),
    ],
  },
  'story-in-my-words': {
    title: 'I ran a footy clinic',
    themeId: 'coast',
    childIds: ['jack'],
    tagIds: ['mtop-1.4'],
    blocks: [
      photoBlock({ football: 'The goals are exactly six steps wide.' }),
      block('voice', 'I showed the little kids how to kick. You have to point your toe.'),
      block('voice', 'Max kept missing, so I moved the goals closer. Then he got three!'),
      block(
        'learning',
        'Jack noticed when the game was too hard for someone, and changed the game instead of leaving them out.',
      ),
      block('next', 'A real match on Friday, with a scoreboard and oranges at half time.'),
    ],
  },
  'experience-card': {
    title: 'Painting with nature’s brushes',
    themeId: 'plain',
    tagIds: ['eylf-4.1', 'eylf-3.2'],
    blocks: [
      photoBlock({ painting: '', garden: '' }),
      block('text', 'Every leaf and twig makes a different mark, so there is no wrong way to paint.'),
      block('list', 'Fallen leaves and grasses\nWooden pegs\nWashable paint\nBig sheets of paper'),
      block(
        'steps',
        'Go on a hunt for things that have already fallen.\nClip each find into a peg to make a handle.\nDip, dab, sweep and swirl.\nCompare the marks. Which is the scratchiest?',
      ),
      block('outcomes'),
    ],
  },
  'experience-did-and-learned': {
    title: 'Mud kitchen scientists',
    themeId: 'coast',
    childIds: ['mia', 'arjun', 'isla'],
    tagIds: ['eylf-4.2'],
    blocks: [
      photoBlock({ mudKitchen: '', pouring: '', digger: '' }),
      block(
        'text',
        'We mixed sloppy mud pies and left them in the sun. After lunch we went back to check, and they had gone hard!',
      ),
      block('voice', 'The sun drank it.', 'arjun'),
      block(
        'learning',
        'Water can go into the air. We made a guess, waited, and checked it, which is just what scientists do.',
      ),
      block('outcomes'),
    ],
  },
  'experience-recipe': {
    title: 'Giant bubbles',
    themeId: 'wattle',
    blocks: [
      block('text', 'Mia’s biggest one floated right over the fence. Can you beat it?'),
      photoBlock({ bubbles: '' }),
      block('list', '3 cups of water\n½ cup of dish soap\n1 spoon of sugar\nA pipe cleaner'),
      block(
        'steps',
        'Stir the sugar and soap slowly into the water.\nLet it rest while you have lunch.\nBend the pipe cleaner into a loop.\nGo outside with a grown-up. Dip, lift and blow.',
      ),
    ],
  },
} satisfies Record<string, CreationDraft>;
