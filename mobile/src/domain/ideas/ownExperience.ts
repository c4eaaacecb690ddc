import compact from 'lodash/compact';

import { ageBandOf } from '../children';
import { today } from '../dates';
import { resourcesOf } from '../planning/resources';
import { stepsOf } from '../planning/steps';
import type { Child } from '../records/child';
import { blankExperience, type Experience } from '../records/experience';
import type { Plan } from '../records/plan';
import { DEFAULT_PROFILE } from '../records/profile';

/** A plan as an experience to use again, keeping the hazards and allergens of the one it was made from. */
export function experienceFromPlan(
  plan: Plan,
  source: Experience | undefined,
  children: readonly Child[],
): Experience {
  const blank = blankExperience();
  const variations = { ...source?.variations };
  for (const child of children) variations[ageBandOf(child, plan.plannedDate ?? today())] ??= '';
  const written = stepsOf(plan);
  for (const { age, text } of written.variations) variations[age] = text;
  return {
    ...(source ?? blank),
    id: blank.id,
    title: plan.title,
    kind: plan.kind,
    slotId: source?.slotId ?? DEFAULT_PROFILE.slots.find(({ id }) => id === plan.slotId)?.id ?? blank.slotId,
    materials: resourcesOf(plan),
    steps: written.steps,
    variations: Object.keys(variations).length > 0 ? variations : blank.variations,
    intention: plan.rationale,
    tagIds: plan.tagIds,
  };
}

/** Without the empty lines that typing a list leaves. */
export function tidied(experience: Experience): Experience {
  const lists = (['materials', 'steps', 'questions', 'lookFor', 'extensions'] as const).map((name) => [
    name,
    compact(experience[name]),
  ]);
  return { ...experience, ...Object.fromEntries(lists) };
}
