import { button, choose, field, fillIn, goBack, openTab, shown, tap, tick } from '../support/controls';
import { expect, test } from '../support/journey';
import { addChild } from '../support/records';

test.use({ now: '2027-03-10T20:00+11:00' });

test.describe('with one child and no records', () => {
  test.beforeEach(({ emptyPage }) => addChild(emptyPage, 'Rose Lee', '2023-10-01'));

  test('on Wednesday night she fills only the days still to come', async ({ page }) => {
    await openTab(page, 'Planning');
    await tap(page, 'Fill my week');
    await expect(shown(page, /^At Rose’s age: /)).toHaveCount(6);
    await tap(page, 'Add 6 plans to my week');
    await expect(shown(page, 'Something is planned for Rose')).toBeVisible();

    await tap(page, 'It just happened');
    await fillIn(page, { Title: 'Puddles', 'Follow-up note': 'She stayed for an hour.' });
    await tap(page, 'Save');
    await expect(shown(page, 'Evaluated')).toBeVisible();
    await expect(shown(page, 'For Rose')).toBeVisible();
  });

  test('an observation offers interests, and one the library lacks gets starters', async ({ page }) => {
    await tap(page, 'Observe Rose');
    await fillIn(page, {
      'What happened':
        'Rose was scared of the dog. She is fascinated by ceiling fans. She lined up the excavaters.',
    });
    const offers = page.getByRole('group', { name: /^(Interests|Play schemas)$/ }).getByRole('checkbox');
    await expect(offers).toHaveText([/Diggers and trucks/, /Ceiling fans/, /Lining things up/]);
    await tick(page, 'Ceiling fans');
    await tap(page, 'Save');
    await expect(button(page, 'Plan from this')).toBeVisible();
    await goBack(page);

    await openTab(page, 'Planning');
    await openTab(page, 'Learning');
    await expect(button(page, 'Rose Lee Ceiling fans')).toBeVisible();
    await openTab(page, 'Ideas');
    await expect(shown(page, 'For Thursday 11 Mar')).toBeVisible();
    await expect(shown(page, /^The library has no match for “ceiling fans”/)).toBeVisible();
    await tap(page, 'Starters');
    await tap(page, /^A closer look at ceiling fans/);
    await expect(shown(page, 'Rose is interested in ceiling fans.')).toBeVisible();
    await expect(field(page, 'Title')).toHaveValue('A closer look at ceiling fans');
  });
});

test('what waits in Follow up is planned, moved or let go', async ({ demoPage: page }) => {
  await openTab(page, 'Planning');
  await openTab(page, /^Follow up/);
  await choose(page, /^Families/);
  await tap(page, /^Let it go: Arjun’s grandmother/);
  await expect(button(page, /^Plan it: Arjun’s grandmother/)).toHaveCount(0);
  await tap(page, 'Undo');
  await tap(page, /^Plan it: Arjun’s grandmother/);
  await expect(field(page, 'Title')).toHaveValue('Exploring cooking');
  await tap(page, 'Save');
  await choose(page, /^Plans/);
  await expect(page.getByRole('radio', { name: /^Families/ })).toHaveCount(0);

  await tap(page, 'Move: The teddies’ classroom');
  await tap(page, 'Move to Thu 11 Mar');
  await openTab(page, 'Week');
  await expect(page.getByRole('group', { name: 'Thursday' })).toContainText('The teddies’ classroom');
});

test('ideas are searched, checked for allergies, filtered and kept', async ({ demoPage: page }) => {
  await openTab(page, 'Planning');
  await openTab(page, 'Ideas');
  await fillIn(page, { 'Search experiences': 'PIKELET ' });
  await expect(shown(page, /^Isla must avoid egg, so make this change: /)).toBeVisible();
  await tap(page, 'Add to favourites: Banana pikelets');
  await tap(page, 'Clear search');
  await choose(page, 'Favourites');
  await expect(button(page, /^Plan it: /)).toHaveCount(4);
  await tap(page, 'Filters');
  await tick(page, 'No mess');
  await tap(page, 'Show 1 idea');
  await expect(button(page, 'Plan it: The story pillowcase')).toBeVisible();
});

test('a plan is kept as an experience of her own', async ({ demoPage: page }) => {
  await openTab(page, 'Planning');
  await tap(page, /^Squish paintings/);
  await tap(page, 'More');
  await tap(page, 'Save as my experience');
  await fillIn(page, { Title: 'Window squish bags' });
  await tap(page, 'Save');
  await expect(button(page, 'Evaluate')).toBeVisible();
  await goBack(page);
  await openTab(page, 'Ideas');
  await choose(page, 'My own');
  await expect(button(page, 'Plan it: Window squish bags')).toBeVisible();
});

test('a child’s learning shows their cycles, and an interest rests and returns', async ({
  demoPage: page,
}) => {
  await openTab(page, 'Planning');
  await openTab(page, 'Learning');
  await tap(page, /^Arjun Rao/);
  await expect(button(page, /^Planned · .*Snail trails$/)).toBeVisible();
  await expect(button(page, /^Planned next · .*Who lives under here/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^EYLF 4 .*records/ })).toBeVisible();

  await tap(page, 'More: Snails');
  await tap(page, /^Let it rest/);
  await expect(button(page, 'Plan it: Snails')).toHaveCount(0);
  await tap(page, 'Show 1 resting interest');
  await tap(page, 'Bring back: Snails');
  await tap(page, 'Plan it: Snails');
  await expect(field(page, 'Title')).toHaveValue('Exploring snails');
});
