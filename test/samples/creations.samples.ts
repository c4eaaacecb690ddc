import { fillIn, openTab, shown, tap, tick } from '../support/controls';
import { lookAt, test } from '../support/journey';

test('creations, with no records', async ({ emptyPage: page }) => {
  await tap(page, 'Creations');
  await lookAt(page, 'creations-empty');
  await tap(page, 'Make your first story');
  await lookAt(page, 'creation-templates-empty');
  await tap(page, /^Classic story/);
  await lookAt(page, 'creation-editor-empty');
  await tap(page, 'Add a part');
  await lookAt(page, 'creation-add-part');
});

test('the gallery and starting a creation', async ({ demoPage: page }) => {
  await tap(page, 'Creations');
  await lookAt(page, 'creations');
  await page.getByRole('button', { name: 'Options for' }).first().click();
  await tap(page, 'Save as my template');
  await lookAt(page, 'creation-save-template');
  await tap(page, 'Close');
  await tap(page, 'Story');
  await lookAt(page, 'creation-templates');
  for (const kind of ['Experience', 'Poster', 'Certificate', 'Display']) {
    await openTab(page, kind);
    await lookAt(page, `creation-templates-${kind.toLowerCase()}`);
  }
  for (const [name, source] of Object.entries({
    observations: /^Observations/,
    plan: /^A plan/,
    photos: /^Photos/,
  })) {
    await tap(page, 'Change what it starts from');
    await tap(page, source);
    await lookAt(page, `creation-from-${name}`);
    await tap(page, 'Close');
  }
});

test('editing a story', async ({ demoPage: page }) => {
  for (const name of ['Creations', 'Story', /^Classic story/]) await tap(page, name);
  await lookAt(page, 'creation-editor');
  await tap(page, /^Learning noticed/);
  await page.keyboard.type('Trying again after a setback is how persistence grows.');
  await lookAt(page, 'creation-editor-writing');
  await tap(page, /^Design/);
  await lookAt(page, 'creation-editor-design');
  for (const name of [/^Photos/, 'Add photos', 'I understand', /^Children’s records/]) await tap(page, name);
  await page.getByRole('radio', { name: 'All children' }).click();
  await tick(page, /^Photo 6,/);
  await lookAt(page, 'creation-reuse-photos');
  await tap(page, 'Add 1 photo');
  await lookAt(page, 'creation-editor-photos');
  await tap(page, 'Crop and rotate photo 1');
  await lookAt(page, 'creation-crop');
  await tap(page, 'Done');
  await tap(page, /^Title and date/);
  await fillIn(page, { Title: 'Another go' });
  await tap(page, 'Save');
  await fillIn(page, { 'Search creations': 'another go' });
  await shown(page, 'Another go').last().click();
  await lookAt(page, 'creation');
});

test('a batch of certificates', async ({ demoPage: page }) => {
  for (const name of ['Creations', 'Certificate', /^Achievement/]) await tap(page, name);
  await tick(page, 'Everyone');
  await lookAt(page, 'creation-certificates');
  await tap(page, /^Mia Green/);
  await lookAt(page, 'creation-award');
});
