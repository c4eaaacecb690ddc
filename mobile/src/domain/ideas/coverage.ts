import type { Day } from '../dates';
import type { Child } from '../records/child';
import type { Plan } from '../records/plan';
import type { Tag } from '../records/tag';
import { frameworkFor, tagIdsFor } from '../tags';
import type { Papers } from './followUps';

/** An outcome, and the date of each record that documents it. */
export type Coverage = { tag: Tag; dates: Day[] };

/** Once she has said who joined in, that is who a plan counts for. */
export function tookPart(childId: string, { participants, childIds }: Plan): boolean {
  return participants.length > 0
    ? participants.some((one) => one.childId === childId)
    : childIds.includes(childId);
}

/**
 * Every outcome of the child's framework on a day, and of any other that their records use. A record counts
 * once for an outcome, however many of its parts it is tagged with. Drafts and plans still to come do not count.
 */
export function coverageOf(
  child: Child,
  papers: Omit<Papers, 'weeks'>,
  tags: readonly Tag[],
  on: Day,
): Coverage[] {
  const outcomeIds = new Map(tags.map(({ id, parentId }) => [id, parentId ?? id]));
  const records = [
    ...papers.observations.filter(({ childId, status }) => childId === child.id && status === 'final'),
    ...papers.evaluations
      .filter(({ childId }) => childId === child.id)
      .map(({ periodEnd, tagIds }) => ({ date: periodEnd, tagIds })),
    // A mixed group's plan carries both frameworks' tags.
    ...papers.plans
      .filter((plan) => plan.status === 'evaluated' && tookPart(child.id, plan))
      .map(({ plannedDate = on, tagIds }) => ({
        date: plannedDate,
        tagIds: tagIdsFor(child, plannedDate, tagIds),
      })),
  ].map(({ date, tagIds }) => ({ date, outcomes: tagIds.map((id) => outcomeIds.get(id)) }));

  const rows = tags
    .filter(({ parentId, frameworkId }) => !parentId && frameworkId !== 'nqs')
    .map((tag) => ({
      tag,
      dates: records.flatMap(({ date, outcomes }) => (outcomes.includes(tag.id) ? date : [])).sort(),
    }));
  const inUse = new Set(rows.flatMap(({ tag, dates }) => (dates.length > 0 ? tag.frameworkId : [])));
  if (inUse.size === 0) inUse.add(frameworkFor(child, on));
  return rows.filter(({ tag }) => inUse.has(tag.frameworkId));
}
