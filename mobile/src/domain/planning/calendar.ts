import intersectionBy from 'lodash/intersectionBy';
import range from 'lodash/range';

import { distinctName, isSchoolAge } from '../children';
import { mondayOf, shiftDay, toDay, weekdayOf, type Day, type Weekday } from '../dates';
import { attendeesOf } from '../ideas/cautions';
import { invitedTo, isAfterSchool, isSchoolDay, type Slot } from '../ideas/slots';
import type { Child } from '../records/child';
import type { Experience } from '../records/experience';
import type { Plan } from '../records/plan';
import { joinWords } from '../text';

/** What planning needs to know of her service. */
export type Calendar = {
  today: Day;
  /** The first day that there is still time to plan for. */
  openFrom: Day;
  workingDays: readonly Weekday[];
  slots: Slot[];
  children: readonly Child[];
  presentOn: (day: Day) => Child[];
  experienceOf: (id: string | undefined) => Experience | undefined;
};

/** Where a plan shows when it has no part of the day, or she has removed the one it had. */
export const ANY_TIME: Slot = { id: 'any', name: 'Any time' };

export function daysFrom(first: Day, count: number): Day[] {
  return range(count).map((offset) => shiftDay(first, offset));
}

const DAY_ENDS_AT = 17;

/** Today or, once the children have gone home, tomorrow. */
export function firstOpenDay(now = new Date()): Day {
  return shiftDay(toDay(now), now.getHours() < DAY_ENDS_AT ? 0 : 1);
}

/** This week or, on a weekend when her work is done, the coming one. */
export function openingMonday(today: Day, workingDays: readonly Weekday[]): Day {
  const weekday = weekdayOf(today);
  const finished = weekday >= 6 && workingDays.every((worked) => worked < weekday);
  return shiftDay(mondayOf(today), finished ? 7 : 0);
}

/** The days of a week that she works, and any other that has a plan. */
export function workedDays(
  monday: Day,
  plans: readonly Plan[],
  { workingDays }: Pick<Calendar, 'workingDays'>,
): Day[] {
  return daysFrom(monday, 7).filter(
    (day) => workingDays.includes(weekdayOf(day)) || plans.some(({ plannedDate }) => plannedDate === day),
  );
}

/** The first of these days that she works when all of the children come, or failing that any of them. */
export function dayInCare(
  childIds: readonly string[],
  among: readonly Day[],
  calendar: Calendar,
): Day | undefined {
  const days = among.filter((day) => calendar.workingDays.includes(weekdayOf(day)));
  const comes = (day: Day) => (childId: string) => calendar.presentOn(day).some(({ id }) => id === childId);
  return (
    days.find((day) => childIds.every(comes(day))) ?? days.find((day) => childIds.some(comes(day))) ?? days[0]
  );
}

/** The children's next day with her, after today and after the given day. */
export function nextDayInCare(childIds: readonly string[], calendar: Calendar, after = calendar.today): Day {
  const first = shiftDay(after > calendar.today ? after : calendar.today, 1);
  return dayInCare(childIds, daysFrom(first, 7), calendar) ?? first;
}

export function namesOf(
  some: readonly Child[],
  { children }: Pick<Calendar, 'children'>,
  conjunction?: 'or',
): string {
  return joinWords(
    some.map((child) => distinctName(child, children)),
    conjunction,
  );
}

export function childrenOf(childIds: readonly string[], { children }: Pick<Calendar, 'children'>): Child[] {
  return children.filter(({ id }) => childIds.includes(id));
}

export function invitedIn(slotId: string | undefined, day: Day, { slots, presentOn }: Calendar): Child[] {
  const present = presentOn(day);
  const slot = slotOf(slotId, slots);
  if (slot === ANY_TIME) return present;
  const invited = invitedTo(slot.purpose, {
    attendees: attendeesOf(present, day),
    schoolDay: isSchoolDay(day, slots),
  });
  return intersectionBy(present, invited, 'id');
}

/** Who a plan in that place would be for. */
export function groupIn(slotId: string | undefined, day: Day, calendar: Calendar): Child[] {
  const invited = invitedIn(slotId, day, calendar);
  return invited.length > 0 ? invited : calendar.presentOn(day);
}

/** After school for school children alone, otherwise her part of the day that has the wanted purpose. */
export function slotFor(
  children: readonly Child[],
  day: Day,
  wanted: string | undefined,
  { slots }: Calendar,
): string | undefined {
  const allAtSchool = children.length > 0 && children.every((child) => isSchoolAge(child, day));
  const afterSchool =
    allAtSchool && weekdayOf(day) <= 5 && slots.find(({ purpose }) => isAfterSchool(purpose));
  return (afterSchool || slots.find(({ purpose }) => purpose && purpose === wanted))?.id;
}

export function slotOf(slotId: string | undefined, slots: readonly Slot[]): Slot {
  return slots.find(({ id }) => id === slotId) ?? ANY_TIME;
}
