import { mondayOf, shiftDay, type Day, type Weekday } from '../../../mobile/src/domain/dates';
import type { ChildKey } from '../pictureList';

/** A date as weeks before the demo's own week, so every child is there on their usual days. */
export type When = [weeksAgo: number, weekday: Weekday];

export function dayOf([weeksAgo, weekday]: When, today: Day): Day {
  return shiftDay(mondayOf(today), weekday - 1 - weeksAgo * 7);
}

export function demoId(key: string, when: When, today: Day): string {
  return `${dayOf(when, today).slice(0, 7)}-demo-${key}`;
}

export function childId(key: ChildKey): string {
  return `demo-${key}`;
}

export function focusId(child: ChildKey, key: string): string {
  return `${childId(child)}-${key}`;
}
