import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';

import { EXPERIENCES } from '.';
import { ALLERGENS } from '../../domain/records/allergens';
import { AGE_BANDS, experienceSchema } from '../../domain/records/experience';
import { GOAL_TOPICS, INTEREST_TOPICS, SCHEMA_TOPICS } from '../topicNames';

const anyOf = (words) => new RegExp(`\\b(?:${words.split(/,\s+/).join('|')})(?:e?s)?\\b`, 'i');

// Not the planner's own word lists, so that a gap in those cannot hide a gap in the library.
const ALLERGEN_WORDS = {
  egg: anyOf(
    'egg, eggshell, yolk, mayonnaise, meringue, pavlova, custard, quiche, omelette, pikelet, tempera',
  ),
  dairy: anyOf('dairy, milk, cheese, yoghurt, butter, buttermilk, ghee, cream, custard, chocolate'),
  peanut: anyOf('peanut, satay, nut, birdseed, bird seed, muesli'),
  treeNut: anyOf(`nut, almond, cashew, walnut, hazelnut, macadamia, pecan, pistachio, chestnut, acorn, pesto,
    marzipan, birdseed, bird seed, muesli`),
  wheat:
    anyOf(`wheat, gluten, flour, cornflour, dough, playdough, pasta, spaghetti, macaroni, noodle, couscous,
    semolina, bread, toast, sandwich, cracker, biscuit, cereal, oat, barley, rye, papier, birdseed, bird seed`),
  soy: anyOf('soy, soya, tofu, edamame, miso, margarine, bread'),
  sesame: anyOf('sesame, tahini, hummus, bread, birdseed, bird seed'),
  fish: anyOf('fish, tuna, salmon, sardine, anchovy, anchovies, Worcestershire'),
  shellfish: anyOf('shellfish, shell, seashell, prawn, crab, lobster, oyster, mussel, pipi, cuttlebone'),
  lupin: anyOf('lupin, bread'),
  latex:
    anyOf(`latex, balloon, rubber, elastic, loom band, eraser, tennis ball, bouncy ball, gumboot, bandage,
    bandaid, disposable glove, washing-up glove, masking tape`),
};

const HAZARD_WORDS = {
  smallParts: anyOf(`bead, button, marble, pebble, stone, gravel, gumnut, acorn, seed, birdseed, bean, lentil,
    rice, pasta, popcorn, grape, sultana, shell, seashell, eggshell, coin, dice, counter, token, peg, cork,
    bottle top, pom-pom, sequin, googly eye, sticker, paperclip, drawing pin, screw, nail, bolt, magnet, battery,
    batteries, balloon, rubber band, Lego, ice, chalk, crayon, texta, cotton wool, straw, clay, foil,
    glue stick`),
  heat: anyOf('oven, stove, burner, kettle, frying pan, simmer, candle, hot glue'),
  sharp: anyOf('knife, knives, scissors, skewer, needle, screwdriver, blender, grater, peeler'),
  cords: anyOf(
    'rope, string, cord, ribbon, twine, yarn, (?<!cotton )wool, elastic, streamer, scarf, scarves',
  ),
};

/** Everything that tells the educator what to put in children's hands. */
const instructions = (entry) => [...entry.materials, ...entry.steps, ...Object.values(entry.variations)];

const prose = (entry) => [
  entry.summary,
  ...entry.steps,
  ...Object.values(entry.variations),
  entry.intention,
  ...entry.questions,
  ...entry.lookFor,
  ...entry.hazards.map(({ note }) => note),
  ...entry.allergens.flatMap(({ substitute }) => substitute ?? []),
  ...entry.extensions,
];

const everyWord = (entry) => [entry.title, ...entry.materials, ...prose(entry)].join('\n');
const mentions = (entry, words) => instructions(entry).some((line) => words.test(line));
const declares = (entry, hazard) => entry.hazards.some(({ kind }) => kind === hazard);
const suits = (entry, band) => band in entry.variations;
const idsWhere = (test) => EXPERIENCES.filter(test).map(({ id }) => id);
const repeats = (values) => Object.entries(countBy(values)).filter(([, count]) => count > 1);

