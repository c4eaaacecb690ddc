import { block, CHILDREN, photoBlock, type CreationDraft } from './fixtures';
import { SAMPLE_STORIES } from './sampleStories';
import type { TemplateId } from '../../mobile/src/pages/creations/catalogue';

const childIds = CHILDREN.map((child) => child.id);

export const RECIPIENTS = Object.entries({
  mia: 'For building it again, taller, every time it fell',
  arjun: 'For gentle care of the smallest creatures in our garden',
  isla: 'For pouring a drink for every friend at the table',
  noah: 'For greeting each morning with a whole-body smile',
  jack: 'For making sure that everybody gets a turn',
  ruby: 'For stories that keep us all on the edge of the couch',
  max: 'For asking the questions that nobody else thought of',
}).map(([childId, awardLine]) => ({ childId, awardLine }));

export const SAMPLES: Record<TemplateId, CreationDraft> = {
  ...SAMPLE_STORIES,
  'poster-notice': {
    title: 'Family picnic in the park',
    themeId: 'bright',
    blocks: [
      block('heading', 'Friday 19 March, 4 pm'),
      block('text', 'Meet us under the big fig tree. Brothers, sisters and grandparents are all welcome.'),
      block('list', 'A rug\nHats\nA plate to share'),
    ],
  },
  'poster-welcome': { childIds, blocks: [block('text', 'Come on in. We are so glad you are here.')] },
  'poster-routine': {
    themeId: 'coast',
    blocks: [
      block(
        'list',
        '7:30 Hellos and free play\n9:30 Morning tea\n10:00 Outside adventures\n11:45 Lunch together\n12:30 Stories and rest\n2:45 School pick-up\n3:30 Afternoon tea\n5:00 Pack away and home time',
      ),
    ],
  },
  'poster-steps': {
    title: 'How to plant a seed',
    themeId: 'wattle',
    blocks: [
      block('steps', 'Dig it in\nGive it a drink\nCheck for snails\nWatch it grow'),
      photoBlock({ digger: '', pouring: '', snail: '', garden: '' }),
    ],
  },
  'poster-agreements': {
    themeId: 'wattle',
    childIds,
    blocks: [
      block(
        'list',
        'We use kind words and gentle hands\nWe listen when someone says stop\nWe keep little things away from babies\nWe look after living things\nEveryone can play',
      ),
    ],
  },
  'display-collage': {
    themeId: 'bright',
    blocks: [
      photoBlock({
        tower: 'So tall!',
        snail: 'A garden visitor',
        painting: 'Rainbows',
        mudKitchen: 'Mud pies',
      }),
      photoBlock({ digger: 'Digging the river', football: 'Goal!', story: 'One more story' }),
      block('text', 'Five days of mud, paint and big ideas.'),
    ],
  },
  'display-project': {
    title: 'Where do snails go in the daytime?',
    paper: 'A3',
    childIds: ['arjun', 'mia', 'isla'],
    blocks: [
      block(
        'text',
        'Arjun found silver trails on the path, but no snails. We spent three weeks finding out why.',
      ),
      photoBlock({ snail: 'Found one!', garden: 'Following the trail', story: 'Looking it up' }),
      block('voice', 'They hide so they don’t get crispy.', 'arjun'),
      block(
        'learning',
        'The children followed clues, compared damp and dry places, and used books to check their ideas.',
      ),
      block('next', 'A shady snail hotel beside the tap.'),
    ],
  },
  'display-artwork-labels': {
    title: 'What the wind looks like',
    childIds: childIds.filter((id) => id !== 'noah'),
    blocks: [
      block('heading', 'Watercolour and crayon'),
      block('child', 'It goes round and round and knocks my tower over.', 'mia'),
      block('child', 'The snail is holding on.', 'arjun'),
      block('child', 'Whoosh! Blue!', 'isla'),
      block('child', 'That’s the ball curving into the goal.', 'jack'),
      block('child', 'You can’t see wind, so I painted what it moves.', 'ruby'),
      block('child', 'This is where the wind starts.', 'max'),
    ],
  },
  'display-name-labels': { title: 'Bag hooks', themeId: 'wattle', childIds },
  'display-birthdays': { themeId: 'bright', childIds },
  'display-banner': { title: 'Our art', themeId: 'coast' },
  'certificate-achievement': { recipients: RECIPIENTS.slice(0, 1) },
  'certificate-end-of-year': { themeId: 'wattle', date: '2027-12-17', recipients: RECIPIENTS.slice(1, 2) },
  'certificate-off-to-school': {
    themeId: 'bright',
    date: '2027-12-17',
    recipients: [
      { childId: 'mia', awardLine: 'You are curious, kind and ready. We will miss you and your towers.' },
    ],
  },
  'certificate-thank-you': {
    themeId: 'coast',
    recipients: [{ childId: 'ruby', awardLine: 'For reading to the little ones every Thursday afternoon' }],
  },
};

const NARRATIVE = Object.values(SAMPLE_STORIES)
  .flatMap(({ blocks }) => blocks.filter(({ role }) => role === 'text').map(({ text }) => text))
  .join(' ');

/** The most that an observation can hold: 5,000 characters and ten photos. */
export const LONG_STORY = {
  title: 'A very big week',
  childIds: ['mia'],
  blocks: [
    photoBlock({
      tower: 'So tall!',
      snail: 'A garden visitor',
      painting: 'Rainbows',
      mudKitchen: 'Mud pies',
      garden: 'Our sunflowers',
    }),
    block('text', `${NARRATIVE}\n`.repeat(5).slice(0, 5000)),
    photoBlock({
      digger: 'Digging the river',
      football: 'Goal!',
      story: 'One more story',
      pouring: 'Right to the top',
      birds: 'A wren!',
    }),
  ],
} satisfies CreationDraft;
