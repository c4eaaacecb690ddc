import escapeRegExp from 'lodash/escapeRegExp';

import type { Child } from '../records/child';

export type Named = Pick<Child, 'id' | 'firstName' | 'lastName'>;

/** The text with "a friend" wherever it named the child. */
export function withoutName(text: string, child: Named, _others: readonly Named[]): string {
  const name = `${escapeRegExp(child.firstName)}(?:\\s+${escapeRegExp(child.lastName)})?`;
  return text.replace(new RegExp(`(?<!\\p{L})${name}(?!\\p{L})`, 'gu'), 'a friend');
}
