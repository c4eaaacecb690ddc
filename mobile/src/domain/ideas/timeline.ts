import { addMonths } from 'date-fns/addMonths';
import range from 'lodash/range';

import { fromDay, mondayOf, shiftDay, toDay, type Day } from '../dates';

export type Unit = 'week' | 'month';

/** A period, and the first day of each of its columns. */
export type Timeline = { start: Day; end: Day; columns: Day[] };

const COLUMNS = 12;

/** Twelve weeks or months that end with today's, or that many pages of twelve earlier. */
export function timelineOf(today: Day, unit: Unit, pagesBack: number): Timeline {
  const startOf = (column: number): Day => {
    const offset = column + 1 - COLUMNS * (pagesBack + 1);
    return unit === 'week'
      ? shiftDay(mondayOf(today), offset * 7)
      : toDay(addMonths(fromDay(today.slice(0, 7)), offset));
  };
  return { start: startOf(0), end: shiftDay(startOf(COLUMNS), -1), columns: range(COLUMNS).map(startOf) };
}

/** How many of the dates fall in each column. */
export function countsAlong({ columns, end }: Timeline, dates: readonly Day[]): number[] {
  return columns.map((first, at) => {
    const next = columns[at + 1] ?? shiftDay(end, 1);
    return dates.filter((date) => date >= first && date < next).length;
  });
}
