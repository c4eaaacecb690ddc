import { customAlphabet } from 'nanoid/non-secure';

import { today, type Day } from './dates';

const randomPart = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 12);

/** An id starts with the month it was made in, which decides the storage row its record lives in. */
export function newId(day: Day = today()): string {
  return `${day.slice(0, 7)}-${randomPart()}`;
}