describe('the library', () => {
  const daytime = EXPERIENCES.filter(({ slotId }) => slotId !== 'after-school');

  it('has at least 72 experiences for interests, 24 for needs and 24 for after school', () => {
    const { interest, need } = countBy(daytime, 'kind');
    expect(interest).toBeGreaterThanOrEqual(72);
    expect(need).toBeGreaterThanOrEqual(24);
    expect(EXPERIENCES.length - daytime.length).toBeGreaterThanOrEqual(24);
  });

  it.each(['inside', 'outside', 'together'])('gives the %s slot about a third of the day', (slotId) => {
    expect(countBy(daytime, 'slotId')[slotId] / daytime.length).toBeGreaterThan(0.3);
  });

  it('repeats no id or title', () => {
    expect(repeats(EXPERIENCES.map(({ id }) => id))).toEqual([]);
    expect(repeats(EXPERIENCES.map(({ title }) => title.toLowerCase()))).toEqual([]);
  });

  it('shares no sentence between entries', () => {
    const sentences = (entry) =>
      uniq(prose(entry).flatMap((line) => line.toLowerCase().split(/[.?!](?: |$)/)));
    expect(repeats(EXPERIENCES.flatMap(sentences).filter(Boolean))).toEqual([]);
  });

  it('suits a baby and a preschooler together at least half the time, without small parts', () => {
    const mixed = idsWhere(
      (entry) => suits(entry, 'baby') && suits(entry, 'preschool') && !declares(entry, 'smallParts'),
    );
    expect(mixed.length).toBeGreaterThanOrEqual(EXPERIENCES.length / 2);
  });

  it.each(Object.keys({ ...INTEREST_TOPICS, ...SCHEMA_TOPICS, ...GOAL_TOPICS }))(
    'has three matches for %s',
    (topicId) => {
      expect(idsWhere(({ topicIds }) => topicIds.includes(topicId)).length).toBeGreaterThanOrEqual(3);
    },
  );

  it.each(Object.keys(INTEREST_TOPICS))('leads with %s twice and offers it at every age', (topicId) => {
    const matches = EXPERIENCES.filter(({ topicIds }) => topicIds.includes(topicId));
    expect(matches.filter(({ topicIds }) => topicIds[0] === topicId).length).toBeGreaterThanOrEqual(2);
    expect(AGE_BANDS.filter((band) => !matches.some((entry) => suits(entry, band)))).toEqual([]);
  });

  describe.each(AGE_BANDS)('for the %s band', (band) => {
    const framework = band === 'school' ? 'mtop' : 'eylf';

    it.each([1, 2, 3, 4, 5])('has five experiences for outcome %i', (outcome) => {
      const matches = idsWhere(
        (entry) => suits(entry, band) && entry.tagIds.some((id) => id.startsWith(`${framework}-${outcome}.`)),
      );
      expect(matches.length).toBeGreaterThanOrEqual(5);
    });
  });
});

describe('every entry', () => {
  it('passes the schema unchanged', () => {
    expect(EXPERIENCES.map((entry) => experienceSchema.parse(entry))).toEqual(EXPERIENCES);
  });

  it.each(['topicIds', 'materials', 'steps', 'variations', 'questions', 'lookFor', 'extensions'])(
    'has %s',
    (part) => {
      expect(idsWhere((entry) => Object.keys(entry[part]).length === 0)).toEqual([]);
    },
  );

  it.each(['eylf', 'mtop'])('links to %s', (framework) => {
    expect(idsWhere(({ tagIds }) => !tagIds.some((id) => id.startsWith(framework)))).toEqual([]);
  });

  it('suits school children if it is for after school', () => {
    expect(idsWhere((entry) => entry.slotId === 'after-school' && !suits(entry, 'school'))).toEqual([]);
  });

  it('has a title that fits the wall program', () => {
    expect(idsWhere(({ title }) => title.length > 32)).toEqual([]);
  });

  it('keeps a child’s need out of the words that go on the wall', () => {
    const telling = anyOf(`settle, settling, separation, anxious, shy, upset, tantrum, feeling, behaviour,
      sharing, turn-taking, speech, delay, self-help, independence, readiness, learning to, practise, goal`);
    expect(
      idsWhere(({ kind, title, summary }) => kind === 'need' && telling.test(`${title} ${summary}`)),
    ).toEqual([]);
  });

  it.each(ALLERGENS)('declares %s wherever it is used', (allergen) => {
    const undeclared = idsWhere(
      (entry) =>
        [...instructions(entry), ...entry.extensions].some((line) => ALLERGEN_WORDS[allergen].test(line)) &&
        !entry.allergens.some((declared) => declared.allergen === allergen),
    );
    expect(undeclared).toEqual([]);
  });

  it.each(ALLERGENS)('never brings in %s as the substitute for something else', (other) => {
    const offenders = idsWhere(({ allergens }) =>
      allergens.some(({ allergen, substitute = '' }) => {
        // A substitute may name the very thing that it replaces.
        const brought = substitute.split(ALLERGEN_WORDS[allergen]).join(' ');
        return ALLERGEN_WORDS[other].test(brought);
      }),
    );
    expect(offenders).toEqual([]);
  });

  it.each(Object.keys(HAZARD_WORDS))('declares the %s hazard wherever it arises', (hazard) => {
    expect(idsWhere((entry) => mentions(entry, HAZARD_WORDS[hazard]) && !declares(entry, hazard))).toEqual(
      [],
    );
  });

  it('gives sun advice if it is held outside', () => {
    expect(idsWhere((entry) => entry.place === 'outside' && !declares(entry, 'sun'))).toEqual([]);
  });

  it('never calls anything safe', () => {
    expect(idsWhere((entry) => /safe|harmless|non-toxic|risk-free/i.test(everyWord(entry)))).toEqual([]);
  });

  it('imitates no Aboriginal art or culture', () => {
    const borrowed = anyOf(`dot painting, dot art, Dreamtime, Dreaming, didgeridoo, boomerang, clapstick,
      clapping stick, message stick, corroboree, totem, ochre, yarning, rock art`);
    expect(idsWhere((entry) => borrowed.test(everyWord(entry)))).toEqual([]);
  });
});
