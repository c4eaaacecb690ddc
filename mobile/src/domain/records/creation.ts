import { z } from 'zod';

import { childIds, day, id, list, requiredText, tagIds, text } from './fields';

export const CREATION_KINDS = ['story', 'experience', 'poster', 'display', 'certificate'] as const;
export const THEME_IDS = ['gumLeaf', 'wattle', 'coast', 'bright', 'plain', 'inkSaver'] as const;

export const MAX_BLOCKS = 60;
export const PHOTOS_PER_BLOCK = 6;

export const BLOCK_ROLES = [
  'heading',
  'text',
  'photos',
  /** The child's own words. */
  'voice',
  'learning',
  /** Prints the creation's tags in plain words. */
  'outcomes',
  'next',
  /** Prints ruled lines when it has no text. */
  'family',
  /** One item on each line of the text. */
  'list',
  'steps',
  /** A paragraph about the block's child. */
  'child',
  /** Never prints. */
  'private',
] as const;

const placedPhotoSchema = z.object({
  photoId: id,
  caption: text('line'),
  /** The point kept in the middle of the frame, as fractions of the rotated photo, and the magnification. */
  crop: z.object({
    x: z.number().min(0).max(1),
    y: z.number().min(0).max(1),
    zoom: z.number().min(1).max(4),
  }),
  /** Degrees clockwise. */
  rotation: z.literal([0, 90, 180, 270]),
});

const blockSchema = z.object({
  id,
  role: z.enum(BLOCK_ROLES),
  text: text('story'),
  childId: id.optional(),
  photos: list(placedPhotoSchema, PHOTOS_PER_BLOCK),
});

const design = {
  kind: z.enum(CREATION_KINDS),
  templateId: id,
  themeId: z.enum(THEME_IDS),
  paper: z.enum(['A4', 'A3']),
  title: text('line'),
  blocks: list(blockSchema, MAX_BLOCKS),
};

export const creationSchema = z.object({
  id,
  ...design,
  date: day,
  status: z.enum(['draft', 'final']),
  childIds,
  tagIds,
  sources: list(z.object({ collection: z.enum(['observations', 'plans']), id }), 100),
  recipients: list(z.object({ childId: id, awardLine: text('line'), photoId: id.optional() }), 100),
});

/** Her own template: a creation's design and wording, with nothing about a child in it. */
export const ownTemplateSchema = z.object({
  id,
  name: requiredText('name', 'Give the template a name'),
  ...design,
});

export type Creation = z.infer<typeof creationSchema>;
export type CreationKind = Creation['kind'];
export type ThemeId = Creation['themeId'];
export type Block = z.infer<typeof blockSchema>;
export type BlockRole = Block['role'];
export type Recipient = Creation['recipients'][number];
export type PlacedPhoto = z.infer<typeof placedPhotoSchema>;
export type OwnTemplate = z.infer<typeof ownTemplateSchema>;
/** What a template, built in or her own, gives a new creation. */
export type Design = Pick<Creation, keyof typeof design>;
