import fc from 'fast-check';
import uniq from 'lodash/uniq';

import { mentionsIn } from '.';
import { subjectOf } from '../../domain/ideas/subject';
import { BUILT_IN_TAGS } from '../frameworks';
import { GOAL_TOPICS, TOPIC_NAMES } from '../topicNames';
import { INTEREST_WORDS } from './interests';
import { GOAL_WORDS, OUTCOME_WORDS, SCHEMA_WORDS } from './learning';

const NAMES = [
  'Rose Ball',
  'River Stone',
  'Hunter Cook',
  'Mia Green',
  'Noah Tran',
  'Isla Bird',
  'Clay Fisher',
];

const found = (kind, text) =>
  uniq(mentionsIn(text, NAMES).flatMap((mention) => (mention.kind === kind ? mention.id : []))).sort();

describe('interests', () => {
  it.each([
    ['Jack kicked the footy against the fence until his mum came.', ['ballGames']],
    ['Isla fed the chooks and checked for eggs.', ['animals']],
    ['Arjun lifted every pot in the yard looking for slaters.', ['minibeasts']],
    ['Mia got the textas out and did a picture for Nan.', ['art']],
    ['They turned the clothes airer into a cubby.', ['building']],
    ['He told me all about Dad’s new ute.', ['vehicles']],
    ['Max filled the tip truck and reversed it, beeping.', ['diggers']],
    ['We made Anzac bikkies and Ruby did the golden syrup.', ['cooking']],
    ['  played with the   DIGGERS  all arvo ', ['diggers']],
    ['Noah squealed at the maggies on the Hills hoist.', ['wildlife']],
    ['Went down the slippery dip about twenty times!', ['movement']],
    ['She made me a cuppa in home corner and put the dolly to bed.', ['pretend']],
    ['He waved to the garbo and the postie from the front window.', ['diggers', 'helpers']],
    ['Ruby found a blue-tongue under the steps.', ['wildlife']],
    ['Roared like a T-Rex all through lunch.', ['dinosaurs']],
    ['Mia asked why the moon was out in the daytime.', ['space']],
    ['Noah banged the saucepan with a wooden spoon and bopped along to the radio.', ['music']],
    ['Max wanted to know how the gate latch works.', ['tinkering']],
    ['Arjun picked cherry tomatoes and pulled up a carrot.', ['gardening']],
    ['She filled her pockets with gumnuts and leaves.', ['nature']],
    ['Isla finished the twelve-piece jigsaw.', ['numbers']],
    ['He wore a tea towel as a cape and saved everybody.', ['fantasy']],
    ['Talked about the crabs she saw at the beach on the weekend.', ['sea']],
    ['Noah stared at the sun coming through the cellophane.', ['light']],
    ['Arjun brought me the same book four times.', ['stories']],
    ['Mia stood at the door watching the storm roll in.', ['weather']],
    ['They were up to their elbows in mud.', ['sand']],
    ['Isla ran through the sprinkler.', ['water']],
    ['He collected a big stick at the park.', ['nature']],
    ['sang let it go at the top of her voice', ['music']],
    ['Played with the dinasaurs and the catterpillar', ['dinosaurs', 'minibeasts']],
    ['Ruby spotted a blue fairy-wren and a rainbow lorikeet.', ['wildlife']],
    ['She loves rain.', ['weather']],
    ['Ocean life', ['sea']],
    ['Ball games', ['ballGames']],
  ])('hears “%s”', (text, topicIds) => expect(found('interest', text)).toEqual(topicIds));

  it.each([
    'Rose smiled at River and gave Hunter a cuddle.',
    'rose and river sat together at lunch',
    'Rose’s cousin Daisy came to pick her up with Poppy.',
    'Mia showed her friend rose where the hats go.',
    'Hunter Cook and Isla Bird waited for Mrs Stone.',
    'Clay said goodbye at the gate.',
  ])('is not fooled by the names in “%s”', (text) => expect(found('interest', text)).toEqual([]));

  it.each([
    ['Rose sniffed a rose by the gate.', ['gardening']],
    ['River made a long river.', ['water']],
    ['Rose Ball played ball.', ['ballGames']],
    ['Daisy picked daisies.', ['gardening']],
  ])('still hears the thing beside the name in “%s”', (text, topicIds) =>
    expect(found('interest', text)).toEqual(topicIds),
  );

  it.each([
    ['Noah was scared of the dog.', []],
    ['Isla didn’t want to paint.', []],
    ['isla DIDNT want to paint', []],
    ['The thunder frightened him.', []],
    ['When the dog barked, Noah cried.', []],
    ['She doesn’t like sand, mud or playdough.', []],
    ['He hates spiders and ants.', []],
    ['Mia showed no interest in the blocks today.', []],
    ['Jack has gone off footy.', []],
    ['He refused to go near the chooks.', []],
    ['I offered painting but she wasn’t interested.', []],
    ['A dog came up to the fence. Noah was terrified of it.', []],
    ['Playdough is not her thing.', []],
    ['He was scared of the dog and went to the sandpit.', ['sand']],
    ['She didn’t want to paint but loved the trains.', ['vehicles']],
    ['Instead of painting, she did a puzzle.', ['numbers']],
    ['Mia built a tower and cried when it fell.', ['building']],
    ['Arjun wasn’t scared of the spider any more.', ['minibeasts']],
    ['She is no longer afraid of dogs.', ['animals']],
    ['He was not at all frightened by the storm.', ['weather']],
    ['Isla couldn’t stop dancing.', ['music']],
    ['He didn’t want to leave the sandpit.', ['sand']],
    ['Max can’t get enough of dinosaurs.', ['dinosaurs']],
    ['She couldn’t wait to feed the chooks.', ['animals']],
    ['He never took his eyes off the excavator.', ['diggers']],
    ['He was a scary dinosaur.', ['dinosaurs']],
    ['“A butterfly!” she cried.', ['minibeasts']],
    ['“No, my digger,” he said.', ['diggers']],
  ])('tells likes from dislikes and fears in “%s”', (text, topicIds) =>
    expect(found('interest', text)).toEqual(topicIds),
  );

  it.each([
    'She fetched her water bottle and had a drink of water.',
    'Toilet training is going well and he is building confidence.',
    'He had fairy bread, carrot sticks and chicken for lunch.',
    'She was very animated, and ran to Mum at the door.',
    'He fell asleep in the car and has a runny nose.',
    'I rocked him until he was calm.',
    'He blocked the doorway and needed some space.',
    'Her face lit up and she said it was a piece of cake.',
    'It was raining so we stayed inside.',
    'He was a bit of a monkey and ate like a horse.',
    'She arrived in her dinosaur T-shirt.',
  ])('passes over the everyday words in “%s”', (text) => expect(found('interest', text)).toEqual([]));

  it.each(['Diggers ', 'digger', 'excavators'])('reads the interest “%s” as diggers', (label) => {
    expect(subjectOf(label, mentionsIn)).toMatchObject({ topicIds: ['diggers'], things: ['digger'] });
  });
});

