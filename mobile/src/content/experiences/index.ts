import { EXPLORERS } from './afterSchool/explorers';
import { GAMES } from './afterSchool/games';
import { SCIENCE } from './afterSchool/science';
import { STUDIO } from './afterSchool/studio';
import { UNWINDING } from './afterSchool/unwinding';
import { WORKSHOP } from './afterSchool/workshop';
import { ACTIVE } from './interests/active';
import { ANIMALS } from './interests/animals';
import { ART } from './interests/art';
import { BUILDING } from './interests/building';
import { COOKING } from './interests/cooking';
import { DINOSAURS_AND_SPACE } from './interests/dinosaursAndSpace';
import { EARTH } from './interests/earth';
import { GARDEN } from './interests/garden';
import { MINIBEASTS } from './interests/minibeasts';
import { MUSIC } from './interests/music';
import { NUMBERS } from './interests/numbers';
import { PRETEND } from './interests/pretend';
import { SKY } from './interests/sky';
import { STORIES } from './interests/stories';
import { THINGS_THAT_GO } from './interests/thingsThatGo';
import { WATER_AND_SEA } from './interests/waterAndSea';
import { FEELINGS } from './needs/feelings';
import { STARTING_SCHOOL } from './needs/school';
import { SELF_HELP } from './needs/selfHelp';
import { SETTLING } from './needs/settling';
import { TALKING } from './needs/talking';
import { TURN_TAKING } from './needs/turnTaking';
import type { Experience } from '../../domain/records/experience';

/** The built-in library. Topics, outcomes, hazards and allergens are model-labelled. */
export const EXPERIENCES: readonly Experience[] = [
  ...ACTIVE,
  ...ANIMALS,
  ...ART,
  ...BUILDING,
  ...COOKING,
  ...DINOSAURS_AND_SPACE,
  ...EARTH,
  ...GARDEN,
  ...MINIBEASTS,
  ...MUSIC,
  ...NUMBERS,
  ...PRETEND,
  ...SKY,
  ...STORIES,
  ...THINGS_THAT_GO,
  ...WATER_AND_SEA,
  ...FEELINGS,
  ...STARTING_SCHOOL,
  ...SELF_HELP,
  ...SETTLING,
  ...TALKING,
  ...TURN_TAKING,
  ...EXPLORERS,
  ...GAMES,
  ...SCIENCE,
  ...STUDIO,
  ...UNWINDING,
  ...WORKSHOP,
];
