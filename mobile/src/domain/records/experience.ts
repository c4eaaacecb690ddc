import { z } from 'zod';

import { newId } from '../ids';
import { allergen } from './allergens';
import { id, list, requiredText, tagIds, text } from './fields';

/** Under 18 months, under 3, 3 and over, and at school. */
export const AGE_BANDS = ['baby', 'toddler', 'preschool', 'school'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export const AGE_NAMES: Record<AgeBand, string> = {
  baby: 'Babies',
  toddler: 'Toddlers',
  preschool: 'Preschoolers',
  school: 'School children',
};

const lines = list(text('note'), 30);

export const experienceSchema = z.object({
  id,
  title: requiredText('line', 'Give the experience a title'),
  /** One sentence that can go on the wall. */
  summary: text('note'),
  kind: z.enum(['interest', 'need']),
  /** Interest topics, play schemas and goals that it follows, the closest first. */
  topicIds: list(id, 20),
  /** The default part of the day that suits it best. */
  slotId: id,
  place: z.enum(['inside', 'outside', 'either']),
  minutes: z.int().positive(),
  mess: z.enum(['none', 'some', 'lots']),
  noPreparation: z.boolean(),
  /** Empty when it suits the whole year. */
  seasons: z.array(z.enum(['summer', 'autumn', 'winter', 'spring'])),
  materials: lines,
  steps: lines,
  /** It suits exactly the ages that have a variation. */
  variations: z
    .partialRecord(z.enum(AGE_BANDS), text('note'))
    .refine((ages) => Object.keys(ages).length > 0, 'Choose at least one age'),
  intention: text('note'),
  questions: lines,
  lookFor: lines,
  tagIds,
  hazards: list(
    z.object({
      kind: z.enum([
        'smallParts',
        'water',
        'heat',
        'sharp',
        'cords',
        'sun',
        'plants',
        'animals',
        'falls',
        'other',
      ]),
      note: text('note'),
    }),
    10,
  ),
  /** An allergen with no substitute rules the experience out for that child's days. */
  allergens: list(z.object({ allergen, substitute: text('note').optional() }), 11),
  extensions: lines,
});

export type Experience = z.infer<typeof experienceSchema>;

export function blankExperience(): Experience {
  return {
    id: newId(),
    title: '',
    summary: '',
    kind: 'interest',
    topicIds: [],
    slotId: 'inside',
    place: 'either',
    minutes: 20,
    mess: 'some',
    noPreparation: false,
    seasons: [],
    materials: [],
    steps: [],
    variations: { toddler: '', preschool: '' },
    intention: '',
    questions: [],
    lookFor: [],
    tagIds: [],
    hazards: [],
    allergens: [],
    extensions: [],
  };
}
