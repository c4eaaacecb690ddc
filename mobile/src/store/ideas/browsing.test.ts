import { selectSetting } from './suggestions';
import {
  find,
  idsOf,
  JACK,
  MIA,
  NEXT_MONDAY,
  own,
  profile,
  stateOf,
  TODAY,
} from '../../../../test/ideas/service';
import { mentionsIn } from '../../content/vocabulary';
import { browse } from '../../domain/ideas/browse';

const browsed = (state, { query = '', shelf = 'suggested', ...filters }) =>
  browse(selectSetting(state, TODAY, NEXT_MONDAY), { query, shelf, filters }, mentionsIn);

describe('browsing', () => {
  const state = stateOf(
    [{ ...MIA, needs: 'coeliac' }, JACK],
    own({ title: 'Mine' }),
    profile({ favouriteExperienceIds: ['mud-kitchen'] }),
  );

  it.each([
    [' SNAI', 'snail-trails'],
    ['excavators', 'sandpit-roadworks'],
    ['pillowcase', 'story-pillowcase'],
  ])('finds “%s” by its words or its topic', (query, id) => {
    expect(idsOf(browsed(state, { query })).slice(0, 3)).toContain(id);
  });

  it('lists a ruled-out experience only when she asks for it, and says why', () => {
    expect(idsOf(browsed(state, {}))).not.toContain('bread-rolls');
    expect(find(browsed(state, { query: 'bread' }), 'bread-rolls')).toMatchObject({
      why: '',
      cautions: [{ rulesOut: true }],
    });
  });

  it('has shelves for favourites and her own', () => {
    expect(idsOf(browsed(state, { shelf: 'favourites' }))).toEqual(['mud-kitchen']);
    expect(idsOf(browsed(state, { shelf: 'own' }))).toEqual(['own']);
  });

  it.each([
    [{ age: 'baby' }, ({ variations }) => 'baby' in variations],
    [{ place: 'outside' }, ({ place }) => place !== 'inside'],
    [{ minutes: 10 }, ({ minutes }) => minutes <= 10],
    [{ mess: 'none' }, ({ mess }) => mess === 'none'],
    [{ preparation: 'none' }, ({ noPreparation }) => noPreparation],
    [{ outcome: '2' }, ({ tagIds }) => tagIds.some((id) => id.includes('-2.'))],
  ])('filters by %j', (filters, fits) => {
    const expected = browsed(state, {}).filter(({ experience }) => fits(experience));
    expect(expected.length).toBeGreaterThan(0);
    expect(idsOf(browsed(state, filters))).toEqual(idsOf(expected));
  });
});
