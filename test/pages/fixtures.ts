import type { Cleared, ShownChild } from '../../mobile/src/domain/privacy/cleared';
import type { Block, Creation, PlacedPhoto } from '../../mobile/src/domain/records/creation';
import type { Photo } from '../../mobile/src/domain/records/photo';
import { templateOf, type TemplateId } from '../../mobile/src/pages/creations/catalogue';
import type { CreationContext } from '../../mobile/src/pages/creations/content';
import type { Size } from '../../mobile/src/pages/page';

export const CHILDREN: ShownChild[] = [
  ['Mia', 'Green', '2022-08-14'],
  ['Arjun', 'Rao', '2023-10-02'],
  ['Isla', 'Murray', '2024-11-21'],
  ['Noah', 'Tran', '2026-05-09'],
  ['Jack', 'Murray', '2019-08-30'],
  ['Ruby', 'Hale', '2018-01-17'],
  ['Max', 'Hale', '2020-06-05'],
].map(([firstName = '', lastName, dob = '']) => ({
  id: firstName.toLowerCase(),
  name: `${firstName} ${lastName}`,
  firstName,
  dob,
  birthday: dob.slice(5),
}));

const TAG_LABELS: Record<string, string> = {
  'eylf-1.2': 'Independence and resilience',
  'eylf-2.4': 'Caring for the environment',
  'eylf-3.2': 'Physical skills',
  'eylf-4.1': 'Curiosity and persistence',
  'eylf-4.2': 'Problem solving and inquiry',
  'mtop-1.4': 'Care and respect for others',
};

export const CONTEXT: CreationContext = {
  serviceName: 'Banksia Street Family Day Care',
  educatorName: 'Sarah Whitlock',
  tagOf: (id) => {
    const [frameworkId = '', code = ''] = id.split('-');
    const label = TAG_LABELS[id];
    return label ? { id, frameworkId, code, label, description: '' } : undefined;
  },
};

export type BlockDraft = Partial<Block> & Pick<Block, 'role'>;
export type CreationDraft = Partial<Omit<Creation, 'blocks'>> & { blocks?: BlockDraft[] };

export function block(role: Block['role'], text = '', childId?: string): BlockDraft {
  return { role, text, childId };
}

export function placedPhoto(photoId: string, caption = ''): PlacedPhoto {
  return { photoId, caption, crop: { x: 0.5, y: 0.5, zoom: 1 }, rotation: 0 };
}

/** A block of photos, from each one's id and caption. */
export function photoBlock(captions: Record<string, string>): BlockDraft {
  return {
    role: 'photos',
    photos: Object.entries(captions).map(([id, caption]) => placedPhoto(id, caption)),
  };
}

type Surroundings = { children?: ShownChild[]; sizeOf?: (photoId: string) => Size };

/** A creation as the privacy gate hands it over, with every child and photo that it names. */
export function clearedCreation(
  templateId: TemplateId,
  { blocks = [], ...draft }: CreationDraft,
  { children = CHILDREN, sizeOf = () => ({ width: 1600, height: 1200 }) }: Surroundings = {},
): Cleared<'creations'> {
  const record: Creation = {
    id: 'creation',
    kind: templateOf({ kind: 'story', templateId }).kind,
    templateId,
    themeId: 'gumLeaf',
    paper: 'A4',
    title: '',
    date: '2027-03-16',
    status: 'final',
    childIds: draft.recipients?.map((recipient) => recipient.childId) ?? [],
    tagIds: [],
    sources: [],
    recipients: [],
    ...draft,
    blocks: blocks.map((each, index) => ({ id: `block${index}`, text: '', photos: [], ...each })),
  };
  const shown = children.filter((child) => record.childIds.includes(child.id));
  const photos = [...record.blocks.flatMap((each) => each.photos), ...record.recipients, ...shown].flatMap(
    ({ photoId }): Photo[] =>
      photoId ? [{ id: photoId, ...sizeOf(photoId), bytes: 0, date: record.date, childIds: [] }] : [],
  );
  return {
    collection: 'creations',
    record,
    audience: { kind: 'educator' },
    children: shown,
    photos: Object.fromEntries(photos.map((photo) => [photo.id, photo])),
    leftOut: [],
    questions: [],
  };
}
