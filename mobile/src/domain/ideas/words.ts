import { stem } from 'porter2';

import { fold, wordSet } from '../text';

/** A word or a punctuation mark, and where it sits in its text. */
export type Word = { typed: string; plain: string; stem: string; start: number; end: number };

function wordPairs(pairs: string): Map<string, string> {
  return new Map([...wordSet(pairs)].map((pair) => pair.split('>') as [string, string]));
}

const IRREGULAR_PAST = wordPairs(`built>build drew>draw threw>throw took>take made>make sang>sing dug>dig
  hid>hide ran>run rode>ride spun>spin swung>swing swam>swim flew>fly blew>blow grew>grow wrote>write
  told>tell gave>give got>get went>go kept>keep caught>catch fed>feed held>hold sat>sit stood>stand
  chose>choose spoke>speak taught>teach clung>cling found>find brought>bring ate>eat drank>drink said>say
  wore>wear wove>weave swept>sweep spent>spend began>begin came>come fell>fall retold>retell
  stuck>stick slid>slide shook>shake tore>tear hung>hang slept>sleep rang>ring broke>break bought>buy sold>sell`);

/** Forms that the stemmer would keep apart, or would run together, as it does training and trains. */
const OWN_STEMS = wordPairs(`leaves>leaf mice>mouse geese>goose teeth>tooth feet>foot buses>bus
  herself>self himself>self themself>self themselves>self myself>self training>training trained>training
  animated>animated animatedly>animated watered>watering watering>watering lightly>lightly hugely>hugely
  positive>positive naturally>naturally shopping>shopping gardening>gardening parked>parked parking>parked
  experience>experience experiences>experience experienced>experience counter>counter
  colouring>colouring coloring>colouring colourful>colourful icing>icing`);

const FORMS = new Map<string, Pick<Word, 'plain' | 'stem'>>();

function formsOf(typed: string): Pick<Word, 'plain' | 'stem'> {
  const plain = fold(typed).replace(/'s$/, '').replace("'", '');
  const forms = { plain, stem: OWN_STEMS.get(plain) ?? stem(IRREGULAR_PAST.get(plain) ?? plain) };
  FORMS.set(typed, forms);
  return forms;
}

export function wordsOf(text: string): Word[] {
  let end = 0;
  return (text.match(/[\p{L}\p{M}\p{N}]+(?:['’]\p{L}+)?|[.!?;,\n]/gu) ?? []).map((typed) => {
    const forms = FORMS.get(typed) ?? formsOf(typed);
    const start = text.indexOf(typed, end);
    end = start + typed.length;
    return { typed, plain: forms.plain, stem: forms.stem, start, end };
  });
}

export function isPastTense({ plain }: Word): boolean {
  return IRREGULAR_PAST.has(plain) || /^\w{2,}[^e]ed$/.test(plain);
}

/** Places in a list of words. */
export type Span = { first: number; last: number };

/** A stretch of the text, as typed. */
export function typedBetween(text: string, words: Word[], { first, last }: Span): string {
  return text.slice(words[first]?.start, words[last]?.end).replace(/\s+/g, ' ');
}
