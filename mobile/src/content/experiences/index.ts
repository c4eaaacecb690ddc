import type { Experience } from '../../domain/records/experience';
import { ANIMALS } from './interests/animals';
import { BUILDING } from './interests/building';
import { COOKING } from './interests/cooking';
import { DINOSAURS_AND_SPACE } from './interests/dinosaursAndSpace';
import { EARTH } from './interests/earth';
import { GARDEN } from './interests/garden';
import { SKY } from './interests/sky';
import { THINGS_THAT_GO } from './interests/thingsThatGo';
import { WATER_AND_SEA } from './interests/waterAndSea';

/** The built-in library. Topics, outcomes, hazards and allergens are model-labelled. */
export const EXPERIENCES: readonly Experience[] = [
  ...ANIMALS,
  ...BUILDING,
  ...COOKING,
  ...DINOSAURS_AND_SPACE,
  ...EARTH,
  ...GARDEN,
  ...SKY,
  ...THINGS_THAT_GO,
  ...WATER_AND_SEA,
];
