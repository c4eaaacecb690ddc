import fc from 'fast-check';
import uniq from 'lodash/uniq';

import { selectProposals } from './suggestions';
import { anyChildren } from '../../../../test/ideas/anyChildren';
import {
  child,
  focus,
  idsOf,
  ISLA,
  JACK,
  MIA,
  NEXT_MONDAY,
  planned,
  profile,
  SEVEN,
  stateOf,
  THURSDAY,
  TODAY,
} from '../../../../test/ideas/service';
import { weekdayOf } from '../../domain/dates';
import { swapped } from '../../domain/ideas/fillWeek';

describe('filling a week', () => {
  const fill = (state, monday = NEXT_MONDAY) => selectProposals(state, TODAY, monday);
  const proposedIds = (proposals) => idsOf(proposals.map(({ idea }) => idea));

  it('fills every place, and follows each child’s own interest or goal', () => {
    const proposals = fill(stateOf(SEVEN));
    expect(proposals).toHaveLength(20);
    expect(uniq(proposals.flatMap(({ idea }) => idea.reasons.map(({ childId }) => childId))).sort()).toEqual([
      'isla',
      'jack',
      'mia',
    ]);
  });

  it('keeps the two afternoons that Ruby and Max come for their own interests', () => {
    const interests = { ruby: [focus('Birds')], max: [focus('Dinosaurs')] };
    const proposals = fill(
      stateOf(SEVEN.map((one) => ({ ...one, interests: interests[one.id] ?? one.interests }))),
    );
    expect(proposals.flatMap(({ idea }) => idea.reasons.map(({ childId }) => childId))).toEqual(
      expect.arrayContaining(['jack', 'max', 'ruby']),
    );
  });

  it('serves every attending child on a day they come, and repeats nothing however she swaps', () => {
    fc.assert(
      fc.property(anyChildren, fc.array(fc.nat(19), { maxLength: 30 }), (children, swaps) => {
        const proposals = fill(stateOf(children));
        for (const { id, usualDays } of children) {
          const days = proposals
            .filter(({ idea }) => idea.childIds.includes(id))
            .map(({ date }) => weekdayOf(date));
          expect(days.length).toBeGreaterThan(0);
          expect(usualDays).toEqual(expect.arrayContaining(days));
        }
        const ids = proposedIds(swaps.reduce((all, index) => swapped(all, index), proposals));
        expect(ids).toEqual(uniq(ids));
      }),
      { seed: 4, numRuns: 30 },
    );
  });

  it('varies the topics for a new child with no records, and gives each a reason of its own', () => {
    const ideas = fill(stateOf([child('Zoe', '2023-10-01', [])])).map(({ idea }) => idea);
    expect(ideas).toHaveLength(15);
    expect(uniq(ideas.map(({ experience }) => experience.topicIds[0])).length).toBeGreaterThan(12);
    expect(uniq(ideas.map(({ why }) => why))).toHaveLength(15);
    expect(ideas.filter(({ why }) => why.includes('without an observation'))).toHaveLength(1);
  });

  it('proposes nothing for today once the children have gone home', () => {
    const [first] = selectProposals(stateOf([ISLA]), TODAY, '2027-03-08', THURSDAY);
    expect(first.date).toBe(THURSDAY);
  });

  it('swaps one place and leaves the rest', () => {
    const [first, ...rest] = fill(stateOf(SEVEN));
    const [changed, ...same] = swapped([first, ...rest], 0);
    expect(changed.idea).toBe(first.alternatives[0]);
    expect(changed.alternatives.at(-1)).toBe(first.idea);
    expect(same).toEqual(rest);
  });

  it('leaves out past days, filled places and what the week already has', () => {
    const towers = planned('Towers', THURSDAY, { slotId: 'inside', experienceId: 'towers-taller-than-us' });
    const proposals = fill(stateOf([MIA], towers), '2027-03-08');
    expect(proposals.map(({ date, slotId }) => `${weekdayOf(date)} ${slotId}`)).toEqual([
      '4 outside',
      '4 together',
      '5 inside',
      '5 outside',
      '5 together',
    ]);
    expect(proposedIds(proposals)).not.toContain('towers-taller-than-us');
  });

  it('reads her renamed and added slots', () => {
    const slots = [
      { id: 'inside', name: 'Backyard' },
      { id: 'a', name: 'Music' },
      { id: 'b', name: 'Big kids' },
      { id: 'c', name: 'After lunch' },
    ];
    const [backyard, music, bigKids, afterLunch] = fill(
      stateOf([ISLA, JACK], profile({ slots, workingDays: [1] })),
    );
    expect(backyard.idea.experience.place).toBe('outside');
    expect(music.idea.experience.topicIds).toContain('music');
    expect(bigKids.idea.childIds).toEqual(['jack']);
    expect(afterLunch.idea.childIds).toEqual(['isla']);
  });

  it('brings school children into the day on a weekend that she works', () => {
    const children = [MIA, JACK].map((one) => ({ ...one, usualDays: [6] }));
    const proposals = fill(stateOf(children, profile({ workingDays: [6] })));
    expect(proposals.map(({ slotId }) => slotId)).toEqual(['inside', 'outside', 'together']);
    for (const { idea } of proposals) expect(idea.childIds).toContain('jack');
  });
});
