import type { Block, Creation, CreationKind } from '../../domain/records/creation';
import type { Orientation } from '../page';

type Role = Block['role'];

type Entry = {
  name: string;
  description: string;
  /** Printed until she gives the creation a title. */
  title: string;
  orientation?: Orientation;
  /** Where its content comes from, besides the blocks. */
  fills?: 'children' | 'recipients';
  /** How many empty photo frames show its design, when one does not. */
  frames?: number;
  /** Its design depends on the photos having captions. */
  captioned?: boolean;
  starters: [Role, string?][];
};

const HINTS: Record<Role, string> = {
  heading: 'A few words',
  text: 'What did you see and hear?',
  photos: 'Add up to six photos',
  voice: 'What did they say?',
  learning: 'What learning did you notice?',
  outcomes: 'The outcomes you tag, in plain words',
  next: 'What could come next?',
  family: 'Type the family’s comment, or leave lines to write on',
  list: 'One item on each line',
  steps: 'One step on each line',
  child: 'What was this child’s part?',
  private: 'Only you see this',
};

const ENTRIES = {
  'story-classic': {
    name: 'Classic story',
    description: 'What happened, the learning in it and what comes next.',
    title: 'A story to share',
    starters: [['photos'], ['text'], ['learning'], ['next'], ['outcomes'], ['family']],
  },
  'story-letter': {
    name: 'Letter to the child',
    description: 'A handwritten letter with a stamp and snapshots.',
    title: 'A letter for you',
    starters: [
      ['text', 'Today I watched you…'],
      ['photos'],
      ['learning', 'You are learning to…'],
      ['next', 'Next time, we could…'],
    ],
  },
  'story-moment': {
    name: 'One-photo moment',
    description: 'One big photo and a few words.',
    title: 'A moment to keep',
    starters: [
      ['photos', 'Add the one photo that says it all'],
      ['text', 'A sentence or two about the moment'],
    ],
  },
  'story-sequence': {
    name: 'Photo sequence',
    description: 'Numbered photos on a film strip, or along a path with captions.',
    title: 'Step by step',
    frames: 4,
    captioned: true,
    starters: [
      ['text', 'How did it begin?'],
      ['photos', 'Add photos in order, each with a caption'],
      ['learning'],
    ],
  },
  'story-group': {
    name: 'Group story',
    description: 'One shared story, with a paragraph for each child.',
    title: 'Learning together',
    frames: 2,
    starters: [['photos'], ['text'], ['child'], ['outcomes']],
  },
  'story-in-my-words': {
    name: 'In my words',
    description: 'A magazine page where a school-age child does the talking.',
    title: 'My story',
    starters: [
      ['photos'],
      ['voice', 'What did you do?'],
      ['voice', 'What was the tricky part?'],
      ['next', 'What do they want to try next?'],
    ],
  },
  'experience-card': {
    name: 'Experience card',
    description: 'A clipboard with what you need and what to do.',
    title: 'Something to try',
    starters: [
      ['photos'],
      ['text', 'What is it, and why offer it?'],
      ['list', 'What you need, one item on each line'],
      ['steps'],
      ['outcomes'],
    ],
  },
  'experience-did-and-learned': {
    name: 'What we did and learned',
    description: 'The play on one side and the learning on the other.',
    title: 'Learning through play',
    orientation: 'landscape',
    starters: [['photos'], ['text', 'What did you do together?'], ['learning'], ['outcomes']],
  },
  'experience-recipe': {
    name: 'Recipe or try at home',
    description: 'A tick list and numbered steps for the family’s fridge.',
    title: 'Let’s make it',
    starters: [
      ['text', 'Why the children loved it'],
      ['photos'],
      ['list', 'What you need, one item on each line'],
      ['steps'],
    ],
  },
  'poster-notice': {
    name: 'Notice or event',
    description: 'A big headline that reads from the front gate.',
    title: 'Coming up',
    starters: [
      ['heading', 'When and where'],
      ['text', 'What do families need to know?'],
      ['list', 'What to bring, one item on each line'],
    ],
  },
  'poster-welcome': {
    name: 'Welcome',
    description: 'A rainbow doorway, with the faces of who is inside.',
    title: 'Welcome',
    starters: [['text', 'A few warm words for whoever arrives']],
  },
  'poster-routine': {
    name: 'Daily routine',
    description: 'The day as a timeline, with a clock for each time.',
    title: 'Our day',
    starters: [['list', '8:00 Arrive and play\n10:00 Morning tea\n12:30 Rest time']],
  },
  'poster-steps': {
    name: 'Picture steps',
    description: 'Numbered pictures for children who can’t read yet.',
    title: 'How we do it',
    frames: 4,
    starters: [
      ['steps', 'First…\nThen…\nNext…\nLast…'],
      ['photos', 'Add a photo for each step, in order'],
    ],
  },
  'poster-agreements': {
    name: 'Our agreements',
    description: 'What you all agreed, with a place for each child’s mark.',
    title: 'Our agreements',
    starters: [['list', 'We are…\nWe look after…\nWe always…']],
  },
  'display-collage': {
    name: 'Our day or week',
    description: 'Snapshots taped up around a title.',
    title: 'Our week',
    frames: 5,
    orientation: 'landscape',
    starters: [['photos'], ['text', 'A line about the day or week']],
  },
  'display-project': {
    name: 'Project panel',
    description: 'The question, the photos and the children’s thinking.',
    title: 'Our project',
    frames: 3,
    orientation: 'landscape',
    starters: [
      ['text', 'What did the children wonder about?'],
      ['photos'],
      ['voice'],
      ['learning'],
      ['next'],
    ],
  },
  'display-artwork-labels': {
    name: 'Artwork labels',
    description: 'Gallery cards to cut out, one for each artist.',
    title: 'My artwork',
    fills: 'children',
    starters: [
      ['heading', 'Made with, such as paint on paper'],
      ['child', 'What did the artist say about it?'],
    ],
  },
  'display-name-labels': {
    name: 'Name labels',
    description: 'A photo and name for every hook, basket and bed.',
    title: 'Name labels',
    fills: 'children',
    starters: [],
  },
  'display-birthdays': {
    name: 'Birthdays',
    description: 'Twelve months, filled in from the children’s profiles.',
    title: 'Our birthdays',
    fills: 'children',
    starters: [],
  },
  'display-banner': {
    name: 'Banner',
    description: 'Your title as flags to cut out and string up.',
    title: 'Hooray',
    orientation: 'landscape',
    starters: [],
  },
  'certificate-achievement': {
    name: 'Achievement',
    description: 'A classic certificate with a rosette.',
    title: 'Certificate of achievement',
    orientation: 'landscape',
    fills: 'recipients',
    starters: [],
  },
  'certificate-end-of-year': {
    name: 'End of year',
    description: 'A keepsake portrait in a wreath, with the year.',
    title: 'What a wonderful year',
    fills: 'recipients',
    starters: [],
  },
  'certificate-off-to-school': {
    name: 'Off to school',
    description: 'A chalkboard and a row of pencils for the big step.',
    title: 'Off to big school!',
    orientation: 'landscape',
    fills: 'recipients',
    starters: [],
  },
  'certificate-thank-you': {
    name: 'Thank you',
    description: 'A handwritten note coming out of its envelope.',
    title: 'Thank you',
    fills: 'recipients',
    starters: [],
  },
} satisfies Record<`${CreationKind}-${string}`, Entry>;

