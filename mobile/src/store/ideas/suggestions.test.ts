import { selectHasMatch } from './library';
import { selectIdeas, selectIdeasAbout, selectProposals } from './suggestions';
import {
  ARJUN,
  child,
  find,
  focus,
  idsOf,
  ISLA,
  JACK,
  MIA,
  NEXT_MONDAY,
  observed,
  own,
  planned,
  SEVEN,
  stateOf,
  THURSDAY,
  TODAY,
} from '../../../../test/ideas/service';
import { startersFor } from '../../content/experiences/starters';

const ideasOn = (state, day = THURSDAY) => selectIdeas(state, TODAY, day);
const placeOf = (state, id, day?) => idsOf(ideasOn(state, day)).indexOf(id);

describe('suggestions', () => {
  it('give their reasons in plain words and as links', () => {
    const snails = observed('arjun', '2027-03-09', 'Arjun watched snails for twenty minutes after the rain.');
    const state = stateOf(
      [ISLA, ARJUN],
      snails,
      observed('isla', TODAY, 'A good day.'),
      own({ title: 'Pouring a shower for the snails' }),
    );
    expect(ideasOn(state)[0]).toMatchObject({
      experience: { id: 'own' },
      why: 'Arjun watched snails on Tuesday. Isla is learning to pour. Both are here on Thursday.',
      reasons: [
        { kind: 'observation', sourceId: snails.record.id, childId: 'arjun' },
        { kind: 'goal', sourceId: 'Learning to pour', childId: 'isla' },
      ],
    });
  });

  it('quote what children did together, which cannot be retold of one', () => {
    const state = stateOf([ISLA], observed('isla', TODAY, 'Mia and Isla built a bridge together.'));
    expect(ideasOn(state)[0].why).toContain('Noted today: “Mia and Isla built a bridge together.”');
  });

  it('on a subject put something new ahead of what is already planned that week', () => {
    const closest = (...plans) =>
      idsOf(selectIdeasAbout(stateOf([MIA], ...plans), TODAY, THURSDAY, 'A tower', ['mia']))[0];
    const experienceId = closest();
    expect(closest(planned('Towers', TODAY, { experienceId }))).not.toBe(experienceId);
  });

  it.each([
    [{ ...ARJUN, interests: [focus('Snails')] }, 'snail-trails'],
    [ISLA, 'garden-tea-party'],
    [MIA, 'towers-taller-than-us'],
    [JACK, 'coach-for-a-day'],
  ])('put the very thing a child cares about near the top (%#)', (one, id) => {
    expect(idsOf(ideasOn(stateOf([one]))).slice(0, 3)).toContain(id);
  });

  it('give a goal as the reason only for experiences that practise it', () => {
    const forPouring = idsOf(ideasOn(stateOf([ISLA])).filter(({ reasons }) => reasons.length > 0));
    expect(forPouring).toContain('garden-tea-party');
    expect(forPouring).not.toContain('dress-up-suitcase');
  });

  it('say so when they only branch out from an interest', () => {
    const ideas = ideasOn(stateOf([{ ...ARJUN, interests: [focus('Snails')] }]));
    expect(find(ideas, 'snail-trails').why).toMatch(/^Arjun is interested in snails\.(?! This branches)/);
    expect(find(ideas, 'caterpillar-to-butterfly').why).toContain('snails. This branches out from there.');
  });

  it('follow the part of an observation that she linked to an interest', () => {
    const seen = observed('mia', TODAY, 'Teddy fell in the river. Mia built it higher.', {
      focusIds: ['Building towers'],
    });
    const citing = ideasOn(stateOf([MIA], seen)).filter(({ reasons }) => reasons[0]?.kind === 'observation');
    expect(citing.length).toBeGreaterThan(0);
    for (const { experience } of citing) expect(experience.topicIds).toContain('building');
  });

  it('are the same whatever order the records came in', () => {
    const records = [
      observed('arjun', '2027-03-09', 'Arjun watched snails.'),
      observed('arjun', '2027-03-09', 'He found slaters.'),
      observed('mia', '2027-03-09', 'Mia found a worm.'),
      planned('Soup', '2027-03-08', { experienceId: 'everybody-soup' }),
    ];
    const [forwards, backwards] = [
      stateOf(SEVEN, ...records),
      stateOf([...SEVEN].reverse(), ...[...records].reverse()),
    ];
    expect(ideasOn(backwards)).toEqual(ideasOn(forwards));
    expect(selectProposals(backwards, TODAY, NEXT_MONDAY)).toEqual(
      selectProposals(forwards, TODAY, NEXT_MONDAY),
    );
  });

  it('follow no interest that is resting, and none from a child’s name', () => {
    const rose = child('Rose', '2023-01-01', [4], {
      interests: [focus('Dinosaurs', { restingSince: TODAY })],
    });
    const state = stateOf([rose], observed('rose', TODAY, 'Rose sat beside me at lunch.'));
    expect(ideasOn(state).flatMap(({ reasons }) => reasons)).toEqual([]);
  });

  it('prefer the interest that was seen lately', () => {
    const interests = [focus('Dinosaurs', { since: '2026-06-01' }), focus('Space', { since: '2026-06-01' })];
    for (const { id } of interests) {
      const seen = observed('mia', TODAY, 'Again today.', { focusIds: [id] });
      expect(ideasOn(stateOf([{ ...MIA, interests }], seen))[0].reasons[0].sourceId).toBe(id);
    }
  });

  it('follow the southern seasons', () => {
    const state = stateOf([ARJUN]);
    expect(placeOf(state, 'puddle-hunt', '2027-07-01')).toBeLessThan(
      placeOf(state, 'great-ice-rescue', '2027-07-01'),
    );
    expect(placeOf(state, 'puddle-hunt', '2027-12-02')).toBeGreaterThan(
      placeOf(state, 'great-ice-rescue', '2027-12-02'),
    );
  });

  it('move on from what she has just done', () => {
    const [{ experience }] = ideasOn(stateOf([MIA]));
    const again = stateOf([MIA], planned('Done', '2027-03-09', { experienceId: experience.id }));
    expect(placeOf(again, experience.id)).toBeGreaterThan(10);
  });

  it('lean towards an outcome that has not been documented lately', () => {
    const tagIds = ['eylf-1.1', 'eylf-3.2', 'eylf-4.1', 'eylf-5.1'];
    const [first] = ideasOn(stateOf([ARJUN], observed('arjun', TODAY, 'A good day.', { tagIds })));
    expect(first.why).toContain('The Community outcome has not come up lately for Arjun.');
  });
});

describe('the interest “ceiling fans”', () => {
  const fans = { kind: 'interest', label: 'Ceiling fans' };

  it('has no match, and gets open-ended starters on that interest', () => {
    expect(selectHasMatch(stateOf([]), fans)).toBe(false);
    expect(startersFor(fans).map(({ title }) => title.includes('ceiling fans'))).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  it('is matched by an experience of her own', () => {
    expect(selectHasMatch(stateOf([], own({ title: 'A cardboard ceiling fan' })), fans)).toBe(true);
  });
});
