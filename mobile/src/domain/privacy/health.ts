import union from 'lodash/union';

import type { Named } from './names';

const HEALTH = new RegExp(
  `allerg anaphyla epi.?pen asthma puffer inhaler ventolin eczema intoleran co?eliac diabet epilep seizure
  medicat medicine antibiotic panadol paracetamol nurofen fever vomit diarrh gastro\\b \\brash\\b \\bsick\\b unwell
  injur head.lice \\bnits\\b diagnos autis adhd therap speech.path paediatric \\bndis\\b toilet.?(?:train|learn|ing)
  \\bpotty \\bnapp(?:y|ies) (?:egg|dairy|nut|gluten|wheat|soy|lactose).free`.replace(/\s+/g, '|'),
  'i',
);
const PRONOUN = /\b(?:s?he|hi[ms]|hers?)\b/i;
const SENTENCE = /[^.!?\n]+[.!?]*["”’]? */g;

type Rules = {
  /** Whom the text is about until it names somebody. */
  about: Named[];
  namedIn: (sentence: string) => Named[];
  /** Settles a sentence that may be about the health or care of these children. */
  isPrivate: (sentence: string, children: Named[]) => boolean;
};

/** The text without its private sentences. "She needed her puffer" is about whoever was named last. */
export function withoutHealth(text: string, { about, namedIn, isPrivate }: Rules): string {
  if (!HEALTH.test(text)) return text;
  let lastNamed: Named[] | undefined;
  return text.replace(SENTENCE, (sentence) => {
    const named = namedIn(sentence);
    const isGeneral = named.length > 0 || (!lastNamed && about.length > 1);
    const implied = isGeneral && !PRONOUN.test(sentence) ? [] : (lastNamed ?? about);
    if (named.length > 0) lastNamed = named;
    return HEALTH.test(sentence) && isPrivate(sentence.trim(), union(named, implied)) ? '' : sentence;
  });
}
