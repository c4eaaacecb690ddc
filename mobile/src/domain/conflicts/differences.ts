import castArray from 'lodash/castArray';
import compact from 'lodash/compact';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import isObject from 'lodash/isObject';
import lowerCase from 'lodash/lowerCase';
import union from 'lodash/union';
import upperFirst from 'lodash/upperFirst';

import { formatDay, WEEKDAY_NAMES, type Weekday } from '../dates';
import { timelineOf } from '../day/timeline';
import { ALLERGEN_NAMES, type Allergen } from '../records/allergens';
import { blankDailyRecord } from '../records/dailyRecord';
import { day } from '../records/fields';

/** A field in her words. Of a list, only the items that the other version lacks are given. */
type Difference = { label: string; later: string[]; earlier: string[]; inBoth: number };

/** What a child, tag or other linked thing is called, if it still exists. */
type NameOf = (id: string) => string | undefined;

/** For the fields whose names are not already her words for them. */
const LABELS: Record<string, string> = {
  active: 'In care',
  analysis: 'Analysis of learning',
  attendances: 'Arrivals and departures',
  blocks: 'Words and pictures',
  childId: 'Child',
  childIds: 'Children',
  consents: 'Consent',
  contacts: 'Family contacts',
  display: 'Other families and wall displays',
  displayName: 'Your name',
  dob: 'Date of birth',
  evaluationId: 'Linked evaluation',
  experienceId: 'From the library',
  extendsPlanId: 'Extends',
  favouriteExperienceIds: 'Favourite experiences',
  focusIds: 'Interests and goals',
  followUp: 'Follow-up note',
  letGoOn: 'Follow-up let go on',
  narrative: 'What happened',
  needs: 'Needs and allergies',
  nodes: 'Branches',
  observationIds: 'Linked observations',
  parentId: 'Part of',
  participants: 'Who took part',
  reasons: 'Why it was planned',
  schoolFrom: 'At school from',
  slotId: 'Part of the day',
  slots: 'Parts of the day',
  social: 'Social media',
  sources: 'Made from',
  suggestions: 'Family suggestions',
  tagIds: 'Outcomes and tags',
  text: 'Your reflection',
};

/** What leads in to a part of a list's item. */
const LEAD_INS: Record<string, string> = {
  letGoOn: 'let go',
  on: 'recorded',
  restingSince: 'resting since',
  since: 'since',
};

const CODED = /^(type|status|kind|role|place|mess|seasons|themeId|templateId|topicIds)$/;
/** Photos are shown as pictures, and the rest are not things that she would read. */
const UNSAID = /^(id|householdId|collection|source|color|x|y|crop|rotation)$|photoIds?$/i;

function labelOf(name: string): string {
  return LABELS[name] ?? upperFirst(lowerCase(name.replace(/Id(s?)$/, '$1')));
}

function say(value: unknown, name: string, nameOf: NameOf): string {
  if (Array.isArray(value)) return compact(value.map((item) => say(item, name, nameOf))).join(' · ');
  if (isObject(value)) {
    const parts = Object.entries(value).map(([part, held]: [string, unknown]) => {
      if (UNSAID.test(part)) return '';
      if (typeof held === 'boolean' && part !== 'given') return held ? lowerCase(part) : '';
      return compact([LEAD_INS[part], say(held, part, nameOf)]).join(' ');
    });
    return upperFirst(compact(parts).join(' · '));
  }
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  const text = String(value);
  if (name.endsWith('Days')) return WEEKDAY_NAMES[value as Weekday];
  if (name.startsWith('allergen')) return ALLERGEN_NAMES[value as Allergen];
  if (CODED.test(name)) return upperFirst(lowerCase(text));
  if (/Ids?$/.test(name)) return nameOf(text) ?? 'Something since deleted';
  return day.safeParse(text).success ? formatDay(text) : text;
}

function itemsOf(value: unknown): unknown[] {
  return value === undefined || value === '' ? [] : castArray(value);
}

function linesOf(items: unknown[], name: string, nameOf: NameOf): string[] {
  if (name === 'entries' || name === 'attendances') {
    return timelineOf({ ...blankDailyRecord('', ''), [name]: items }).map(({ time, title, note }) =>
      compact([`${time} ${title}`, note]).join(': '),
    );
  }
  return items.flatMap((item) => {
    if (name === 'sources') return say((item as { id: string }).id, 'sourceId', nameOf);
    if (name !== 'consents' && name !== 'variations') return say(item, name, nameOf);
    return Object.entries(item as object).map(
      ([part, held]) => `${labelOf(part)}: ${say(held, part, nameOf)}`,
    );
  });
}

/** The fields in which two versions of a record differ. */
export function differences(
  later: Record<string, unknown>,
  earlier: Record<string, unknown>,
  nameOf: NameOf,
): Difference[] {
  return union(Object.keys(later), Object.keys(earlier)).flatMap((name) => {
    const [laterItems, earlierItems] = [itemsOf(later[name]), itemsOf(earlier[name])];
    if (UNSAID.test(name) || isEqual(laterItems, earlierItems)) return [];
    const onlyLater = differenceWith(laterItems, earlierItems, isEqual);
    const onlyEarlier = differenceWith(earlierItems, laterItems, isEqual);
    const reordered = onlyLater.length + onlyEarlier.length === 0;
    return {
      label: labelOf(name),
      later: linesOf(reordered ? laterItems : onlyLater, name, nameOf),
      earlier: linesOf(reordered ? earlierItems : onlyEarlier, name, nameOf),
      inBoth: reordered ? 0 : laterItems.length - onlyLater.length,
    };
  });
}
