import sumBy from 'lodash/sumBy';

import type { Entry } from '../../domain/stored';
import type { Bucket } from '../records';

/** Android cannot read back a row of 2 MB, and one save should write little. */
const ROW_BYTES = 200_000;

const encoder = new TextEncoder();
const sizes = new WeakMap<Entry, number>();

function sizeOf(entry: Entry): number {
  const size = sizes.get(entry) ?? encoder.encode(JSON.stringify(entry)).length + 1;
  sizes.set(entry, size);
  return size;
}

/**
 * Shares a bucket's entries among its rows. A row with no change keeps its identity. An entry only ever
 * moves to a new, later row, so if a save is cut short the later of two copies is the right one.
 */
export function arrangeRows(previous: Entry[][], bucket: Bucket): Entry[][] {
  const evicted: Entry[] = [];
  const rows = previous.map((row) => {
    if (row.every((entry) => bucket[entry.id] === entry)) return row;
    const current = row.flatMap((entry) => bucket[entry.id] ?? []);
    if (current.length === 1 || sumBy(current, sizeOf) <= ROW_BYTES) return current;
    evicted.push(...current.filter((entry) => !row.includes(entry)));
    return current.filter((entry) => row.includes(entry));
  });

  const placed = new Set(previous.flat().map((entry) => entry.id));
  const waiting = [...evicted, ...Object.values(bucket).filter((entry) => !placed.has(entry.id))];
  if (waiting.length === 0) return rows;

  let open = evicted.length > 0 ? [] : [...(rows.pop() ?? [])];
  let size = sumBy(open, sizeOf);
  rows.push(open);
  for (const entry of waiting) {
    if (open.length > 0 && size + sizeOf(entry) > ROW_BYTES) {
      open = [];
      size = 0;
      rows.push(open);
    }
    open.push(entry);
    size += sizeOf(entry);
  }
  return rows;
}
