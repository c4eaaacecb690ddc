import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';

import { distinctName } from '../children';
import { daysBetween, type Day } from '../dates';
import { currentFocuses, focusLabels } from './focuses';
import type { FollowUp } from './followUps';
import { closeness, isAside, type Listing } from './library';
import { sentenceFor, type Cause } from './sentences';
import type { Lead, Pull } from './situation';
import type { Subject } from './subject';
import { DAYS, WEIGHTS } from './weights';
import type { Child } from '../records/child';
import type { Observation } from '../records/observation';
import type { Reason } from '../records/plan';

/** The share of its weight that a lead keeps however old it is. A goal holds until she rests it. */
const LASTING: Record<Reason['kind'], number> = {
  observation: 0.2,
  evaluation: 0.5,
  suggestion: 0.5,
  interest: 0.5,
  goal: 1,
};

/** A child's latest few open observations speak for the rest. */
const OBSERVATIONS_EACH = 3;

type Sources = {
  children: readonly Child[];
  /** Latest first. */
  followUps: readonly FollowUp[];
  observations: readonly Observation[];
  today: Day;
};

export function leadsOf(
  { children, followUps, observations, today }: Sources,
  read: (cause: Cause) => Subject,
): Lead[] {
  const names = new Map(children.map((child) => [child.id, distinctName(child, children)]));

  function leadOf(sourceId: string, source: Cause): Lead {
    const { kind, childId, date } = source;
    const subject = read(source);
    const freshness = 0.5 ** (Math.max(0, daysBetween(date, today)) / DAYS.halfLife);
    return {
      reason: { kind, sourceId, childId },
      subject,
      weight: WEIGHTS.lead[kind] * (LASTING[kind] + (1 - LASTING[kind]) * freshness),
      sentence: sentenceFor({ ...source, childName: names.get(childId ?? '') }, subject, today),
    };
  }

  const focuses = children.flatMap((child) =>
    currentFocuses(child).map(({ kind, id, label, since, source }) => {
      // Seeing an interest again makes it recent again.
      const seen = observations.filter(({ focusIds }) => focusIds.includes(id)).map(({ date }) => date);
      return leadOf(id, {
        kind,
        childId: child.id,
        text: label,
        source,
        date: max([since, ...seen]) ?? since,
      });
    }),
  );
  const open = Object.values(groupBy(followUps, ({ kind, childIds }) => kind + childIds[0]))
    .flatMap((alike) => (alike[0]?.kind === 'observation' ? alike.slice(0, OBSERVATIONS_EACH) : alike))
    .flatMap(({ kind, id, childIds: [childId], text, date, filed }) => {
      if (kind === 'overdue' || kind === 'done') return [];
      const child = children.find((one) => one.id === childId);
      const linkedIds = filed.collection === 'observations' ? filed.record.focusIds : [];
      return leadOf(id, { kind, childId, text, date, focuses: child && focusLabels(child, linkedIds) });
    });
  return [...focuses, ...open];
}

export function pullsOn(listing: Listing, leads: Lead[]): Pull[] {
  const pulls: Pull[] = [];
  for (const lead of leads) {
    const fit = closeness(lead.subject, listing);
    if (fit > 0) pulls.push({ lead, strength: lead.weight * fit, aside: isAside(fit, lead.reason.kind) });
  }
  return sortBy(pulls, [({ strength }) => -strength, ({ lead }) => lead.reason.sourceId]);
}
