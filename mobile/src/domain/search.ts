import type { Filed } from './collections';
import { fold } from './text';

/** The fields, at any depth of any record, that hold her own words. */
const WORDS = new Set([
  'analysis',
  'awardLine',
  'caption',
  'detail',
  'experiences',
  'firstName',
  'focus',
  'followUp',
  'intention',
  'label',
  'lastName',
  'materials',
  'name',
  'narrative',
  'needs',
  'nextSteps',
  'note',
  'rationale',
  'reflection',
  'resources',
  'setting',
  'steps',
  'summary',
  'text',
  'theme',
  'title',
]);

const LEAD_IN = 30;

function textsIn(value: unknown, field: string): string[] {
  if (typeof value === 'string') return value && WORDS.has(field) ? [value] : [];
  if (Array.isArray(value)) return value.flatMap((item) => textsIn(item, field));
  return value && typeof value === 'object'
    ? Object.entries(value).flatMap(([name, inner]) => textsIn(inner, name))
    : [];
}

/** Everything she wrote in a record. */
export function wordsOf(record: Filed['record']): string {
  return textsIn(record, '').join(' · ');
}

/** The text from just before the first place where it matches a folded word. */
export function snippet(text: string, words: readonly string[]): string {
  const tidy = text.replace(/\s+/g, ' ');
  const places = words.map((word) => fold(tidy).indexOf(word)).filter((place) => place >= 0);
  const start = places.length > 0 ? tidy.lastIndexOf(' ', Math.min(...places) - LEAD_IN) : -1;
  return start > LEAD_IN / 2 ? `…${tidy.slice(start + 1)}` : tidy;
}
