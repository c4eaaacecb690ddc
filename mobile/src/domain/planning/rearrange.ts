import { shiftDay, weekdayOf, type Day } from '../dates';
import { newId } from '../ids';
import type { Plan } from '../records/plan';
import { fold } from '../text';
import { wasDropped } from './board';
import { dayInCare, daysFrom, groupIn, type Calendar } from './calendar';
import { fitted, linkedTo } from './startPlan';

export function moved(plan: Plan, plannedDate: Day, slotId: string | undefined, calendar: Calendar): Plan {
  return fitted({ ...plan, plannedDate, slotId, letGoOn: undefined }, calendar);
}

/** A fresh copy for those of its children who come that day or, when none does, for whoever is there. */
export function repeated(plan: Plan, plannedDate: Day, calendar: Calendar): Plan {
  const coming = calendar.presentOn(plannedDate).filter(({ id }) => plan.childIds.includes(id));
  const group = coming.length > 0 ? coming : groupIn(plan.slotId, plannedDate, calendar);
  const childIds = group.length > 0 ? group.map(({ id }) => id) : plan.childIds;
  const reasons = plan.reasons.filter(({ childId }) => !childId || childIds.includes(childId));
  return fitted(
    {
      ...plan,
      id: newId(),
      plannedDate,
      childIds,
      ...linkedTo(reasons),
      status: 'planned',
      followUp: '',
      participants: [],
      spontaneous: false,
      letGoOn: undefined,
    },
    calendar,
  );
}

/** Last week's plans again, on the days still to come. Copying twice adds nothing. */
export function copiedForward(
  lastWeek: readonly Plan[],
  thisWeek: readonly Plan[],
  calendar: Calendar,
): Plan[] {
  return lastWeek.flatMap((plan) => {
    if (!plan.plannedDate || plan.spontaneous || wasDropped(plan)) return [];
    const day = shiftDay(plan.plannedDate, 7);
    const there = thisWeek.some(
      (other) => other.plannedDate === day && fold(other.title) === fold(plan.title),
    );
    return there || day < calendar.openFrom ? [] : repeated(plan, day, calendar);
  });
}

/** The plans moved into a week: each to the same weekday, or the next that suits its children. */
export function carriedOver(plans: readonly Plan[], monday: Day, calendar: Calendar): Plan[] {
  const open = daysFrom(monday, 7).filter((day) => day >= calendar.openFrom);
  return plans.flatMap((plan) => {
    const sameWeekday = open.filter((day) => weekdayOf(day) === weekdayOf(plan.plannedDate ?? monday));
    const day = dayInCare(plan.childIds, [...sameWeekday, ...open], calendar);
    return day ? moved(plan, day, plan.slotId, calendar) : [];
  });
}
