import { observationId } from './cycle';
import { childId, dayOf, demoId, type When } from './ids';
import { OBSERVATIONS, type ObservationKey } from './observations';
import { photoId } from './photos';
import type { Day } from '../../../mobile/src/domain/dates';
import type { Block, Creation } from '../../../mobile/src/domain/records/creation';
import type { ChildKey, PictureName } from '../pictureList';

type Part = [role: Block['role'], text?: string, child?: ChildKey] | Partial<Record<PictureName, string>>;

type Piece = Pick<Creation, 'kind' | 'templateId' | 'themeId' | 'title'> &
  Partial<Pick<Creation, 'status' | 'tagIds'>> & {
    when: When;
    about?: ChildKey[];
    from?: ObservationKey;
    /** Words, or pictures with their captions. */
    parts?: Part[];
    awardLine?: string;
  };

const PIECES: Piece[] = [
  {
    kind: 'story',
    templateId: 'story-classic',
    themeId: 'gumLeaf',
    title: 'The fourth tower',
    when: [3, 2],
    about: ['mia'],
    from: 'tower',
    parts: [
      { tower: 'Taller than Mia, with the roof on' },
      ['text', OBSERVATIONS.tower.narrative],
      [
        'learning',
        'Mia stayed with a hard problem. She looked at what went wrong, formed an idea about balance and tested it, just as an engineer would.',
      ],
      ['next', 'We will build with big boxes, then see whether her idea works for bridges too.'],
      ['outcomes'],
      ['family'],
    ],
  },
  {
    kind: 'display',
    templateId: 'display-project',
    themeId: 'wattle',
    title: 'Our snail project',
    when: [2, 5],
    about: ['arjun', 'isla'],
    from: 'snail',
    parts: [
      ['text', 'How does a snail get around with no legs?'],
      { snail: 'Our visitor', magnifier: 'A closer look', garden: 'Where it lives' },
      ['voice', 'His eyes are on sticks!', 'arjun'],
      [
        'learning',
        'We waited, watched, made a guess and tested it. We learned to be gentle with something much smaller than us.',
      ],
      ['next', 'Finding out where snails sleep.'],
    ],
  },
  {
    kind: 'story',
    templateId: 'story-group',
    themeId: 'coast',
    title: 'A bridge for Teddy',
    when: [2, 3],
    about: ['mia', 'arjun'],
    from: 'bridge',
    parts: [
      { bridge: 'Safe and dry at last' },
      [
        'text',
        'A river appeared in the lounge room on Tuesday, and Teddy needed to get across. Mia and Arjun tried one bridge after another until they had one that stayed level.',
      ],
      ['child', 'Mia counted the blocks at each end and discovered why the bridge sloped.', 'mia'],
      ['child', 'Arjun found just the right block and waited for his moment to add it.', 'arjun'],
      ['outcomes'],
    ],
  },
  {
    kind: 'certificate',
    templateId: 'certificate-achievement',
    themeId: 'bright',
    title: 'I did it myself',
    when: [1, 1],
    about: ['isla'],
    awardLine: 'For pouring a drink for everyone at our tea party',
  },
  {
    kind: 'experience',
    templateId: 'experience-did-and-learned',
    themeId: 'gumLeaf',
    title: 'The mud kitchen bakery',
    when: [1, 2],
    about: ['isla', 'mia'],
    from: 'cake',
    parts: [
      { mudKitchen: 'One birthday cake, with a daisy on top' },
      ['text', 'We fetched water, stirred it into the dirt and baked a cake in the sun. Then we sang to it.'],
      [
        'learning',
        'We found out how much water turns dirt into mud, and how to share the jobs in a busy kitchen.',
      ],
      ['outcomes'],
    ],
  },
  {
    kind: 'poster',
    templateId: 'poster-routine',
    themeId: 'coast',
    title: 'Our day',
    when: [3, 1],
    parts: [
      [
        'list',
        '7:30 Hellos and quiet play\n9:30 Morning tea\n10:00 Out in the garden\n11:45 Lunch\n12:30 Books and rest\n2:50 Walk to school\n3:30 Afternoon tea\n5:00 Tidy up and goodbyes',
      ],
    ],
  },
  {
    kind: 'story',
    templateId: 'story-letter',
    themeId: 'wattle',
    title: 'You read to a friend',
    when: [1, 5],
    about: ['mia'],
    from: 'reading',
    status: 'draft',
    parts: [
      [
        'text',
        'When you first came here you were smaller than Isla, and you sat on my knee for every book. Today you were the one holding it. You remembered the whole story, and you even stopped to ask her what might happen next.',
      ],
      { story: 'The snail book, again' },
    ],
  },
];

function blockOf(part: Part, index: number, today: Day): Block {
  const id = `block-${index}`;
  if (Array.isArray(part)) {
    const [role, text = '', child] = part;
    return { id, role, text, childId: child && childId(child), photos: [] };
  }
  return {
    id,
    role: 'photos',
    text: '',
    photos: Object.entries(part).map(([name, caption]) => ({
      photoId: photoId(name as PictureName, today),
      caption,
      crop: { x: 0.5, y: 0.55, zoom: 1 },
      rotation: 0,
    })),
  };
}

export function demoCreations(today: Day): Creation[] {
  return PIECES.map(({ when, about = [], from, parts = [], awardLine, ...design }) => ({
    id: demoId(design.templateId, when, today),
    date: dayOf(when, today),
    paper: 'A4',
    status: 'final',
    childIds: about.map(childId),
    tagIds: from ? OBSERVATIONS[from].tagIds : [],
    sources: from ? [{ collection: 'observations', id: observationId(from, today) }] : [],
    blocks: parts.map((part, index) => blockOf(part, index, today)),
    recipients: awardLine ? about.map((key) => ({ childId: childId(key), awardLine })) : [],
    ...design,
  }));
}
