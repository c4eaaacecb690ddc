import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { dayName, daysBetween, type Day } from '../dates';
import { ageCautions, attendeesOf, cautionsFor, suits, type Attendee, type Caution } from './cautions';
import { isOverlooked } from './learners';
import type { Candidate, Lead, Pull, Situation } from './situation';
import { invitedTo, isAfterSchool, isSchoolDay, type Slot } from './slots';
import { DAYS, WEIGHTS } from './weights';
import type { Child } from '../records/child';
import type { Experience } from '../records/experience';
import type { Tag } from '../records/tag';

/** A day, with what every experience is weighed against worked out once. */
export type Setting = Situation & {
  day: Day;
  daysAhead: number;
  dayName: string;
  season: Experience['seasons'][number];
  attendees: Attendee[];
  schoolDay: boolean;
};

const SOUTHERN_SEASONS = ['summer', 'autumn', 'winter', 'spring'] as const;

export function settingOf(situation: Situation, day: Day, present: readonly Child[]): Setting {
  return {
    ...situation,
    day,
    daysAhead: daysBetween(situation.today, day),
    dayName: day === situation.today ? 'today' : `on ${dayName(day)}`,
    season: SOUTHERN_SEASONS[Math.floor(Number(day.slice(5, 7)) / 3)] ?? 'summer',
    attendees: attendeesOf(present, day),
    schoolDay: isSchoolDay(day, situation.slots),
  };
}

/** An experience, weighed for a day. */
export type Weighed = Pick<Candidate, 'experience' | 'pulls'> & {
  joining: Attendee[];
  cautions: Caution[];
  /** Its worth apart from the leads it follows. */
  merit: number;
};

export function quietOutcome(
  { tagIds }: Experience,
  { id }: Attendee,
  { learners }: Setting,
): Tag | undefined {
  return learners[id]?.quietOutcomes.find((outcome) => tagIds.some((tagId) => tagId.startsWith(outcome.id)));
}

function seasonWeight({ seasons }: Experience, { season }: Setting): number {
  if (seasons.length === 0) return 0;
  return seasons.includes(season) ? WEIGHTS.inSeason : WEIGHTS.outOfSeason;
}

export function scaled(pull: Pull, factor: number): Pull {
  return { ...pull, strength: pull.strength * factor };
}

export function weigh(candidate: Candidate, setting: Setting, invited: Attendee[]): Weighed {
  const { experience, plannedIn } = candidate;
  const joining = invited.filter((attendee) => suits(experience, attendee));
  const here = candidate.pulls.flatMap((pull) => {
    const { childId } = pull.lead.reason;
    if (childId && !joining.some(({ id }) => id === childId)) return [];
    return isOverlooked(setting.learners[childId ?? '']) ? scaled(pull, WEIGHTS.overlooked) : pull;
  });
  // Two loose connections do not add up to a good reason.
  const direct = here.filter(({ aside }) => !aside);
  const pulls = direct.length > 0 ? direct : here.slice(0, 1);
  const cautions = [
    ...cautionsFor(candidate.exposure, setting.attendees),
    ...ageCautions(experience, invited),
  ];
  const gap = Math.min(DAYS.variety, ...plannedIn.map((days) => Math.abs(days - setting.daysAhead)));
  const share = (attendees: Attendee[]): number => attendees.length / Math.max(1, invited.length);
  const merit = sum([
    WEIGHTS.wholeGroup * share(joining),
    WEIGHTS.quietOutcome * share(joining.filter((attendee) => quietOutcome(experience, attendee, setting))),
    WEIGHTS.overlooked * share(joining.filter(({ id }) => isOverlooked(setting.learners[id]))),
    (WEIGHTS.ownAges * uniqBy(joining, 'band').length) / Object.keys(experience.variations).length,
    candidate.favourite ? WEIGHTS.favourite : 0,
    experience.noPreparation ? WEIGHTS.noPreparation : 0,
    experience.kind === 'need' && pulls.length === 0 ? WEIGHTS.unneeded : 0,
    seasonWeight(experience, setting),
    WEIGHTS.justPlanned * (1 - gap / DAYS.variety),
    cautions.some(({ substitute }) => substitute) ? WEIGHTS.substitute : 0,
    cautions.some(({ kind }) => kind === 'smallParts') ? WEIGHTS.smallParts : 0,
  ]);
  return { experience, pulls, joining, cautions, merit };
}

export function canSuggest({ joining, cautions }: Weighed): boolean {
  return joining.length > 0 && !cautions.some(({ rulesOut }) => rulesOut);
}

function belongsIn({ purpose }: Slot, { slotId, place }: Experience): boolean {
  if (isAfterSchool(purpose)) return true;
  if (isAfterSchool(slotId)) return false;
  return purpose === undefined || purpose === slotId || purpose === place;
}

/** What could be suggested for one of her slots. */
export function weighForSlot(setting: Setting, slot: Slot): Weighed[] {
  const invited = invitedTo(slot.purpose, setting);
  const allAtSchool = invited.every(({ band }) => band === 'school');
  return setting.candidates
    .filter(({ experience }) => allAtSchool || belongsIn(slot, experience))
    .map((candidate) => {
      const weighed = weigh(candidate, setting, invited);
      const onTopic = candidate.topicIds.slice(0, 2).some((id) => slot.topicIds?.includes(id));
      const atHome = candidate.experience.slotId === slot.purpose;
      return {
        ...weighed,
        merit: weighed.merit + (onTopic ? WEIGHTS.slotTopic : 0) + (atHome ? WEIGHTS.ownSlot : 0),
      };
    })
    .filter(canSuggest);
}

/** Each child's strongest lead counts in full, so two children's leads outweigh two of one child's. */
export function scoreOf({ merit, pulls }: Weighed): number {
  const counted = new Map<string | undefined, number>();
  return (
    merit +
    sumBy(pulls, ({ lead: { reason }, strength }) => {
      const before = counted.get(reason.childId) ?? 0;
      counted.set(reason.childId, before + 1);
      return strength * WEIGHTS.furtherLead ** before;
    })
  );
}

export function bestFirst(options: Weighed[]): Weighed[] {
  return sortBy(options, [(option) => -scoreOf(option), ({ experience }) => experience.id]);
}

/** Best first, but a lead or a topic counts for less each time it has come higher up, so none fills the list. */
export function varied(options: Weighed[]): Weighed[] {
  const uses = new Map<Lead | string, number>();
  const earlierUses = (used: Lead | string): number => {
    const before = uses.get(used) ?? 0;
    uses.set(used, before + 1);
    return before;
  };
  return bestFirst(
    bestFirst(options).map((option) => ({
      ...option,
      merit:
        option.merit + WEIGHTS.sameTopic * earlierUses(option.experience.topicIds[0] ?? option.experience.id),
      pulls: option.pulls.map((pull) => scaled(pull, WEIGHTS.listedLead ** earlierUses(pull.lead))),
    })),
  );
}

/** Every experience, each weighed for the children who are there at its time of day. */
export function weighAll(setting: Setting): Weighed[] {
  return setting.candidates.map((candidate) => {
    const invited = invitedTo(candidate.experience.slotId, setting);
    return weigh(candidate, setting, invited.length > 0 ? invited : setting.attendees);
  });
}