it.each([
  ['Noah dropped his spoon from the high chair again and again.', 'trajectory'],
  ['She carted pegs around in a handbag all morning.', 'transporting'],
  ['He lay on the floor spinning the wheels of the pram.', 'rotation'],
  ['Mia built a fence around every animal.', 'enclosing'],
  ['She wrapped each teddy in a tea towel.', 'enveloping'],
  ['He joined all the carriages together.', 'connecting'],
  ['Arjun lined the cars up along the step.', 'positioning'],
  ['Isla stirred water into the dirt.', 'transforming'],
])('sees the play schema in “%s”', (text, topicId) => expect(found('schema', text)).toEqual([topicId]));

it.each([
  ['Noah cried at drop-off and held on to Dad.', ['settling']],
  ['He didn’t want to share the trike.', ['turnTaking']],
  ['She chucked a tanty when it was time to pack up.', ['feelings']],
  ['Arjun put three words together: “more big snail”.', ['talking']],
  ['Isla poured her own milk without spilling.', ['selfHelp']],
  ['Did a wee on the potty!', ['selfHelp']],
  ['Mia is nervous about going to kindy.', ['school']],
  ['She snipped right along the line.', ['hands']],
  ['Noah pulled himself up on the couch.', ['moving']],
  ['He talked to me about his weekend.', []],
])('sees the goal, met or not, in “%s”', (text, topicIds) => expect(found('goal', text)).toEqual(topicIds));

it.each([
  ['She patted Noah gently and brought him his teddy.', '1.4'],
  ['“That’s not fair, Max hasn’t had a go,” said Ruby.', '2.3'],
  ['He put the scraps in the worm farm.', '2.4'],
  ['Isla balanced along the sleeper.', '3.2'],
  ['It fell three times and she didn’t give up.', '4.1'],
  ['Mia worked out that the big blocks go at the bottom.', '4.2'],
  ['He counted the plates.', '5.4'],
])('finds an outcome in “%s”', (text, code) => expect(found('outcome', text)).toContain(`eylf-${code}`));

it('offers no outcome for what the child did not do', () => {
  expect(found('outcome', 'He wouldn’t share and refused to wash his hands.')).toEqual([]);
});

it.each([
  ['interest', INTEREST_WORDS],
  ['schema', SCHEMA_WORDS],
  ['goal', GOAL_WORDS],
  ['outcome', OUTCOME_WORDS],
])('finds every listed %s word', (kind, topics) => {
  const unheard = Object.entries(topics).flatMap(([id, words]) =>
    words
      .split(/[,/]\s*/)
      .filter(
        (phrase) => !mentionsIn(phrase.replace('…', 'it')).some((one) => one.kind === kind && one.id === id),
      ),
  );
  expect(unheard).toEqual([]);
});

it('has words only for outcomes that exist', () => {
  expect(BUILT_IN_TAGS.map(({ id }) => id)).toEqual(expect.arrayContaining(Object.keys(OUTCOME_WORDS)));
});

it.each(Object.entries(TOPIC_NAMES))('reads the name of %s as that whole topic', (id, name) => {
  const readAs = id in GOAL_TOPICS ? 'goal' : 'interest';
  expect(subjectOf(name, mentionsIn, { readAs })).toMatchObject({ topicIds: [id], wholeTopicIds: [id] });
});

it('reads any text alike, whatever spaces it has', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('tip', 'truck', 'not', 'dog', 'constructor'),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      expect(found('interest', ` ${words.join(' \u00a0 ')} `)).toEqual(found('interest', words.join(' ')));
    }),
    { seed: 1 },
  );
});
