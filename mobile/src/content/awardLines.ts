import type { TopicId } from './topicNames';
import type { AwardLine } from '../domain/creations/awards';
import type { AgeBand } from '../domain/records/experience';

type Row = [text: string, youngest: AgeBand, outcomes: string[], topicIds?: TopicId[]];

const ROWS: Row[] = [
  ['For bringing so much joy to our days', 'baby', ['1.1', '3.1']],
  ['For exploring the world with wide-eyed curiosity', 'baby', ['4.1']],
  ['For being a kind and caring friend', 'toddler', ['1.4']],
  ['For being wonderfully, confidently you', 'baby', ['1.3']],
  ['For having a go, and then another go', 'baby', ['1.2', '4.1']],
  ['For helping everyone feel that they belong', 'preschool', ['2.1', '2.2']],
  ['For asking questions that make us all wonder', 'preschool', ['4.1', '4.2']],
  ['For lending a hand and looking after our place', 'toddler', ['2.1']],
  ['For finding so many ways to tell us what you think', 'baby', ['5.1'], ['talking']],
  ['For settling in and making our place your own', 'baby', ['1.1'], ['settling']],
  ['For the pride you take in doing things yourself', 'toddler', ['1.2', '3.3'], ['selfHelp']],
  ['For playing fair and making room for others', 'preschool', ['2.3'], ['turnTaking']],
  ['For a big heart that notices how others feel', 'toddler', ['1.4', '3.1'], ['feelings']],
  ['For being someone the little ones look up to', 'school', ['1.4', '2.1']],
  ['For finding clever answers to tricky problems', 'toddler', ['4.2', '4.3']],
  ['For stepping bravely into new adventures', 'toddler', ['1.2'], ['school']],
  ['For busy, careful, clever hands', 'baby', ['3.2'], ['hands', 'connecting', 'enveloping']],
  ['For building big ideas, one piece at a time', 'toddler', ['4.2', '4.4'], ['building', 'enclosing']],
  ['For digging, loading and getting big jobs done', 'toddler', ['4.4'], ['diggers', 'transporting']],
  [
    'For a love of everything that rolls, races and flies',
    'baby',
    ['4.1'],
    ['vehicles', 'rotation', 'trajectory'],
  ],
  ['For noticing and caring about the smallest creatures', 'toddler', ['2.4'], ['minibeasts']],
  ['For helping our garden grow', 'toddler', ['2.4'], ['gardening']],
  ['For finding treasure in every stick, stone and leaf', 'baby', ['2.4', '4.4'], ['nature']],
  ['For splashing, pouring and discovering', 'baby', ['4.2'], ['water']],
  ['For diving into messy play with both hands', 'baby', ['4.1'], ['sand', 'transforming']],
  ['For a dinosaur-sized love of finding things out', 'toddler', ['4.1'], ['dinosaurs']],
  ['For being a gentle friend to animals', 'baby', ['1.4', '2.4'], ['animals', 'wildlife']],
  ['For an ocean of curiosity', 'toddler', ['4.1'], ['sea']],
  ['For looking up at the sky and wondering why', 'toddler', ['4.2'], ['space', 'weather']],
  ['For mixing, tasting and sharing like a true cook', 'toddler', ['3.3'], ['cooking']],
  ['For filling our days with music and dancing', 'baby', ['5.3'], ['music']],
  ['For making our world more colourful', 'baby', ['5.3'], ['art', 'light']],
  ['For always being ready for one more story', 'baby', ['5.2'], ['stories']],
  ['For an imagination that takes us all on adventures', 'toddler', ['4.1', '5.3'], ['pretend', 'fantasy']],
  ['For always being ready to come to the rescue', 'toddler', ['2.1'], ['helpers', 'fantasy']],
  ['For playing with heart and cheering others on', 'preschool', ['2.3', '3.2'], ['ballGames']],
  ['For moving with courage, energy and delight', 'baby', ['3.2'], ['movement', 'moving']],
  ['For spotting patterns and puzzling things out', 'toddler', ['4.2', '5.4'], ['numbers', 'positioning']],
  ['For always wanting to know how things work', 'toddler', ['4.4', '5.5'], ['tinkering']],
  ['For sharing your family’s words and ways with us', 'toddler', ['1.3', '2.2']],
];

/** The first few suit any child. Topics and outcome codes are model-labelled. */
export const AWARD_LINES: AwardLine[] = ROWS.map(([text, youngest, outcomes, topicIds = []]) => ({
  text,
  youngest,
  outcomes,
  topicIds,
}));
