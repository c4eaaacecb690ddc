import { fillIn, openTab, tap, tick } from '../support/controls';
import { lookAt, test } from '../support/journey';
import { addChild } from '../support/records';

test.use({ now: '2027-03-14T20:00+11:00' });

test('follow up and ideas', async ({ demoPage: page }) => {
  await openTab(page, 'Planning');
  await tap(page, 'Sort out');
  await tick(page, /^The teddies’ classroom/);
  await lookAt(page, 'week-carry-over');
  await tap(page, 'Close');
  await openTab(page, /^Follow up/);
  await lookAt(page, 'follow-up');
  await openTab(page, 'Ideas');
  await lookAt(page, 'ideas');
  await tap(page, 'Filters');
  await lookAt(page, 'ideas-filters');
  await tap(page, 'Close');
  await fillIn(page, { 'Search experiences': 'ceiling fans' });
  await tap(page, 'See open-ended starters');
  await lookAt(page, 'ideas-starters');
  await tap(page, 'Close');
  await fillIn(page, { 'Search experiences': 'pikelets' });
  await tap(page, /^Banana pikelets/);
  await lookAt(page, 'experience');
  await tap(page, 'More');
  await tap(page, 'Make my own version');
  await lookAt(page, 'experience-editor');
});

test('each child’s learning', async ({ demoPage: page }) => {
  await openTab(page, 'Planning');
  await openTab(page, 'Learning');
  await lookAt(page, 'learners');
  await tap(page, /^Isla Murray/);
  await lookAt(page, 'learning');
  await tap(page, 'Add an interest');
  await lookAt(page, 'interest-editor');
});

test('planning for one new child with a long name', async ({ emptyPage: page }) => {
  await addChild(page, 'Anastasia-Josephine Papadopoulos-Fitzgerald', '2024-06-01');
  await openTab(page, 'Planning');
  await openTab(page, /^Follow up/);
  await lookAt(page, 'follow-up-empty');
  await openTab(page, 'Learning');
  await tap(page, /^Anastasia/);
  await lookAt(page, 'learning-empty');
  await tap(page, 'Write an observation');
  await fillIn(page, {
    'What happened':
      'She is obsessed with the doorbell. She carried water to the sandpit and poured it by herself.',
  });
  await tick(page, 'Water play');
  await lookAt(page, 'observation-noticed');
});
