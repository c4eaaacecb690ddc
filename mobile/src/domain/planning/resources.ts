import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import upperFirst from 'lodash/upperFirst';

import type { Day } from '../dates';
import type { Plan } from '../records/plan';
import { fold } from '../text';

/** One on each line or, when she typed them all on one, between commas. */
export function resourcesOf({ resources }: Pick<Plan, 'resources'>): string[] {
  return resources
    .split(resources.includes('\n') ? '\n' : /[,;]/)
    .map((item) => upperFirst(item.replace(/^\s*[-•*]/, '').trim()))
    .filter(Boolean);
}

/** Each thing that the plans need, once, with the days it is needed, in the order it is first needed. */
export function resourcesList(plans: readonly Plan[]): { item: string; days: Day[] }[] {
  const needs = plans.flatMap((plan) => resourcesOf(plan).map((item) => ({ item, day: plan.plannedDate })));
  const alike = groupBy(needs, ({ item }) => fold(item));
  return uniqBy(needs, ({ item }) => fold(item)).map(({ item }) => ({
    item,
    days: uniq(alike[fold(item)]?.flatMap(({ day }) => day ?? [])),
  }));
}
