import { selectLearners, selectCycles, selectCoverage } from './learning';
import {
  attended,
  child,
  ISLA,
  MIA,
  observed,
  planned,
  stateOf,
  THURSDAY,
  TODAY,
} from '../../../../test/ideas/service';

describe('a child who comes one day a week', () => {
  const weekly = child('Zoe', '2023-01-01', [1]);
  const unnoticed = (...records) => selectLearners(stateOf([weekly, ISLA], ...records), TODAY);
  const seen = ['zoe', 'isla'].map((id) => observed(id, '2027-02-22', 'A good day.'));

  it('is overlooked by usual days, not calendar days', () => {
    expect(unnoticed(...seen)).toMatchObject({ zoe: { daysUnnoticed: 2 }, isla: { daysUnnoticed: 11 } });
  });

  it('is counted by recorded attendance on days that have any', () => {
    const extraDays = ['2027-03-02', '2027-03-03'].map((day) => attended('zoe', day));
    expect(unnoticed(...seen, attended('isla', '2027-03-01'), ...extraDays).zoe.daysUnnoticed).toBe(3);
  });
});

describe('the planning cycle', () => {
  const seen = observed('mia', '2027-03-01', 'A tall tower.', { tagIds: ['eylf-4.1', 'eylf-4.2'] });
  const first = planned('Towers', '2027-03-02', {
    childIds: ['mia', 'isla'],
    reasons: [{ kind: 'observation', sourceId: seen.record.id, childId: 'mia' }],
    tagIds: ['eylf-5.4'],
    status: 'evaluated',
    followUp: 'Taller again.',
    participants: [{ childId: 'mia', note: '' }],
  });
  const next = planned('Bridges', THURSDAY, {
    childIds: ['mia'],
    extendsPlanId: first.record.id,
    tagIds: ['eylf-1.1'],
  });
  const state = stateOf([MIA, ISLA], seen, first, next);
  const march = ['2027-03-01', '2027-03-31'] as const;

  it('is one chain from an observation to the next plan, for the child it began with', () => {
    expect(selectCycles(state, 'mia', ...march).map(({ steps }) => steps.map(({ label }) => label))).toEqual([
      ['Observed', 'Planned', 'Evaluated', 'Planned next'],
    ]);
    expect(selectCycles(state, 'isla', ...march)).toEqual([]);
  });

  it('documents an outcome once for each record, and only for what a child took part in', () => {
    const counts = (childId) => selectCoverage(state, childId, ...march).map(({ dates }) => dates.length);
    expect(counts('mia')).toEqual([0, 0, 0, 1, 1]);
    expect(counts('isla')).toEqual([0, 0, 0, 0, 0]);
  });
});
