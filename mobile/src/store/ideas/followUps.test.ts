import { selectFollowUps } from './followUps';
import { evaluated, MIA, observed, planned, stateOf, THURSDAY, TODAY } from '../../../../test/ideas/service';
import { letGo } from '../../domain/ideas/followUps';

const seen = observed('mia', '2027-03-01', 'A tall tower.');
const week = {
  collection: 'weeks',
  record: { id: '2027-03-08', focus: '', reflection: '', suggestions: [{ id: 'roti', text: 'Cook roti' }] },
};
const everything = [
  seen,
  week,
  evaluated('mia', '2027-03-05', { nextSteps: 'Try bridges.' }),
  planned('Missed', '2027-03-09'),
  planned('Happened', '2027-03-08', { status: 'done' }),
];
const waiting = (...records) => selectFollowUps(stateOf([MIA], ...records), TODAY);

it('lists all that waits on her, with plans last', () => {
  expect(waiting(...everything).map(({ kind }) => kind)).toEqual([
    'suggestion',
    'evaluation',
    'observation',
    'overdue',
    'done',
  ]);
});

it('leaves out drafts, what a plan or evaluation has taken up, and children who have left', () => {
  const reasons = [{ kind: 'observation', sourceId: seen.record.id, childId: 'mia' }];
  expect(waiting(observed('mia', TODAY, 'Half a', { status: 'draft' }))).toEqual([]);
  expect(waiting(seen, planned('Towers', THURSDAY, { reasons }))).toEqual([]);
  expect(waiting(seen, evaluated('mia', TODAY, { observationIds: [seen.record.id] }))).toEqual([]);
  expect(selectFollowUps(stateOf([{ ...MIA, active: false }], seen), TODAY)).toEqual([]);
});

it('keeps every record that she lets go', () => {
  const records = letGo(waiting(...everything), TODAY);
  expect(records).toHaveLength(everything.length);
  expect(waiting(...records)).toEqual([]);
});
