import { wordSet } from '../text';
import { listed, phraseFinder } from './phrases';
import { isPastTense, type Word } from './words';

const CLAUSE_ENDS = wordSet('. ! ? ; but then until although though however whereas');
const JOINERS = wordSet(', and so');
const CLAUSE_STARTS = wordSet(`she he they we i it was is has had now later instead just happily loves likes
  enjoys prefers wants put read let`);
const SIDE_CLAUSES = wordSet('when whenever while as because after before if once');

type Cue = 'not' | 'dislike' | 'fear' | 'verdict' | 'keenIfNot' | 'overcome';

const CUES: Record<Cue, string> = {
  not: `not, no, never, neither, nor, without, didnt, doesnt, dont, wont, wouldnt, isnt, wasnt, werent, hasnt,
    hadnt, cant, cannot, couldnt, no longer, unable, instead of, rather than, hardly`,
  dislike: `hate, dislike, refuse, avoid, ignore, decline, reluctant, unwilling, uninterested, disinterested,
    bored, sick of, tired of, lost interest, gone off, went off, grown out of, away from, used to love,
    used to like, steer clear, allergic, unsure of, unsure about, wary, hesitant, nothing to do with,
    push … away`,
  fear: `scared, afraid, frightened, fright, terrified, petrified, fear, phobia, nervous, anxious, worried, upset,
    distressed, startled, spooked, freaked, panicked, cried, sobbed, screamed, in tears, into tears, flinched, cowered,
    cover ears, stung, bitten, nightmare`,
  verdict: 'scary, yucky, yuck, gross, boring, too loud, too much',
  keenIfNot: `stop, wait, get enough, resist, believe, mind, only, take eyes, put down, leave, give up, tire,
    need help, need any help, help, any help, hesitate, seen, bother, take long, spill, prompting, being asked`,
  overcome: 'overcame, overcome, got over, conquered, less, used to be, despite, pretend, faced',
};

const findCues = phraseFinder(
  Object.entries(CUES).flatMap(([cue, words]) => listed(words).map((word) => [word, cue as Cue] as const)),
  [
    'no,',
    ...listed(
      'oh no, no time, no trouble, no problem, no worries, no one, cried out, not long, screamed with',
    ),
  ],
);

/** How many words may stand between "not" and what it turns round, as in "not at all scared". */
const REACH = 4;

/** Words that name nothing, so that "was terrified of it" must be about something said before. */
const EMPTY =
  wordSet(`it them that this of by with in on to for at all about a her him his their thing fan want like
  enjoy keen interested touch try join go near today much very really`);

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

function unwelcomeIn(clause: Word[], previous: Word[] = []): Word[] {
  const cues = findCues(clause);
  const turnsNext = (at: number): boolean => {
    const [cue, next] = [cues[at], cues[at + 1]];
    if (!cue || !next || next.first - cue.last > REACH) return false;
    return (cue.meaning === 'not' || cue.meaning === 'overcome') && next.meaning !== 'not';
  };
  return cues.flatMap(({ meaning, first, last }, at) => {
    if (turnsNext(at) || turnsNext(at - 1) || meaning === 'keenIfNot' || meaning === 'overcome') return [];
    const rest = clause.slice(last + 1);
    if (rest.every(({ plain }) => EMPTY.has(plain))) {
      // A bare "she cried" is as likely to follow her words as a fright.
      const isSpeech = first === 1 && clause[first]?.plain === 'cried';
      return isSpeech || first > REACH ? clause : [...previous, ...clause];
    }
    // What frightens can come first: "the thunder scared him so much".
    if (meaning === 'fear') return clause;
    if (meaning === 'verdict') return [];
    const end = rest.findIndex(
      ({ plain }, place) => SIDE_CLAUSES.has(plain) && !EMPTY.has(rest[place - 1]?.plain ?? ''),
    );
    return end < 0 ? rest : rest.slice(0, end);
  });
}

/** The words that tell of something the child disliked, feared, or did not do. */
export function unwelcomeWords(words: Word[], isName: (word: Word) => boolean): Set<Word> {
  const clauses = clausesOf(words, isName).filter((clause) => clause.length > 0);
  return new Set(clauses.flatMap((clause, at) => unwelcomeIn(clause, clauses[at - 1])));
}
