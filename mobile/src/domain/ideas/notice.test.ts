import { notice } from './notice';
import { child, focus, ISLA, JACK, MIA, TODAY } from '../../../../test/ideas/service';
import { TOPIC_NAMES } from '../../content/topicNames';
import { mentionsIn } from '../../content/vocabulary';

const noticed = (one, narrative) =>
  notice({ narrative, date: TODAY }, one, {
    read: mentionsIn,
    names: [one.firstName],
    topicNames: TOPIC_NAMES,
  });
const labels = (one, narrative) => noticed(one, narrative).offers.map(({ label }) => label);

it('offers a goal that the child has in its own words, beside a new interest', () => {
  expect(noticed(ISLA, 'Isla poured water for everyone.').offers).toMatchObject([
    { kind: 'interest', label: 'Water play' },
    { kind: 'goal', label: 'Learning to pour', focus: { id: 'Learning to pour' } },
  ]);
});

it('suggests no gardening for a child called Rose', () => {
  expect(labels(child('Rose', '2023-01-01', []), 'Rose sat beside me at lunch.')).toEqual([]);
});

it.each([
  ['Mia is fascinated by the ceiling fan and points at it.', ['Ceiling fan']],
  ['She is really into Greek myths at the moment.', ['Greek myths']],
  ['She loves dinosaurs.', ['Dinosaurs']],
  ['She is not interested in the ceiling fan.', []],
  ['Mia loved it, and loves her mum.', []],
])('offers an interest that the vocabulary lacks in her own words: “%s”', (narrative, expected) => {
  expect(labels(MIA, narrative)).toEqual(expected);
});

it('offers such an interest once when the child already has it', () => {
  const mia = { ...MIA, interests: [focus('Ceiling fans')] };
  expect(labels(mia, 'Mia is fascinated by the ceiling fan.')).toEqual(['Ceiling fans']);
});

it('offers outcomes in the child’s own framework', () => {
  expect(noticed(MIA, 'She balanced on the log.').tagIds).toEqual(['eylf-3.2']);
  expect(noticed(JACK, 'He balanced on the log.').tagIds).toEqual(['mtop-3.2']);
});
