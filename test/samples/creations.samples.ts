import { addPart, card, fromMenu, openPart, startCreation, startFrom } from '../creations/drive';
import { choose, fillIn, openTab, tap, tick } from '../support/controls';
import { lookAt, test } from '../support/journey';

test('creations, with no records', async ({ emptyPage: page }) => {
  await openTab(page, 'Creations');
  await lookAt(page, 'creations-empty');
  await tap(page, 'Make your first story');
  await lookAt(page, 'creation-templates-empty');
  await card(page, 'Classic story').click();
  await lookAt(page, 'creation-editor-empty');
  await openPart(page, 'Photos');
  await lookAt(page, 'creation-editor-no-photos');
  await tap(page, 'Done');
  await tap(page, 'Add a part');
  await lookAt(page, 'creation-add-part');
});

test('the gallery', async ({ demoPage: page }) => {
  await openTab(page, 'Creations');
  await lookAt(page, 'creations');
  await tap(page, 'Child');
  await lookAt(page, 'creations-by-child');
  await tap(page, 'Close');
  await fromMenu(page, 'Our snail project', 'Save as my template');
  await lookAt(page, 'creation-save-template');
  await tap(page, 'Save template');
  await tap(page, 'Display');
  await lookAt(page, 'creation-templates-display');
});

test('starting a creation', async ({ demoPage: page }) => {
  await openTab(page, 'Creations');
  await tap(page, 'Story');
  for (const kind of ['Story', 'Experience', 'Poster', 'Certificate']) {
    await openTab(page, kind);
    await lookAt(page, `creation-templates-${kind.toLowerCase()}`);
  }
  await openTab(page, 'Display');
  for (const [name, source] of Object.entries({
    observations: 'Observations',
    plan: 'A plan',
    photos: 'Photos',
  })) {
    await startFrom(page, source);
    await lookAt(page, `creation-from-${name}`);
    await tap(page, 'Close');
  }
});

test('editing a story', async ({ demoPage: page }) => {
  await startCreation(page, 'Story', 'Classic story');
  await lookAt(page, 'creation-editor');
  await openPart(page, 'Design');
  await lookAt(page, 'creation-editor-design');
  await tap(page, 'Next part');
  await fillIn(page, { Title: 'Another go' });
  await lookAt(page, 'creation-editor-title');
  await tap(page, 'Done');
  await openPart(page, 'Learning noticed');
  await fillIn(page, { 'Learning noticed': 'Trying again after a setback is how persistence grows.' });
  await lookAt(page, 'creation-editor-writing');
  await tap(page, 'Done');
  await openPart(page, 'Outcomes');
  await lookAt(page, 'creation-editor-outcomes');
  await tap(page, 'Done');
  await addPart(page, 'Child’s words');
  await lookAt(page, 'creation-editor-voice');
  await tap(page, 'Fill the screen');
  await lookAt(page, 'creation-editor-page');
  await tap(page, 'Save');
  await card(page, 'Another go').click();
  await lookAt(page, 'creation');
});

test('a story’s photos', async ({ demoPage: page }) => {
  await fromMenu(page, 'The fourth tower', 'Edit');
  await openPart(page, 'Photos');
  for (const name of ['Add photos', 'I understand', /^Children’s records/]) await tap(page, name);
  for (const name of [/^Photo 1,/, /^Photo 2,/]) await tick(page, name);
  await choose(page, 'All children');
  await lookAt(page, 'creation-reuse-photos');
  await tap(page, 'Add 2 photos');
  await choose(page, 'Photo 2');
  await lookAt(page, 'creation-editor-photos');
  await tap(page, 'Crop and rotate');
  await lookAt(page, 'creation-crop');
});

test('a batch of certificates', async ({ demoPage: page }) => {
  await startCreation(page, 'Certificate', 'Achievement');
  await tick(page, 'Everyone');
  await lookAt(page, 'creation-certificates');
  await tap(page, 'Done');
  await lookAt(page, 'creation-certificate-rows');
  await openPart(page, 'Mia Green');
  await lookAt(page, 'creation-award');
});
