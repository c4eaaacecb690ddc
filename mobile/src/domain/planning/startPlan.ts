import compact from 'lodash/compact';
import difference from 'lodash/difference';
import union from 'lodash/union';

import { ageBandOf } from '../children';
import type { Day } from '../dates';
import { suits } from '../ideas/cautions';
import type { Child } from '../records/child';
import { AGE_BANDS, type AgeBand, type Experience } from '../records/experience';
import { LIMITS } from '../records/fields';
import { blankPlan, MAX_STEPS, type Plan, type Reason } from '../records/plan';
import { frameworkFor, tagIdsFor } from '../tags';
import { excerpt } from '../text';
import { childrenOf, groupIn, nextDayInCare, slotFor, type Calendar } from './calendar';
import { stepsOf, variationLine } from './steps';

export type PlanSource =
  | { kind: 'observation' | 'evaluation' | 'experience' | 'plan'; id: string }
  | { kind: 'interest' | 'goal'; id: string; childId: string }
  | { kind: 'suggestion'; id: string; weekId: string };

/** What she has already settled about a new plan. */
type Given = {
  newId?: string;
  childIds?: string[];
  date?: Day;
  slotId?: string;
  title?: string;
  steps?: string[];
  tagIds?: string[];
  reasons?: Reason[];
  spontaneous?: boolean;
};

/** The start of a plan as ids, which is how it travels between screens. */
export type PlanStart = Given & { from?: PlanSource; experienceId?: string };

/** A title for what a plan is about, and the part of the day that suits it. */
export type Topic = Pick<Plan, 'title' | 'kind'> & { purpose?: string };

/** The start of a plan with its links followed. */
type Beginning = Given & {
  /** What the first reason is about, when that was recognised. */
  topic?: Topic;
  experience?: Experience;
  earlier?: Plan;
};

/** A title goes on the wall, so none of these quotes what she wrote about a child. */
const OPENINGS: Record<Reason['kind'], Pick<Plan, 'title' | 'kind' | 'rationale'>> = {
  observation: {
    title: 'Taking our play further',
    kind: 'interest',
    rationale: 'To build on what I noticed while it is still fresh.',
  },
  interest: {
    title: 'Following an interest',
    kind: 'interest',
    rationale: 'To follow a current interest and see where it leads.',
  },
  goal: {
    title: 'Practising through play',
    kind: 'need',
    rationale: 'To give unhurried practice through play.',
  },
  evaluation: {
    title: 'Taking the next step',
    kind: 'need',
    rationale: 'To act on the next steps from my evaluation.',
  },
  suggestion: {
    title: 'An idea from home',
    kind: 'interest',
    rationale: 'To bring what matters at home into our days here.',
  },
};

/** EYLF outcomes for the little ones and MTOP for the school children, translated only where one is missing. */
function tagIdsForGroup(children: readonly Child[], day: Day, tagIds: readonly string[]): string[] {
  if (children.length === 0) return [...tagIds];
  const each = children.map((child) => {
    const translated = tagIdsFor(child, day, tagIds);
    const hasOwn = tagIds.some((id) => id.startsWith(`${frameworkFor(child, day)}-`));
    return hasOwn ? translated.filter((id) => tagIds.includes(id)) : translated;
  });
  return union(...each).sort();
}

/** The plan with the outcomes, and its experience's variations, for whoever will now be there. */
export function fitted(plan: Plan, calendar: Calendar): Plan {
  const experience = calendar.experienceOf(plan.experienceId);
  const day = plan.plannedDate ?? calendar.today;
  const children = childrenOf(plan.childIds, calendar);
  const ages = [...children, ...groupIn(plan.slotId, day, calendar)].map((child) => ageBandOf(child, day));
  const variations = (bands: readonly AgeBand[]): string[] =>
    bands.flatMap((age) => {
      const text = experience?.variations[age];
      return text ? variationLine({ age, text }) : [];
    });
  const own = difference(plan.experiences, variations(AGE_BANDS));
  // A variation that she has reworded is hers, and stands in for the library's.
  const reworded = stepsOf({ experiences: own }).variations.map(({ age }) => age);
  const wanted = AGE_BANDS.filter((age) => ages.includes(age) && !reworded.includes(age));
  return {
    ...plan,
    experiences: [...own, ...variations(wanted)].slice(0, MAX_STEPS),
    tagIds: tagIdsForGroup(children, day, plan.tagIds),
  };
}

/** The plan, written out from a library experience. With no children yet, it is for those it suits. */
export function withExperience(plan: Plan, experience: Experience, calendar: Calendar): Plan {
  const day = plan.plannedDate ?? calendar.today;
  const slotId =
    plan.slotId ?? slotFor(childrenOf(plan.childIds, calendar), day, experience.slotId, calendar);
  const suited = groupIn(slotId, day, calendar).filter((child) =>
    suits(experience, { band: ageBandOf(child, day) }),
  );
  const followsInterests = plan.reasons.length > 0 && plan.reasons.every(({ kind }) => kind === 'interest');
  return fitted(
    {
      ...plan,
      slotId,
      childIds: plan.childIds.length > 0 ? plan.childIds : suited.map(({ id }) => id),
      experienceId: experience.id,
      title: experience.title,
      kind: experience.kind === 'need' && !followsInterests ? 'need' : plan.kind,
      rationale: experience.intention,
      experiences: experience.steps,
      resources: experience.materials.join('\n').slice(0, LIMITS.note),
      tagIds: experience.tagIds,
    },
    calendar,
  );
}

/** A new plan from any source, with all that the source tells us filled in. */
export function startPlan(beginning: Beginning, calendar: Calendar): Plan {
  const { reasons = [], topic, experience, earlier, spontaneous = false } = beginning;
  const named =
    beginning.childIds ?? earlier?.childIds ?? union(compact(reasons.map(({ childId }) => childId)));
  const inCare = calendar.children.filter(({ active }) => active).map(({ id }) => id);
  const childIds = named.length === 0 && inCare.length === 1 ? inCare : named;
  const children = childrenOf(childIds, calendar);
  const plannedDate =
    beginning.date ??
    (spontaneous ? calendar.today : nextDayInCare(childIds, calendar, earlier?.plannedDate));

  const plan: Plan = {
    ...blankPlan(),
    childIds,
    plannedDate,
    slotId: beginning.slotId ?? earlier?.slotId ?? slotFor(children, plannedDate, topic?.purpose, calendar),
    experiences: beginning.steps ?? calendar.experienceOf(earlier?.experienceId)?.extensions ?? [],
    tagIds: tagIdsForGroup(children, plannedDate, beginning.tagIds ?? earlier?.tagIds ?? []),
    ...linkedTo(reasons),
    ...(reasons[0] && OPENINGS[reasons[0].kind]),
    ...(topic && { title: topic.title, kind: topic.kind }),
    ...(earlier && {
      extendsPlanId: earlier.id,
      kind: earlier.kind,
      title: excerpt(`Going further: ${earlier.title.replace(/^Going further: /, '')}`, LIMITS.line),
      rationale: 'To take an earlier experience further.',
    }),
    ...(spontaneous && { spontaneous, status: 'done' }),
    ...(beginning.title && { title: beginning.title }),
    ...(beginning.newId && { id: beginning.newId }),
  };
  return experience ? withExperience(plan, experience, calendar) : plan;
}

/** A plan's linked evaluation is the first among its reasons. */
export function linkedTo(reasons: Reason[]): Pick<Plan, 'reasons' | 'evaluationId'> {
  return { reasons, evaluationId: reasons.find(({ kind }) => kind === 'evaluation')?.sourceId };
}
