import type { CollectionName } from '@fairywren/common';
import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { COLLECTIONS, type Change, type Content, type Filed } from '../collections';
import { newId } from '../ids';
import type { Child } from '../records/child';
import { contentOf, type Stored } from '../stored';
import { safeguarded } from './blend';

/** A conflict copy, and the record that it lost to unless that has been deleted. */
export type Conflict = { collection: CollectionName; copy: Stored; original?: Stored };

export type Choice = 'original' | 'copy' | 'both';

type Fields = Record<string, unknown>;

/** There is only ever one of each of these, so keeping both versions means combining them. */
export const COMBINED: CollectionName[] = ['profile', 'children', 'weeks', 'dailyRecords'];

/** Her own writing, of which both versions are worth keeping. */
const JOINERS: Record<string, string> = {
  needs: '\n',
  detail: '\n',
  text: '\n',
  reflection: '\n\n',
  focus: '; ',
};

/** One that is still open runs to the end of the day. */
function isWithinStay(time: unknown, { arrival, departure, nextDay }: Fields): boolean {
  return (
    `${time}` >= `${arrival}` && (departure === undefined || nextDay === true || `${time}` < `${departure}`)
  );
}

/** The same item, or the same event recorded on both devices. */
function isSame(item: unknown, other: unknown): boolean {
  if (!isPlainObject(item)) return item === other;
  const [a, b] = [item as Fields, other as Fields];
  if (a.arrival && (isWithinStay(a.arrival, b) || isWithinStay(b.arrival, a))) return true;
  return isEqual(omit(a, 'id'), omit(b, 'id'));
}

function combineLists(later: unknown[], earlier: unknown[]): unknown[] {
  const idOf = (item: unknown): unknown => (item as Fields).id ?? item;
  const list = [...later];
  for (const item of earlier) {
    let index = later.findIndex((other) => idOf(other) === idOf(item));
    // An item that both versions hold is no twin of any other.
    if (index < 0)
      index = later.findIndex((other) => isSame(other, item) && !earlier.map(idOf).includes(idOf(other)));
    if (index < 0) list.push(item);
    else list[index] = combine(list[index], item);
  }
  return sortBy(list, 'time', 'arrival');
}

/** The later value, with whatever only the earlier one holds. */
function combine(later: unknown, earlier: unknown, joiner?: string): unknown {
  if (later === undefined || earlier === undefined) return later ?? earlier;
  if (Array.isArray(later)) return combineLists(later, earlier as unknown[]);
  if (typeof later === 'string' && typeof earlier === 'string') {
    if (!joiner || later.includes(earlier)) return later || earlier;
    return earlier.includes(later) ? earlier : earlier + joiner + later;
  }
  if (!isPlainObject(later)) return later;
  const [a, b] = [later as Fields, earlier as Fields];
  const combined = mapValues({ ...b, ...a }, (_, name) => combine(a[name], b[name], JOINERS[name]));
  // "Next day" belongs with the end time that it was set for.
  return 'nextDay' in a && !(a.endTime ?? a.departure) ? { ...combined, nextDay: b.nextDay } : combined;
}

function keptBy(choice: Choice, { collection, copy, original }: Conflict): Content {
  const earlier = { ...contentOf(copy), id: copy.conflictOf ?? copy.id };
  if (!original) return earlier;
  if (choice === 'both' && !COMBINED.includes(collection)) return { ...earlier, id: newId() };
  const kept = choice === 'both' ? (combine(contentOf(original), earlier) as Content) : earlier;
  return collection === 'children' ? safeguarded(kept as Child, original as Child) : kept;
}

/** The changes that settle a conflict her way, or undefined when both versions will not fit in one record. */
export function choose(choice: Choice, conflict: Conflict): Change[] | undefined {
  const { collection, copy } = conflict;
  const dropCopy = { collection, deleteId: copy.id };
  if (choice === 'original') return [dropCopy];
  const record = COLLECTIONS[collection].schema.safeParse(keptBy(choice, conflict)).data;
  return record && [{ collection, record } as Filed, dropCopy];
}
