import sortBy from 'lodash/sortBy';

import { ideasOf, type Idea } from './idea';
import { closeness } from './library';
import { canSuggest, varied, weighAll, type Setting } from './rank';
import type { Reader } from './reader';
import type { Candidate } from './situation';
import { subjectOf } from './subject';
import { wordsOf, type Word } from './words';
import type { AgeBand, Experience } from '../records/experience';

export type Filters = {
  childId?: string;
  age?: AgeBand;
  place?: 'inside' | 'outside';
  /** At most this long. */
  minutes?: number;
  mess?: Experience['mess'];
  preparation?: 'none';
  /** From '1' to '5', in either learning framework. */
  outcome?: string;
};

export type Shelf = 'suggested' | 'favourites' | 'own';

function passes(
  experience: Experience,
  { age, place, minutes, mess, preparation, outcome }: Filters,
): boolean {
  return (
    (!age || age in experience.variations) &&
    (!place || [place, 'either'].includes(experience.place)) &&
    (!minutes || experience.minutes <= minutes) &&
    (!mess || experience.mess === mess) &&
    (!preparation || experience.noPreparation) &&
    (!outcome || experience.tagIds.some((id) => id.match(/^(?:eylf|mtop)-(\d)/)?.[1] === outcome))
  );
}

/** Makes a measure of how well an experience answers a search, by its words or by its topic. 0 is not at all. */
function searchFor(query: string, read: Reader): (candidate: Candidate) => number {
  const wanted = wordsOf(query).filter(({ plain }) => /[\p{L}\p{N}]/u.test(plain));
  const subject = subjectOf(query, read);
  const holdsAll = (words: Word[]): boolean =>
    wanted.every(({ plain, stem }) =>
      words.some((word) => word.stem === stem || word.plain.startsWith(plain)),
    );
  return (candidate) => {
    const fit = closeness(subject, candidate);
    const inWords = holdsAll(candidate.searchWords());
    const inTitle = inWords && holdsAll(wordsOf(candidate.experience.title));
    return fit + (inWords ? 0.3 : 0) + (inTitle ? 1 : 0);
  };
}

type Browsing = { query: string; shelf: Shelf; filters: Filters };

/**
 * The library for a day, best first. What she asks for by name or from a shelf of her own is listed even when
 * it cannot be suggested that day: last, and with the reason.
 */
export function browse(setting: Setting, { query, shelf, filters }: Browsing, read: Reader): Idea[] {
  const { childId } = filters;
  const isSearch = query.trim() !== '';
  const relevanceOf = isSearch ? searchFor(query, read) : (): number => 1;
  const relevance = new Map(
    setting.candidates.map((candidate) => [candidate.experience, relevanceOf(candidate)]),
  );

  const candidates = setting.candidates
    .filter(({ own, favourite }) => ({ suggested: true, favourites: favourite, own })[shelf])
    .filter(({ experience }) => relevance.get(experience));
  const options = weighAll({ ...setting, candidates })
    .filter(({ joining }) => !childId || joining.some(({ id }) => id === childId))
    .filter(
      (option) => canSuggest(option) || isSearch || shelf !== 'suggested' || setting.attendees.length === 0,
    )
    .map((option) => ({
      ...option,
      pulls: option.pulls.filter(({ lead }) => !childId || lead.reason.childId === childId),
    }));

  // Filtering comes last, so that it takes ideas away and never reorders them.
  const listed = sortBy(
    varied(options).filter(({ experience }) => passes(experience, filters)),
    [(option) => !canSuggest(option), ({ experience }) => -(relevance.get(experience) ?? 0)],
  );
  return ideasOf(listed, setting);
}
