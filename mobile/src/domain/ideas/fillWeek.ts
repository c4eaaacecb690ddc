import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { weekdayOf, type Day } from '../dates';
import { bestFirst, ideaOf, scoreOf, weighForSlot, type Idea, type Setting, type Weighed } from './rank';
import { isAfterSchool } from './slots';
import { WEIGHTS } from './weights';
import type { Plan } from '../records/plan';

export type Proposal = { date: Day; slotId: string; idea: Idea; alternatives: Idea[] };

type Taken = Pick<Plan, 'childIds' | 'reasons' | 'experienceId'>;
type Place = { setting: Setting; slotId: string; options: Weighed[] };

const ALTERNATIVES = 8;

/** Makes a function that weighs options again in the light of what the week already holds. */
function inLightOf(taken: Taken[]): (options: Weighed[]) => Weighed[] {
  const used = new Set(taken.map(({ experienceId }) => experienceId));
  const served = new Set(taken.flatMap(({ childIds }) => childIds));
  const reasons = taken.flatMap((plan) => plan.reasons);
  const heard = new Set(reasons.map(({ childId }) => childId));
  const uses = new Map<string, number>();
  for (const { sourceId } of reasons) uses.set(sourceId, (uses.get(sourceId) ?? 0) + 1);

  return (options) =>
    options
      .filter(({ experience }) => !used.has(experience.id))
      .map((option) => ({
        ...option,
        merit: option.merit + WEIGHTS.unserved * option.joining.filter(({ id }) => !served.has(id)).length,
        pulls: option.pulls
          .map(({ lead, strength }) => ({
            lead,
            strength:
              strength *
              WEIGHTS.usedLead ** (uses.get(lead.reason.sourceId) ?? 0) *
              (heard.has(lead.reason.childId) ? 1 : WEIGHTS.unheard),
          }))
          .sort((a, b) => b.strength - a.strength),
      }));
}

function emptyPlaces(days: Setting[], plans: readonly Plan[]): Place[] {
  return days.flatMap((setting) =>
    setting.slots
      .filter(
        ({ purpose }) => !isAfterSchool(purpose) || weekdayOf(setting.day) <= 5 || setting.slots.length === 1,
      )
      .filter(
        ({ id }) => !plans.some(({ plannedDate, slotId }) => plannedDate === setting.day && slotId === id),
      )
      .map((slot) => ({
        setting,
        slotId: slot.id,
        // She accepts a week in one tap, so nothing in it may depend on her noticing a substitute.
        options: weighForSlot(setting, slot).filter(({ cautions }) =>
          cautions.every(({ kind }) => kind !== 'allergen'),
        ),
      })),
  );
}

/**
 * Proposes an experience for each empty place. The best pairing of place and experience is settled first, so
 * an experience lands on the day when most of the children it follows are there.
 */
export function fillWeek(days: Setting[], plans: readonly Plan[]): Proposal[] {
  const places = emptyPlaces(days, plans);
  const taken: Taken[] = [...plans];
  const chosen = new Map<Place, Idea>();

  while (chosen.size < places.length) {
    const reweigh = inLightOf(taken);
    const pairings = places
      .filter((place) => !chosen.has(place))
      .flatMap((place) => reweigh(place.options).map((option) => ({ place, option })));
    const best = maxBy(pairings, ({ option }) => scoreOf(option));
    if (!best) break;
    const idea = ideaOf(best.option, best.place.setting);
    chosen.set(best.place, idea);
    taken.push({ ...idea, experienceId: idea.experience.id });
  }

  const reweigh = inLightOf(taken);
  return sortBy([...chosen], ([place]) => places.indexOf(place)).map(
    ([{ setting, slotId, options }, idea]) => ({
      date: setting.day,
      slotId,
      idea,
      alternatives: bestFirst(reweigh(options))
        .slice(0, ALTERNATIVES)
        .map((option) => ideaOf(option, setting)),
    }),
  );
}

/** Puts in the next alternative that is not proposed elsewhere. Swapping on comes back round to the first. */
export function swapped(proposals: readonly Proposal[], index: number): Proposal[] {
  const inUse = new Set(proposals.map(({ idea }) => idea.experience.id));
  return proposals.map((proposal, at) => {
    const next = at === index && proposal.alternatives.find(({ experience }) => !inUse.has(experience.id));
    if (!next) return proposal;
    const rest = proposal.alternatives.filter((other) => other !== next);
    return { ...proposal, idea: next, alternatives: [...rest, proposal.idea] };
  });
}
