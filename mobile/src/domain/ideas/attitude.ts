import { isPastTense, listed, phraseFinder, wordSet, type Word } from './words';

const CLAUSE_ENDS = wordSet('. ! ? ; but then until although though however whereas');
const JOINERS = wordSet(', and so');
const CLAUSE_STARTS = wordSet(`she he they we i it was is has had now later instead just happily loves likes
  enjoys prefers wants put read let`);
const SIDE_CLAUSES = wordSet('when whenever while as because after before if once');

type Cue = 'not' | 'dislike' | 'fear' | 'keenIfNot' | 'overcome';

const CUES: Record<Cue, string> = {
  not: `not, no, never, neither, nor, without, didnt, doesnt, dont, wont, wouldnt, isnt, wasnt, werent, hasnt,
    hadnt, cant, cannot, couldnt, no longer, unable, instead of, rather than, hardly`,
  dislike: `hate, dislike, refuse, avoid, ignore, decline, reluctant, unwilling, uninterested, disinterested,
    bored, sick of, tired of, lost interest, gone off, went off, grown out of, away from, used to love,
    used to like, steer clear, allergic, unsure of, unsure about, wary, hesitant`,
  fear: `scared, afraid, frightened, fright, terrified, petrified, fear, phobia, nervous, anxious, worried, upset,
    distressed, startled, spooked, freaked, panicked, cried, sobbed, in tears, into tears, flinched, cowered,
    was scary, is scary, are scary, were scary, too scary, too loud, cover ears, stung, bitten, nightmare`,
  keenIfNot: `stop, wait, get enough, resist, believe, mind, only, take eyes, put down, leave, give up, tire,
    need help, need any help, help, any help, hesitate, seen, bother, take long, spill, prompting, being asked`,
  overcome: 'overcame, overcome, got over, conquered, less, used to be, despite, pretend, faced',
};

const findCues = phraseFinder(
  Object.entries(CUES).flatMap(([cue, words]) => listed(words).map((word) => [word, cue as Cue] as const)),
  listed('oh no, no time, no trouble, no problem, no worries, no one, cried out, not long'),
);

/** How many words may stand between "not" and what it turns round, as in "not at all scared". */
const REACH = 4;

function clausesOf(words: Word[], isName: (word: Word) => boolean): Word[][] {
  let clause: Word[] = [];
  const clauses = [clause];
  words.forEach((word, at) => {
    const next = words[at + 1];
    const startsAfresh = next && (CLAUSE_STARTS.has(next.plain) || isPastTense(next) || isName(next));
    // "When the dog barked, Noah cried" is one thought.
    const leadsIn = word.typed === ',' && SIDE_CLAUSES.has(clause[0]?.plain ?? '');
    if (
      word.typed === '\n' ||
      CLAUSE_ENDS.has(word.plain) ||
      (JOINERS.has(word.plain) && startsAfresh && !leadsIn)
    )
      clauses.push((clause = []));
    else clause.push(word);
  });
  return clauses;
}

function unwelcomeIn(clause: Word[]): Word[] {
  const cues = findCues(clause);
  const turnsNext = (at: number): boolean => {
    const [cue, next] = [cues[at], cues[at + 1]];
    if (!cue || !next || next.first - cue.last > REACH) return false;
    return (cue.meaning === 'not' || cue.meaning === 'overcome') && next.meaning !== 'not';
  };
  return cues.flatMap(({ meaning, first }, at) => {
    if (turnsNext(at) || turnsNext(at - 1)) return [];
    // What frightens can come first: "the thunder scared him".
    if (meaning === 'fear') return clause;
    if (meaning !== 'not' && meaning !== 'dislike') return [];
    const end = clause.findIndex((word, place) => place > first + REACH - 1 && SIDE_CLAUSES.has(word.plain));
    return clause.slice(first, end < 0 ? undefined : end);
  });
}

/** The words that tell of something the child disliked, feared, or did not do. */
export function unwelcomeWords(words: Word[], isName: (word: Word) => boolean): Set<Word> {
  return new Set(clausesOf(words, isName).flatMap(unwelcomeIn));
}
