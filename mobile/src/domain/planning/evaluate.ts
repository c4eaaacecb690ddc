import type { Day } from '../dates';
import type { Calendar } from './calendar';
import type { Plan } from '../records/plan';
import { fold } from '../text';

/** Each answer to "How did it go?" writes the first sentence of the follow-up note. */
export const VERDICTS = [
  { label: 'Loved it', value: 'It held their attention and they wanted more.' },
  { label: 'Went well', value: 'It went well, much as I had planned.' },
  { label: 'Took a new turn', value: 'The play went in a direction of its own.' },
  { label: 'Didn’t catch on', value: 'It did not catch on this time.' },
] as const;

/** The note with this verdict in place of any other, and her own words kept. */
export function withVerdict(note: string, sentence: string): string {
  const own = VERDICTS.reduce((text, { value }) => text.replace(value, ''), note).trim();
  return `${sentence} ${own}`;
}

/** A plan that was still to come, or had no day, happened today. */
export function asDone(plan: Plan, today: Day): Plan & { plannedDate: Day } {
  const plannedDate = plan.plannedDate && plan.plannedDate < today ? plan.plannedDate : today;
  return { ...plan, plannedDate, status: 'done' };
}

/** The plans of a day that a logged activity shows to have happened, as done. */
export function doneBy(activity: string, day: Day, plans: readonly Plan[]): Plan[] {
  return plans
    .filter(({ status, plannedDate }) => status === 'planned' && plannedDate === day)
    .filter(({ title }) => fold(activity).startsWith(fold(title)))
    .map((plan) => asDone(plan, day));
}

/** What evaluating starts from: those of its children who were there. */
export function asEvaluated(plan: Plan, calendar: Calendar): Plan {
  if (plan.status === 'evaluated') return plan;
  const { plannedDate } = asDone(plan, calendar.today);
  const present = calendar.presentOn(plannedDate);
  const there = plan.childIds.filter((childId) => present.some(({ id }) => id === childId));
  const assumed = (there.length > 0 ? there : plan.childIds).map((childId) => ({ childId, note: '' }));
  return {
    ...plan,
    plannedDate,
    status: 'evaluated',
    participants: plan.participants.length > 0 ? plan.participants : assumed,
  };
}
