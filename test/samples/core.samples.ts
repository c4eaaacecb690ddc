import { fillIn, goBack, openTab, tap } from '../support/controls';
import { lookAt, test } from '../support/journey';

test('signing in', async ({ page }) => {
  await page.goto('/');
  await fillIn(page, { 'E-mail': 'tess@example.com' });
  await lookAt(page, 'sign-in');
});

test('a new account', async ({ emptyPage: page }) => {
  await lookAt(page, 'home-empty');
  await tap(page, 'Add your first child');
  await fillIn(page, { 'First name': 'Alexandria-Josephine', 'Last name': 'Featherstonehaugh-Nguyễn' });
  await tap(page, 'Save');
  await lookAt(page, 'child-editor-empty');
  await fillIn(page, { 'Date of birth': '2023-03-20' });
  await tap(page, 'Save');
  await tap(page, /^Alexandria/);
  await lookAt(page, 'child-empty');
  await tap(page, 'New observation');
  await lookAt(page, 'observation-editor-empty');
  await tap(page, 'Add photo');
  await lookAt(page, 'device-rule');
});

test('a child and her records', async ({ demoPage: page }) => {
  await lookAt(page, 'home');
  await tap(page, /^Isla Murray/);
  await lookAt(page, 'child');
  await tap(page, 'Edit');
  await lookAt(page, 'child-editor');
  await goBack(page);
  await tap(page, 'More');
  await tap(page, 'Delete child');
  await lookAt(page, 'child-delete');
  await tap(page, 'Close');
  await tap(page, /^With the little blue jug/);
  await lookAt(page, 'observation');
  await tap(page, 'Edit');
  await lookAt(page, 'observation-editor');
  await tap(page, 'Add tags');
  await lookAt(page, 'tag-picker');
  await tap(page, 'Done');
  await goBack(page);
  await tap(page, 'Evaluate this learning');
  await fillIn(page, {
    'Analysis of learning':
      'Isla slows down and uses both hands as the cup fills. She is learning to judge when to stop.',
    'Next steps': 'Put a small jug on the lunch table each day.',
  });
  await lookAt(page, 'evaluation-editor');
  await tap(page, 'Save');
  await lookAt(page, 'evaluation');
});

test('reflections and settings', async ({ demoPage: page }) => {
  await tap(page, 'Reflections');
  await lookAt(page, 'reflections');
  await page.getByRole('button', { name: /\d{4}/ }).first().click();
  await lookAt(page, 'reflection');
  await tap(page, 'Edit');
  await lookAt(page, 'reflection-editor');
  await page.reload();
  await openTab(page, 'Settings');
  await lookAt(page, 'settings');
  await tap(page, 'Archived children');
  await lookAt(page, 'archived-children');
  await goBack(page);
  await tap(page, /@/);
  await lookAt(page, 'profile-editor');
});

test('tags, references and search', async ({ demoPage: page }) => {
  await tap(page, 'Search');
  await fillIn(page, { 'Search everything': 'snail' });
  await lookAt(page, 'search');
  await goBack(page);
  await tap(page, 'Tags');
  await lookAt(page, 'tags');
  await tap(page, 'New framework');
  await fillIn(page, { Name: 'Te Whāriki', Country: 'New Zealand' });
  await lookAt(page, 'framework-editor');
  await tap(page, 'Save');
  await lookAt(page, 'framework');
  await tap(page, 'New tag');
  await lookAt(page, 'tag-editor');
  await page.reload();
  await tap(page, 'References');
  await lookAt(page, 'references');
  await tap(page, /^EYLF outcomes/);
  await lookAt(page, 'reference-article');
  await tap(page, /^4.2/);
  await lookAt(page, 'tag');
});

test('the guide', async ({ emptyPage: page }) => {
  await tap(page, 'Guide');
  await lookAt(page, 'guide');
  await tap(page, /^Your first week/);
  await lookAt(page, 'guide-article');
});
