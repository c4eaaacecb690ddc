import type { Focus } from '../../domain/records/child';
import type { Experience } from '../../domain/records/experience';

export const PLACE_NAMES: Record<Experience['place'], string> = {
  inside: 'Inside',
  outside: 'Outside',
  either: 'Anywhere',
};

export const MESS_NAMES: Record<Experience['mess'], string> = {
  none: 'No mess',
  some: 'Some mess',
  lots: 'Messy',
};

export const HAZARD_NAMES: Record<Experience['hazards'][number]['kind'], string> = {
  smallParts: 'Small parts',
  water: 'Water',
  heat: 'Heat',
  sharp: 'Sharp things',
  cords: 'Cords',
  sun: 'Sun',
  plants: 'Plants',
  animals: 'Animals',
  falls: 'Falls',
  other: 'Other',
};

export const SOURCE_NAMES: Record<Focus['source'], string> = {
  observed: 'I observed it',
  child: 'The child said',
  family: 'Family said',
};

/** "20 min · Outside · Messy" */
export function factsOf({ minutes, place, mess, noPreparation }: Experience): string {
  const facts = [
    `${minutes} min`,
    PLACE_NAMES[place],
    MESS_NAMES[mess],
    ...(noPreparation ? ['No prep'] : []),
  ];
  return facts.map((fact) => fact.replace(' ', '\u00a0')).join(' · ');
}
