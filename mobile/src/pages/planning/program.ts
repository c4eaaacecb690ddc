import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { EXPERIENCES } from '../../content/experiences';
import type { Day } from '../../domain/dates';
import type { Slot } from '../../domain/ideas/slots';
import { ANY_TIME, slotOf, workedDays } from '../../domain/planning/calendar';
import type { Child } from '../../domain/records/child';
import type { Plan, Reason } from '../../domain/records/plan';
import type { Tag } from '../../domain/records/tag';
import { joinWords } from '../../domain/text';
import type { PageContext } from '../job';

/** A plan, and those of its children who may be named. */
export type ShownPlan = { record: Plan; children: readonly Pick<Child, 'id' | 'firstName'>[] };

/** All that a program says of a plan. Rationales, steps and notes never get this far. */
export type Offering = {
  day: Day | undefined;
  slot: Slot;
  title: string;
  summary: string;
  origin: string;
  outcomes: Tag[];
};

export type Program = { days: Day[]; slots: Slot[]; offerings: Offering[] };

/** Where an experience came from. Nothing is said of one that serves a goal or a need. */
function originOf({ record, children }: ShownPlan): string {
  const has = (kind: Reason['kind']): boolean => record.reasons.some((reason) => reason.kind === kind);
  const whose = (kind: Reason['kind']): string[] =>
    children
      .filter(({ id }) => record.reasons.some((reason) => reason.kind === kind && reason.childId === id))
      .map(({ firstName }) => firstName);
  const [seen, keen] = record.kind === 'need' ? [[], []] : [whose('observation'), whose('interest')];
  if (record.spontaneous) return 'It just happened';
  if (has('suggestion')) return 'A family’s idea';
  if (seen.length > 0) return `From ${joinWords(seen)}’s play`;
  if (keen.length > 0) return `${joinWords(keen)}’s interest${keen.length > 1 ? 's' : ''}`;
  return record.extendsPlanId ? 'Builds on earlier play' : '';
}

/** EYLF and MTOP share their five outcomes, so each is given once. */
export function distinctOutcomes(outcomes: Tag[]): Tag[] {
  return sortBy(
    uniqBy(outcomes, ({ code, label }) => code + label),
    'code',
  );
}

function offeringOf(shown: ShownPlan, { tagOf, profile }: PageContext): Offering {
  const { title, plannedDate, slotId, tagIds, experienceId } = shown.record;
  const outcomes = compact(tagIds.map((id) => tagOf(tagOf(id)?.parentId ?? id)));
  return {
    day: plannedDate,
    slot: slotOf(slotId, profile.slots),
    title,
    // Only the built-in library's words need no clearing, and they fit only while the title is the library's.
    summary: EXPERIENCES.find((each) => each.id === experienceId && each.title === title)?.summary ?? '',
    origin: originOf(shown),
    outcomes: distinctOutcomes(outcomes.filter(({ frameworkId }) => frameworkId !== 'nqs')),
  };
}

export function programOf(monday: Day, plans: readonly ShownPlan[], context: PageContext): Program {
  const offerings = plans.map((plan) => offeringOf(plan, context));
  const { slots } = context.profile;
  const used = [...slots, ANY_TIME].filter((slot) => offerings.some((offering) => offering.slot === slot));
  return {
    days: workedDays(
      monday,
      plans.map(({ record }) => record),
      context.profile,
    ),
    slots: used.length > 0 ? used : slots,
    offerings,
  };
}
