import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { ageBandOf, ageInMonths, distinctName } from '../children';
import type { Day } from '../dates';
import { ALLERGEN_NAMES, ALLERGENS } from '../records/allergens';
import type { Child } from '../records/child';
import type { AgeBand, Experience } from '../records/experience';
import type { Plan } from '../records/plan';
import { joinWords } from '../text';
import { sourceFinder, triggersOf, UNREAD } from './allergies';
import { listed, phraseFinder } from './phrases';
import { wordsOf } from './words';

export type Caution = {
  kind: 'allergen' | 'smallParts' | 'age';
  /** Names the children, so it is for the educator's eyes only. */
  text: string;
  substitute?: string;
  /** An allergen with no substitute: the experience is never suggested for that day. */
  rulesOut: boolean;
};

/** A child on a particular day, with what the checks need worked out once. */
export type Attendee = { id: string; name: string; band: AgeBand; triggers: string[]; mouthsThings: boolean };

const MOUTHING = /mouths|mouthing|in (his|her|their) mouth|\bpica\b|chok(es|ing)/i;

export function attendeesOf(present: readonly Child[], day: Day): Attendee[] {
  return present.map((child) => ({
    id: child.id,
    name: distinctName(child, present),
    band: ageBandOf(child, day),
    triggers: triggersOf(child),
    mouthsThings: ageInMonths(child.dob, day) < 36 || MOUTHING.test(child.needs),
  }));
}

/** What an experience or a plan puts within children's reach. */
export type Exposure = Pick<Experience, 'allergens'> & {
  sourceOf: (trigger: string) => string | undefined;
  smallParts: boolean;
};

const findSmallParts = phraseFinder(
  listed(`small parts, loose parts, bead, button, marble, pebble, gravel, gumnut, gum nut, acorn, seed, dried bean,
    lentil, dry pasta, dried pasta, popcorn, grape, sultana, shell, coin, dice, counters, bottle top, pom pom,
    pompom, sequin, googly eye, paperclip, screw, nail, bolt, magnet, battery, balloon, rubber band, loom band,
    Lego, ice cube, Orbeez, gem, jewel, token, bottle cap, bottle lid, cork, drawing pin, split pin, small stone,
    chickpea, macaroni, whole nut, marshmallow, lolly, cherry tomato, raisin`).map(
    (phrase) => [phrase, true] as const,
  ),
);

function exposureIn(lines: string[], declared?: Experience): Exposure {
  const text = lines.join('\n');
  return {
    allergens: declared?.allergens ?? [],
    sourceOf: sourceFinder(text),
    smallParts:
      declared?.hazards.some(({ kind }) => kind === 'smallParts') || findSmallParts(wordsOf(text)).length > 0,
  };
}

function linesOf({ title, materials, steps, variations }: Experience): string[] {
  return [...materials, ...steps, ...Object.values(variations), title].filter(Boolean);
}

/** The library declares its listed allergens and small parts, and tests hold it to that. Her own may not. */
export function exposureOf(experience: Experience, own: boolean): Exposure {
  const inWords = once(() => exposureIn(linesOf(experience), experience));
  if (own) return inWords();
  const sourceOf = (trigger: string): string | undefined =>
    trigger in ALLERGEN_NAMES ? undefined : inWords().sourceOf(trigger);
  return { ...exposureIn([], experience), sourceOf };
}

function names(attendees: Attendee[]): string {
  return joinWords(uniq(attendees).map(({ name }) => name));
}

const sourcesInSubstitute = memoize(sourceFinder);

/** A substitute is no use if it brings in something else that a child here must avoid. */
function usableSubstitute(
  trigger: string,
  { allergens }: Exposure,
  attendees: Attendee[],
): string | undefined {
  const substitute = allergens.find(({ allergen }) => allergen === trigger)?.substitute;
  if (!substitute) return undefined;
  const isReplaced = (other: string): boolean =>
    allergens.some((one) => one.allergen === other && one.substitute === substitute);
  const others = attendees.flatMap(({ triggers }) => triggers).filter((other) => !isReplaced(other));
  return others.some((other) => sourcesInSubstitute(substitute)(other)) ? undefined : substitute;
}

