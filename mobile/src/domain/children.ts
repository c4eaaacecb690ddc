import { differenceInMonths } from 'date-fns/differenceInMonths';

import { fromDay, type Day } from './dates';
import { ALLERGEN_NAMES } from './records/allergens';
import type { Child } from './records/child';
import type { AgeBand } from './records/experience';
import { countOf, fold } from './text';

export function fullName(child: Pick<Child, 'firstName' | 'lastName'>): string {
  return `${child.firstName} ${child.lastName}`.trim();
}

export function ageInMonths(dob: Day, on: Day): number {
  return Math.max(0, differenceInMonths(fromDay(on), fromDay(dob)));
}

/** Whole years and months: "2 years 11 months". */
export function formatAge(dob: Day, on: Day): string {
  const total = ageInMonths(dob, on);
  const years = Math.floor(total / 12);
  const months = total % 12;
  if (total === 0) return 'Under 1 month';
  return [years > 0 && countOf(years, 'year'), months > 0 && countOf(months, 'month')]
    .filter(Boolean)
    .join(' ');
}

/** Thirteen or over: likely a mistyped year, but allowed. */
export function isOverCareAge(dob: Day, on: Day): boolean {
  return ageInMonths(dob, on) >= 13 * 12;
}

/** At school from the date she gave or, with none given, from six, when school is compulsory. */
export function isSchoolAge(child: Pick<Child, 'dob' | 'schoolFrom'>, on: Day): boolean {
  return child.schoolFrom ? child.schoolFrom <= on : ageInMonths(child.dob, on) >= 6 * 12;
}

export function ageBandOf(child: Pick<Child, 'dob' | 'schoolFrom'>, on: Day): AgeBand {
  if (isSchoolAge(child, on)) return 'school';
  const months = ageInMonths(child.dob, on);
  if (months < 18) return 'baby';
  return months < 36 ? 'toddler' : 'preschool';
}

/** Ticked allergens, then her own words; empty when there are neither. */
export function healthLine(child: Pick<Child, 'allergens' | 'needs'>): string {
  const ticked = child.allergens.map((allergen) => ALLERGEN_NAMES[allergen]).join(', ');
  if (fold(child.needs).startsWith(fold(ticked))) return child.needs;
  return [ticked, child.needs].filter(Boolean).join(' · ');
}

/** For her own screens: the first name, or the full name when two children share it. */
export function distinctName(child: Child, among: readonly Child[]): string {
  const shared = among.some(
    (other) => other.id !== child.id && fold(other.firstName) === fold(child.firstName),
  );
  return shared ? fullName(child) : child.firstName;
}
