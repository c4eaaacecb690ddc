import { weekdayOf, type Day, type Weekday } from '../dates';
import type { Child } from '../records/child';

export type Roll<C extends Child = Child> = {
  children: readonly C[];
  today: Day;
  workingDays: readonly Weekday[];
  wasRecorded: (childId: string, day: Day) => boolean;
};

/**
 * Who is here on a day. A past day goes by its records, if it has any. Other days add the children whose
 * usual day it is, since they may still arrive. A child with no usual days is expected on every working day.
 */
export function attendingOn<C extends Child>(day: Day, roll: Roll<C>): C[] {
  const recorded = roll.children.filter(({ id }) => roll.wasRecorded(id, day));
  if (day < roll.today && recorded.length > 0) return recorded;
  const weekday = weekdayOf(day);
  return roll.children.filter(
    (child) =>
      recorded.includes(child) ||
      (child.active &&
        child.dob <= day &&
        (child.usualDays.length > 0 ? child.usualDays : roll.workingDays).includes(weekday)),
  );
}
