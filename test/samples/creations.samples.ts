import { creationsOn } from '../support/creations';
import { lookAt, test } from '../support/journey';

test('creations, with no records', async ({ emptyPage: page }) => {
  const { tap } = creationsOn(page);
  await tap('Creations');
  await lookAt(page, 'creations-empty');
  await tap('Make your first story');
  await lookAt(page, 'creation-templates-empty');
  await tap('Classic story');
  await lookAt(page, 'creation-editor-empty');
  await tap('Add a part');
  await lookAt(page, 'creation-add-part');
});

test('the gallery and starting a creation', async ({ demoPage: page }) => {
  const { tap, startFrom } = creationsOn(page);
  await tap('Creations');
  await lookAt(page, 'creations');
  await tap('Options for');
  await tap('Save as my template');
  await lookAt(page, 'creation-save-template');
  await tap('Close');
  await tap('Story$');
  await lookAt(page, 'creation-templates');
  for (const kind of ['Experience', 'Poster', 'Certificate', 'Display']) {
    await tap(kind, 'tab');
    await lookAt(page, `creation-templates-${kind.toLowerCase()}`);
  }
  for (const [source, name] of Object.entries({ Observations: 'observations', 'A plan': 'plan', Photos: 'photos' })) {
    await startFrom(source);
    await lookAt(page, `creation-from-${name}`);
    await tap('Close');
  }
});

test('editing a story', async ({ demoPage: page }) => {
  const { tap } = creationsOn(page);
  for (const name of ['Creations', 'Story$', 'Classic story']) await tap(name);
  await lookAt(page, 'creation-editor');
  await tap('Learning noticed');
  await page.keyboard.type('Trying again after a setback is how persistence grows.');
  await lookAt(page, 'creation-editor-writing');
  await tap('Design');
  await lookAt(page, 'creation-editor-design');
  for (const name of ['Photos', 'Add photos', 'I understand', 'Children’s records']) await tap(name);
  await tap('All children', 'radio');
  await tap('Photo 3,', 'checkbox');
  await lookAt(page, 'creation-reuse-photos');
  await tap('Add 1 photo');
  await lookAt(page, 'creation-editor-photos');
  await tap('Crop and rotate photo 1');
  await lookAt(page, 'creation-crop');
  await tap('Done');
  await tap('Title and date');
  await page.getByLabel('Title', { exact: true }).fill('Another go');
  await tap('Save$');
  await page.getByLabel('Search creations').fill('another go');
  await page.getByRole('button').filter({ hasText: 'Another go' }).first().click();
  await lookAt(page, 'creation');
});

test('a batch of certificates', async ({ demoPage: page }) => {
  const { tap } = creationsOn(page);
  for (const name of ['Creations', 'Certificate$', 'Achievement']) await tap(name);
  await tap('Everyone', 'checkbox');
  await lookAt(page, 'creation-certificates');
  await tap('Mia Green');
  await lookAt(page, 'creation-award');
});
