import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import type { Day } from '../dates';
import { ideaOf, ideasOf, type Idea } from './idea';
import { bestFirst, scaled, scoreOf, weighForSlot, type Setting, type Weighed } from './rank';
import { WEIGHTS } from './weights';
import type { Experience } from '../records/experience';
import type { Plan } from '../records/plan';

export type Proposal = { date: Day; slotId: string; idea: Idea; alternatives: Idea[] };

type Taken = Pick<Plan, 'childIds' | 'reasons' | 'plannedDate'> & { experience?: Experience };
type Place = { setting: Setting; slotId: string; options: Weighed[] };

const ALTERNATIVES = 8;

function isTooAlike(one: Experience, other: Experience): boolean {
  const topics = other.topicIds.slice(0, 2);
  return (
    (one.mess === 'lots' && other.mess === 'lots') ||
    one.topicIds.slice(0, 2).some((id) => topics.includes(id))
  );
}

/** Makes a function that weighs a place's options again in the light of what the week already holds. */
function inLightOf(taken: Taken[], days: Setting[]): (place: Place) => Weighed[] {
  const used = new Set(taken.map(({ experience }) => experience?.id));
  const topics = countBy(taken.flatMap(({ experience }) => experience?.topicIds[0] ?? []));
  const served = new Set(taken.flatMap(({ childIds }) => childIds));
  const reasons = taken.flatMap((plan) => plan.reasons);
  const heard = new Set(reasons.map(({ childId }) => childId));
  const uses = countBy(reasons, 'sourceId');
  const daysHere = countBy(
    days.flatMap(({ attendees }) => attendees),
    'id',
  );
  const voiceOf = (childId?: string): number =>
    heard.has(childId) ? 1 : WEIGHTS.unheard + WEIGHTS.fewDays / (daysHere[childId ?? ''] ?? days.length);

  return ({ setting, options }) => {
    const thatDay = taken.flatMap(
      ({ plannedDate, experience }) => (plannedDate === setting.day && experience) || [],
    );
    return options
      .filter(({ experience }) => !used.has(experience.id))
      .map(({ experience, joining, cautions, merit, pulls }) => ({
        experience,
        joining,
        cautions,
        merit:
          merit +
          WEIGHTS.unserved * joining.filter(({ id }) => !served.has(id)).length +
          WEIGHTS.sameTopic * (topics[experience.topicIds[0] ?? ''] ?? 0) +
          WEIGHTS.sameDay * thatDay.filter((other) => isTooAlike(experience, other)).length,
        pulls: pulls
          .filter(({ aside, lead }) => !aside || !uses[lead.reason.sourceId])
          .map((pull) => {
            const { sourceId, childId } = pull.lead.reason;
            return scaled(pull, WEIGHTS.usedLead ** (uses[sourceId] ?? 0) * voiceOf(childId));
          })
          .sort((a, b) => b.strength - a.strength),
      }));
  };
}

function emptyPlaces(days: Setting[], plans: readonly Plan[]): Place[] {
  return days.flatMap((setting) =>
    setting.slots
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
  const taken: Taken[] = plans.map((plan) => ({
    ...plan,
    experience: days[0]?.candidates.find(({ experience }) => experience.id === plan.experienceId)?.experience,
  }));
  const chosen = new Map<Place, Weighed>();
  // Scores only fall as the week fills, so a place whose last best cannot win need not be weighed again.
  const ceilings = new Map(places.map((place) => [place, Infinity]));

  while (ceilings.size > 0) {
    const reweigh = inLightOf(taken, days);
    let best: { place: Place; option: Weighed; score: number } | undefined;
    for (const [place, ceiling] of sortBy([...ceilings], ([, score]) => -score)) {
      if (best && best.score >= ceiling) break;
      const option = maxBy(reweigh(place), scoreOf);
      const score = option ? scoreOf(option) : -Infinity;
      ceilings.set(place, score);
      if (option && score > (best?.score ?? -Infinity)) best = { place, option, score };
    }
    if (!best) break;
    ceilings.delete(best.place);
    chosen.set(best.place, best.option);
    taken.push({ ...ideaOf(best.option, best.place.setting), plannedDate: best.place.setting.day });
  }

  const reweigh = inLightOf(taken, days);
  const said = new Set<string>();
  return places.flatMap((place) => {
    const { setting, slotId } = place;
    const option = chosen.get(place);
    if (!option) return [];
    const idea = ideaOf(option, setting, said);
    const alternatives = ideasOf(bestFirst(reweigh(place)).slice(0, ALTERNATIVES), setting, new Set(said));
    return { date: setting.day, slotId, idea, alternatives };
  });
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
