import type { Experience } from '../../domain/records/experience';
import { BUILDING } from './interests/building';
import { THINGS_THAT_GO } from './interests/thingsThatGo';

/** The built-in library. Topics, outcomes, hazards and allergens are model-labelled. */
export const EXPERIENCES: readonly Experience[] = [...BUILDING, ...THINGS_THAT_GO];
