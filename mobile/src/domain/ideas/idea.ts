import compact from 'lodash/compact';
import lowerFirst from 'lodash/lowerFirst';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { AGE_BANDS, type Experience } from '../records/experience';
import type { Reason } from '../records/plan';
import { joinWords } from '../text';
import type { Caution } from './cautions';
import { overlookedSentence } from './learners';
import { canSuggest, quietOutcome, varied, weighAll, weighForSlot, type Setting, type Weighed } from './rank';
import type { Pull } from './situation';

export type Idea = {
  experience: Experience;
  /** The children who are there at that time of day, and whose age it suits. */
  childIds: string[];
  reasons: Reason[];
  /** For the educator only: it can name goals. */
  why: string;
  cautions: Caution[];
};

const MOST_LEADS = 3;

/** With no lead to follow, the reason is how it works for the youngest child. */
function howItSuits({ experience, joining }: Weighed): string {
  const youngest = minBy(joining, ({ band }) => AGE_BANDS.indexOf(band));
  const variation = youngest && experience.variations[youngest.band];
  const everyone = `Suits ${joinWords(joining.map(({ name }) => name))}.`;
  if (!variation) return everyone;
  return `${joining.length > 1 ? `${everyone} ` : ''}At ${youngest.name}’s age: ${lowerFirst(variation)}`;
}

function explain(weighed: Weighed, pulls: Pull[], setting: Setting, said: Set<string>): string {
  const { experience, joining } = weighed;
  const named = joining.filter(({ id }) => pulls.some(({ lead }) => lead.reason.childId === id));
  const quiet = joining.map((attendee) => {
    const outcome = pulls.length === 0 && quietOutcome(experience, attendee, setting);
    return outcome && `The ${outcome.label} outcome has not come up lately for ${attendee.name}.`;
  });
  const overlooked = (pulls.length > 0 ? named : joining).map(({ id, name }) =>
    overlookedSentence(name, setting.learners[id]),
  );
  const remark = compact([...quiet, ...overlooked]).find((sentence) => !said.has(sentence));
  if (remark) said.add(remark);
  return compact([
    ...uniq(pulls.map(({ lead }) => lead.sentence)),
    pulls[0]?.aside && 'This branches out from there.',
    named.length > 1 && `${named.length === 2 ? 'Both' : 'All three'} are here ${setting.dayName}.`,
    remark,
    pulls.length === 0 && howItSuits(weighed),
    experience.seasons.includes(setting.season) && `Good in ${setting.season}.`,
  ]).join(' ');
}

/** Ideas that are read together share `said`, so that a remark about a child is made once and does not nag. */
export function ideaOf(weighed: Weighed, setting: Setting, said = new Set<string>()): Idea {
  const spoken = uniqBy(weighed.pulls, ({ lead }) => lead.reason.childId).slice(0, MOST_LEADS);
  return {
    experience: weighed.experience,
    childIds: weighed.joining.map(({ id }) => id),
    // Only what she was told about is linked, since a link closes a follow-up.
    reasons: spoken.map(({ lead }) => lead.reason),
    why: canSuggest(weighed) ? explain(weighed, spoken, setting, said) : '',
    cautions: weighed.cautions,
  };
}

export function ideasOf(options: Weighed[], setting: Setting, said = new Set<string>()): Idea[] {
  return options.map((option) => ideaOf(option, setting, said));
}

/** Suggestions for a day, or for one slot of it, best first. The same situation always gives the same list. */
export function rankIdeas(setting: Setting, slotId?: string): Idea[] {
  const slot = setting.slots.find(({ id }) => id === slotId);
  const inSlot = slot ? weighForSlot(setting, slot) : [];
  return ideasOf(varied(inSlot.length > 0 ? inSlot : weighAll(setting).filter(canSuggest)), setting);
}