export type TemplateId = keyof typeof ENTRIES;

export type Template = Omit<Entry, 'starters'> & {
  id: TemplateId;
  kind: CreationKind;
  orientation: Orientation;
  papers: Creation['paper'][];
  /** The blocks that a new creation starts with. A `child` block stands for one for each child. */
  starters: { role: Role; hint: string }[];
};

function describe(id: TemplateId): Template {
  const entry: Entry = ENTRIES[id];
  const kind = id.split('-')[0] as CreationKind;
  return {
    orientation: 'portrait',
    ...entry,
    id,
    kind,
    papers: kind === 'poster' || kind === 'display' ? ['A4', 'A3'] : ['A4'],
    starters: entry.starters.map(([role, hint = HINTS[role]]) => ({ role, hint })),
  };
}

export const TEMPLATES: Template[] = (Object.keys(ENTRIES) as TemplateId[]).map(describe);

/** A creation's template. One that this version of the app does not know gives way to the first of its kind. */
export function templateOf({ kind, templateId }: Pick<Creation, 'kind' | 'templateId'>): Template {
  return (
    TEMPLATES.find((template) => template.id === templateId) ??
    TEMPLATES.find((template) => template.kind === kind) ??
    describe('story-classic')
  );
}

/** What to write in a block of this role. */
export function hintFor(template: Template, role: Role): string {
  return template.starters.find((starter) => starter.role === role)?.hint ?? HINTS[role];
}
