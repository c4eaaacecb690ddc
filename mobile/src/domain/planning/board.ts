import sortBy from 'lodash/sortBy';

import { weekdayOf, type Day } from '../dates';
import { ANY_TIME, childrenOf, invitedIn, slotFor, slotOf, workedDays, type Calendar } from './calendar';
import type { Caution } from '../ideas/cautions';
import type { Slot } from '../ideas/slots';
import type { Child } from '../records/child';
import type { Experience } from '../records/experience';
import type { Plan } from '../records/plan';

/** A plan in its place. What depends on who attends is worked out here, so it follows the plan to any day. */
export type Placed = {
  plan: Plan;
  experience?: Experience;
  slot: Slot;
  children: Child[];
  /** Those of its children who do not come that day. */
  away: Child[];
  cautions: Caution[];
};

export type BoardDay = { day: Day; present: Child[]; placed: Placed[] };

export type Board = {
  monday: Day;
  days: BoardDay[];
  /** Hers, and "Any time" when a plan needs it. */
  slots: Slot[];
  /** Everyone who comes during the week. */
  attending: Child[];
  /** Those with no plan on a day that they come. */
  unserved: Child[];
};

export type CautionsOf = (plan: Plan, day: Day, present: Child[]) => Caution[];

/** A plan with no day yet is checked against every child in her care. */
export function place(plan: Plan, calendar: Calendar, cautionsOf: CautionsOf): Placed {
  const { plannedDate } = plan;
  const children = childrenOf(plan.childIds, calendar);
  const present = plannedDate
    ? calendar.presentOn(plannedDate)
    : calendar.children.filter(({ active }) => active);
  const exposed = calendar.children.filter((child) => present.includes(child) || children.includes(child));
  const toCome = plan.status === 'planned';
  return {
    plan,
    experience: calendar.experienceOf(plan.experienceId),
    children,
    slot: slotOf(plan.slotId, calendar.slots),
    away: toCome ? children.filter((child) => child.active && !present.includes(child)) : [],
    cautions: toCome ? cautionsOf(plan, plannedDate ?? calendar.today, exposed) : [],
  };
}

export function boardOf(
  monday: Day,
  plans: readonly Plan[],
  calendar: Calendar,
  cautionsOf: CautionsOf,
): Board {
  const order = [...calendar.slots, ANY_TIME];
  const days = workedDays(monday, plans, calendar).map((day) => ({
    day,
    present: calendar.presentOn(day),
    placed: sortBy(
      plans.filter(({ plannedDate }) => plannedDate === day).map((plan) => place(plan, calendar, cautionsOf)),
      ({ slot }) => order.indexOf(slot),
    ),
  }));
  const placed = days.flatMap((day) => day.placed);
  const attending = calendar.children.filter((child) => days.some(({ present }) => present.includes(child)));
  return {
    monday,
    days,
    slots: placed.some(({ slot }) => slot === ANY_TIME) ? order : calendar.slots,
    attending,
    unserved: attending.filter(
      (child) =>
        !placed.some(
          ({ plan, children, away }) =>
            !wasDropped(plan) && children.includes(child) && !away.includes(child),
        ),
    ),
  };
}

/** It never happened, and she has let it go. */
export function wasDropped({ status, letGoOn }: Plan): boolean {
  return status === 'planned' && letGoOn !== undefined;
}

/** Where a new plan is to go, and whom it must include. */
export type Opening = { date: Day; slotId?: string; childId?: string };

/** The places still to come that have children and no plan. */
export function openPlaces({ days }: Board, calendar: Calendar): (Opening & { invited: Child[] })[] {
  return days
    .filter(({ day }) => day >= calendar.openFrom && calendar.workingDays.includes(weekdayOf(day)))
    .flatMap(({ day, placed }) =>
      calendar.slots
        .filter((slot) => !placed.some((each) => each.slot === slot))
        .map(({ id }) => ({ date: day, slotId: id, invited: invitedIn(id, day, calendar) })),
    )
    .filter(({ invited }) => invited.length > 0);
}

/** The child's first open place or, in a full week, the last day that they come. */
export function openingFor(child: Child, board: Board, calendar: Calendar): Opening {
  const open = openPlaces(board, calendar).find(({ invited }) => invited.includes(child));
  const date =
    open?.date ?? board.days.findLast(({ present }) => present.includes(child))?.day ?? board.monday;
  return { date, slotId: open?.slotId ?? slotFor([child], date, undefined, calendar), childId: child.id };
}