function mustAvoid(trigger: string, attendees: Attendee[]): string {
  if (trigger === UNREAD) return `The health note for ${names(attendees)} may rule out a food`;
  const listedAs = ALLERGENS.find((allergen) => allergen === trigger);
  return `${names(attendees)} must avoid ${listedAs ? ALLERGEN_NAMES[listedAs].toLowerCase() : trigger}`;
}

function allergenCautions(exposure: Exposure, attendees: Attendee[]): Caution[] {
  const clashes = attendees.flatMap((attendee) =>
    attendee.triggers.flatMap((trigger) => {
      const declared = exposure.allergens.some(({ allergen }) => allergen === trigger);
      const source = declared ? undefined : exposure.sourceOf(trigger);
      if (!declared && !source) return [];
      return { attendee, trigger, source, substitute: usableSubstitute(trigger, exposure, attendees) };
    }),
  );
  if (clashes.length === 0) return [];
  // One substitute can stand in for several allergens, and is said once.
  return Object.values(groupBy(clashes, ({ substitute, trigger }) => substitute ?? trigger)).map((group) => {
    const who = Object.entries(groupBy(group, 'trigger')).map(([trigger, alike]) =>
      mustAvoid(
        trigger,
        alike.map(({ attendee }) => attendee),
      ),
    );
    const { substitute, source } = group[0] ?? {};
    const ending = substitute
      ? ', so make this change:'
      : `, and this ${source ? `mentions “${source}”` : 'uses it'}.`;
    return { kind: 'allergen', text: joinWords(who) + ending, substitute, rulesOut: !substitute };
  });
}

/** Allergens and small parts, checked against everyone in the house, whoever the experience is for. */
export function cautionsFor(exposure: Exposure, attendees: Attendee[]): Caution[] {
  const cautions = allergenCautions(exposure, attendees);
  const little = attendees.filter(({ mouthsThings }) => mouthsThings);
  if (!exposure.smallParts || little.length === 0) return cautions;
  const text = `Small parts can choke. Keep them out of reach of ${names(little)}.`;
  return [...cautions, { kind: 'smallParts', text, rulesOut: false }];
}

export function suits(experience: Experience, { band }: Pick<Attendee, 'band'>): boolean {
  return experience.variations[band] !== undefined;
}

export function ageCautions(experience: Experience, invited: Attendee[]): Caution[] {
  const left = invited.filter((attendee) => !suits(experience, attendee));
  if (left.length === 0) return [];
  const text = `Not written for ${left.length > 1 ? `the ages of ${names(left)}` : `${names(left)}’s age`}.`;
  return [{ kind: 'age', text, rulesOut: false }];
}

/** Reads the plan's own words, and what its experience declares. No cautions is no promise. */
export function planCautions(
  plan: Pick<Plan, 'title' | 'experiences' | 'resources' | 'childIds'>,
  experience: Experience | undefined,
  present: readonly Child[],
  day: Day,
): Caution[] {
  const lines = [...plan.resources.split('\n'), ...plan.experiences, plan.title];
  // The experience's substitutes do not cover what she has added.
  const original = experience ? linesOf(experience) : [];
  const added = lines.filter((line) => !original.some((kept) => line.endsWith(kept)));
  const attendees = attendeesOf(present, day);
  const invited = attendees.filter(({ id }) => plan.childIds.includes(id));
  return uniqBy(
    [
      ...cautionsFor(exposureIn(lines, experience), attendees),
      ...cautionsFor(exposureIn(added), attendees),
      ...(experience ? ageCautions(experience, invited) : []),
    ],
    'text',
  );
}
