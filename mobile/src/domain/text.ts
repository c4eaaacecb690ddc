import deburr from 'lodash/deburr';
import truncate from 'lodash/truncate';

/** The form in which typed text is compared: no case, Latin accents, curly apostrophes or stray spaces. */
export function fold(text: string): string {
  return deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** Makes a test for whether a text holds every word of the query. */
export function matcher(query: string): (text: string) => boolean {
  const words = fold(query).split(' ');
  return (text) => {
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}

/** "Mia", "Mia and Jack", "Mia, Jack and Isla". */
export function joinWords(words: readonly string[], conjunction = 'and'): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`;
}

const NUMBERS = new Intl.NumberFormat('en-AU');

/** "1 photo", "2 photos". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${NUMBERS.format(count)} ${count === 1 ? one : many}`;
}

/** The start of a text on one line, cut between words. */
export function excerpt(text: string, length = 140): string {
  return truncate(
    text
      .slice(0, length * 2)
      .replace(/\s+/g, ' ')
      .trim(),
    { length, separator: ' ', omission: '…' },
  );
}

/** A word list that is written as running text. */
export function wordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}
