import type { Audience, Known } from './cleared';
import { clear } from './gate';
import { withoutName } from './names';
import { child, MIA, NO } from '../../../../test/sharing/service';
import { blankPlan } from '../records/plan';

const REFUSED = { consents: { display: NO, social: NO } };
const CHILDREN = [
  MIA,
  child('Mia', 'Tran', { id: 'mia-t', ...REFUSED }),
  child('Zoë', 'Nguyễn', { active: false }),
  child('Tom', 'O’Brien'),
  child('Eva', 'Smith-Jones'),
  child('Lars', 'van der Berg'),
  child('Finn', 'McDonald'),
  child('Lucy', 'James'),
  child('James', 'Do'),
  child('小明', '王'),
  child('अर्जुन', 'शर्मा'),
  child('Arjun', 'Rao', REFUSED),
  child('Chloé', 'Petit', REFUSED),
  child('Anna-Lise', 'Olsen', REFUSED),
  child('Toby', 'Olsen', REFUSED),
  child('Rose', 'Abbott', REFUSED),
  child('Will', 'Abbott', REFUSED),
];

type Options = { audience?: Audience; childIds?: string[]; decisions?: Known['decisions'] };

function read(title: string, { audience = { kind: 'social' }, childIds = ['mia'], decisions }: Options = {}) {
  const record = { ...blankPlan(), title, childIds };
  const known = { children: CHILDREN, photoOf: () => undefined, decisions };
  const cleared = clear({ collection: 'plans', record }, audience, known);
  return {
    text: cleared.record.title,
    asked: cleared.questions.map((each) => ('passage' in each ? each.passage : each.kind)),
  };
}

describe('names in text for social media', () => {
  it.each([
    ['Mia Green used green paint', 'Mia used green paint'],
    ['mia green used green paint', 'mia used green paint'],
    ['MIA   GREEN!', 'MIA!'],
    ["Mia Green’s tower, Mia Green's hat", "Mia’s tower, Mia's hat"],
    ['Mia Greens tower', 'Mia’s tower'],
    ['Mia G waved', 'Mia waved'],
    ['Green, Mia', 'Mia'],
    ['#MiaGreen #miagreen mia_green mia.green', '#Mia #Mia mia mia'],
    ['The Greens came, and the Green family stayed', 'The family came, and the family stayed'],
    ['We fed the Greens’ dog', 'We fed the family’s dog'],
    ['Mrs Green and Mr. Green read to us', 'A family member and a family member read to us'],
    ['thanks mrs green', 'thanks a family member'],
    ['Her mum, Sarah Whitlam, helped', 'Her mum, Sarah, helped'],
    ['We ate the greens', 'We ate the greens'],
    ['Zoe Nguyen, ZOË NGUYỄN and Nguyễn Zoë'.normalize('NFD'), 'Zoe, ZOË and Zoë'.normalize('NFD')],
    ["Tom O'Brien, Tom OBrien, tom o brien", 'Tom, Tom, tom'],
    ['Eva Smith-Jones, Eva Smith Jones, Eva Jones', 'Eva, Eva, Eva'],
    ['The Smith-Joneses visited', 'The family visited'],
    ['Lars van der Berg and Lars Vanderberg', 'Lars and Lars'],
    ['Finn Mc Donald, finn mcdonald, FiNN mCdOnAlD', 'Finn, finn, FiNN'],
    ['Lucy James chased James', 'Lucy chased James'],
    ['James Do asked what we do', 'James asked what we do'],
    ['今天王小明很开心', '今天小明很开心'],
    ['अर्जुन शर्मा ने खेला', 'अर्जुन ने खेला'],
    ['Mia Gre\u00aden waved', 'Mia waved'],
    ['Arjun Rao found a snail. Mia held ARJUN’s hand', 'A friend found a snail. Mia held a friend’s hand'],
    ['“Arjun did it,” said chloe', '“A friend did it,” said a friend'],
    ['Mia took Arjuns hat', 'Mia took a friend’s hat'],
    ['Anna Lise waved, then Anna hid', 'A friend waved, then a friend hid'],
    ['Mia and Rose smelt a rose', 'Mia and a friend smelt a rose'],
    ['Will said he will come', 'A friend said he will come'],
    ['We were sung to by magpies', 'We were sung to by magpies'],
    ['Mia Tran and Mia T joined Mia', 'A friend and a friend joined Mia'],
  ])('%s', (typed, expected) => {
    expect(read(typed)).toEqual({ text: expected, asked: [] });
  });

  it.each([
    ['Green paint went everywhere', 'A friend paint went everywhere'],
    ['We gave Mia green paint', 'We gave Mia paint'],
    ['Mia\nGreen paint', 'Mia\nA friend paint'],
    ['MIA LOVES GREEN', 'MIA LOVES'],
    ['Nanna Green knitted', 'Nanna knitted'],
    ['Do James and Lucy agree?', 'James and Lucy agree?'],
    ['We saw the McDonald Ranges', 'We saw the Ranges'],
    ['mia dug with will today', 'mia dug with a friend today'],
    ['We met Harry Green', 'We met Harry'],
    ['then nguyen came', 'then a friend came'],
    ['The sun rose', 'The sun a friend'],
    ['Will you help?', 'A friend you help?'],
  ])('asks about "%s", and takes the word out until she keeps it', (typed, safer) => {
    const { text, asked } = read(typed);
    expect([text, asked.length]).toEqual([safer, 1]);
    const [passage = ''] = asked;
    expect(read(typed, { decisions: { [passage]: 'keep' } })).toEqual({ text: typed, asked: [] });
    expect(read(typed, { decisions: { [passage]: 'remove' } })).toEqual({ text: safer, asked: [] });
  });

  it('asks which of two children in the record a shared first name means', () => {
    expect(read('Mia Green helped Mia', { childIds: ['mia', 'mia-t'] })).toEqual({
      text: 'Mia helped a friend',
      asked: ['Mia Green helped [Mia]'],
    });
  });
});

it('leaves a family its own names, and nobody else’s surname', () => {
  const audience: Audience = { kind: 'family', childIds: ['mia'] };
  expect(read('Mia Green, Mrs Whitlam, Tom O’Brien and Arjun Rao', { audience }).text).toBe(
    'Mia Green, Mrs Whitlam, Tom and a friend',
  );
});

it('takes a deleted child’s name out, and leaves a namesake and every unclear word', () => {
  const rose = child('Rose', 'Abbott');
  expect(withoutName('Rose Abbott and Mia Green saw that the sun rose. Rose clapped.', rose, [MIA])).toBe(
    'A friend and Mia Green saw that the sun rose. A friend clapped.',
  );
  expect(withoutName('Mia Green and Mia Tran', MIA, CHILDREN)).toBe('A friend and Mia Tran');
});
