import { block, photoBlock, type CreationDraft } from './fixtures';

export const SAMPLE_STORIES = {
  'story-classic': {
    title: 'The tower that would not fall',
    childIds: ['mia'],
    tagIds: ['eylf-4.1', 'eylf-4.2'],
    blocks: [
      photoBlock({ tower: 'Taller than the table at last', blocks: 'Sorting the big blocks first' }),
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
      photoBlock({ pouring: 'Slowly, slowly', puddles: 'The spills were fun too' }),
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
      photoBlock({ snail: '' }),
      block(
        'text',
        'Arjun lay on his tummy for ten whole minutes, whispering so that the snail would feel safe enough to come out. It did.',
      ),
    ],
  },
  'story-sequence': {
    title: 'From seed to snack',
    childIds: ['mia', 'arjun'],
    blocks: [
      block('text', 'It began with a question at lunch: where do snow peas come from?'),
      photoBlock({
        garden: 'We tucked each seed into the soil.',
        pouring: 'Every morning, one jug each.',
        snail: 'Somebody else liked the leaves!',
        cooking: 'Crunch! Our own snow peas.',
      }),
      block('learning', 'Mia and Arjun cared for a living thing for nine weeks and noticed every change.'),
    ],
  },
  'story-group': {
    title: 'The great sandpit river',
    themeId: 'bright',
    childIds: ['mia', 'arjun', 'isla', 'noah'],
    tagIds: ['eylf-4.2', 'eylf-3.2'],
    blocks: [
      photoBlock({ sandpit: '', pouring: '', puddles: '' }),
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
      photoBlock({ painting: '' }),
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
    title: 'Puddle scientists',
    themeId: 'coast',
    childIds: ['mia', 'arjun', 'isla'],
    tagIds: ['eylf-4.2'],
    blocks: [
      photoBlock({ puddles: '', pouring: '', leaves: '' }),
      block(
        'text',
        'We pulled on our gumboots and drew a chalk line around the biggest puddle. After lunch we went back to check, and it had shrunk!',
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
    title: 'Banana oat bites',
    themeId: 'wattle',
    blocks: [
      block('text', 'No egg, no added sugar, and the children can do all the mashing.'),
      photoBlock({ cooking: '' }),
      block('list', '2 ripe bananas\n1 cup of rolled oats\n1 grated apple\nA pinch of cinnamon'),
      block(
        'steps',
        'Mash the bananas with a fork.\nStir in everything else.\nRoll into balls and squash them on to a tray.\nA grown-up bakes them at 180 °C for 15 minutes.',
      ),
    ],
  },
} satisfies Record<string, CreationDraft>;
