import takeWhile from 'lodash/takeWhile';
import upperFirst from 'lodash/upperFirst';

import { wordSet } from '../text';
import { listed, phraseFinder } from './phrases';
import { sift } from './reader';
import { isPastTense } from './words';

const findCues = phraseFinder(
  listed(`love, adore, obsessed with, obsessed w, obsession with, fascinated by, fascinated with, interested in,
    intrigued by, captivated by, mesmerised by, curious about, keen on, mad about, crazy about, really into, right into,
    all about`).map((cue) => [cue, true] as const),
);

const LEAD_INS = wordSet('a an the his her their my our new watching playing looking with at');
const ENDS =
  wordSet(`and but or so to of in on at by for from with when while as because that this these those which
  how what why where it them him me us you he she they we i is was are being having getting going doing every all
  today again lately now next more most very too outside inside
  mum mummy dad daddy nan nanna pop grandma grandpa brother sister friend friends lunch idea`);
const LONGEST = 3;

/** What she says that a child loves, in her own words: "fascinated by the ceiling fan" gives "Ceiling fan". */
export function enthusiasmsIn(text: string, names: readonly string[]): string[] {
  const { words, unwelcome } = sift(text, names);
  return findCues(words).flatMap(({ last }) => {
    const rest = words.slice(last + 1);
    const thing = takeWhile(
      rest.slice(takeWhile(rest, ({ plain }) => LEAD_INS.has(plain)).length),
      (word) =>
        /^\p{L}/u.test(word.stem) && !ENDS.has(word.plain) && !isPastTense(word) && !unwelcome.has(word),
    );
    return thing[0] && thing.length <= LONGEST
      ? upperFirst(text.slice(thing[0].start, thing.at(-1)?.end))
      : [];
  });
}
