import type { Page } from '@playwright/test';

import {
  addPart,
  card,
  fromMenu,
  openPart,
  parts,
  preview,
  printed,
  startCreation,
  topOf,
} from '../creations/drive';
import { pdfText, savePdf } from '../sharing/drive';
import { button, choose, field, fillIn, goBack, openTab, shown, tap, tick } from '../support/controls';
import { expect, pdfPageCount, pickPictures, test } from '../support/journey';

const onPage = (page: Page, words: string) => button(preview(page), new RegExp(`^Edit ${words}`));
const editTower = (page: Page) => fromMenu(page, 'The fourth tower', 'Edit');

test.use({ now: '2027-03-10T20:00+11:00' });

test('parts are added, moved and removed, and every step can be undone and redone', async ({
  demoPage: page,
}) => {
  await editTower(page);
  await addPart(page, 'Child’s words');
  await tap(page, /^“The fat ones/);
  await tap(page, 'Who said it?');
  await tick(page, 'Mia');
  await expect(page.getByRole('heading', { name: 'Mia’s words' })).toBeVisible();

  const [quotation, learning] = [onPage(page, 'The fat ones'), onPage(page, 'Mia stayed')];
  const comesFirst = async () => (await topOf(quotation)) < (await topOf(learning));
  expect(await comesFirst()).toBe(true);
  await tap(page, 'Move down');
  await expect.poll(comesFirst).toBe(false);

  await tap(page, 'Remove this part');
  await expect(quotation).toBeHidden();
  await tap(page, 'Undo');
  await expect.poll(comesFirst).toBe(false);
  await tap(page, 'Undo');
  await expect.poll(comesFirst).toBe(true);
  await tap(page, 'Redo');
  await expect.poll(comesFirst).toBe(false);

  await addPart(page, 'Heading');
  await expect(preview(page)).toContainText('A few words');
  await tap(page, 'Done');
  await expect(preview(page)).not.toContainText('A few words');

  await addPart(page, 'Private note');
  await field(page, 'Private note').fill('Ask about naps. ');
  await page.keyboard.insertText('Oops');
  await tap(page, 'Undo');
  await expect(field(page, 'Private note')).toHaveValue('Ask about naps. ');
  await goBack(page);
  await expect(parts(page)).toContainText('Ask about naps.');

  await tap(page, 'Save and share');
  await openTab(page, 'Me or coordinator');
  const words = await pdfText((await savePdf(page)).bytes);
  expect(words).toMatch(/Mia stayed.*“The fat ones have to go at the bottom” Mia/);
  expect(words).not.toContain('naps');
});

test('tapping the page edits that part, and a starter prints only once she writes on', async ({
  demoPage: page,
}) => {
  await editTower(page);
  await onPage(page, 'title').click();
  await expect(field(page, 'Title')).toBeFocused();
  await fillIn(page, { Title: '<b>Tom & "Jo"</b>' });
  await expect(preview(page)).toContainText(printed('<b>Tom & "Jo"</b>'));

  await onPage(page, 'Mia stayed').click();
  await expect(field(page, 'Learning noticed')).toBeFocused();
  await page.keyboard.type(' Bravo.');
  await tap(page, 'Mia kept trying when…');
  await expect(field(page, 'Learning noticed')).toHaveValue(/would\. Bravo\. Mia kept trying when $/);
  await expect(preview(page)).not.toContainText(printed('kept trying'));
  await page.keyboard.type('it fell.');
  await expect(preview(page)).toContainText(printed('Bravo. Mia kept trying when it fell.'));

  await tap(page, 'Next part');
  await expect(field(page, 'What’s next')).toBeFocused();
});

test('photos come from the child’s records, and are captioned, reordered, cropped and rotated', async ({
  demoPage: page,
}) => {
  await editTower(page);
  await openPart(page, 'Photos');
  for (const name of ['Add photos', 'I understand', /^Children’s records/]) await tap(page, name);
  await tick(page, /^Photo 1,/);
  await tick(page, /^Photo 2,/);
  await tap(page, 'Add 2 photos');
  const photos = preview(page).locator('img');
  await expect(photos).toHaveCount(3);

  await onPage(page, 'photo 2').click();
  await expect(page.getByRole('radio', { name: 'Photo 2' })).toBeChecked();
  await fillIn(page, { Caption: 'Reading to Isla' });
  await tap(page, 'Move photo earlier');
  await expect(preview(page)).toContainText(/Reading.*Taller/);

  await tap(page, 'Crop and rotate');
  const sheet = page.getByRole('dialog');
  const frame = photos.first().locator('xpath=ancestor::div[contains(@style, "rotate")][1]');
  const measure = (side: string) => frame.evaluate((image, name) => parseFloat(image.style[name]), side);
  await tap(sheet, 'Rotate');
  await expect(frame).toHaveAttribute('style', /rotate\(90deg\)/);
  const width = await measure('width');
  await tap(sheet, 'Zoom in');
  await expect.poll(() => measure('width')).toBeCloseTo(width * 1.2, 0);

  const left = await measure('left');
  const stage = sheet.getByRole('img', { name: 'The photo in its frame' });
  await stage.dragTo(stage, { targetPosition: { x: 300, y: 130 }, steps: 8 });
  await expect.poll(() => measure('left')).toBeGreaterThan(left);
  const dragged = await measure('left');
  await tap(sheet, 'Nudge left');
  await expect.poll(() => measure('left')).toBeLessThan(dragged);
  await tap(sheet, 'Done');

  const cropped = await frame.getAttribute('style');
  await tap(page, 'Save');
  await editTower(page);
  await expect(frame).toHaveAttribute('style', cropped);
});

test('a photo cropped too close to print sharply is pointed out', async ({ demoPage: page }) => {
  await editTower(page);
  await openPart(page, 'Photos');
  await tap(page, 'Crop and rotate');
  const sheet = page.getByRole('dialog');
  for (let zooms = 0; zooms < 8; zooms += 1) await tap(sheet, 'Zoom in');
  await expect(sheet).toContainText('too small to print sharply');
  await tap(sheet, 'Done');
  await expect(sheet).toBeHidden();
  await tap(page, 'Done');
  await expect(parts(page)).toContainText('too small to print sharply');
});

test('every template and theme keeps her words and photo', async ({ demoPage: page }) => {
  await editTower(page);
  await openPart(page, 'Design');
  const photo = await preview(page).locator('img').getAttribute('src');
  for (const [template, theme] of Object.entries({
    'Letter to the child': 'Wattle',
    'One-photo moment': 'Coast',
    'Photo sequence': 'Bright',
    'Group story': 'Plain',
    'In my words': 'Ink saver',
    'Classic story': 'Gum leaf',
  })) {
    await choose(page, template);
    await choose(page, theme);
    await expect(page.getByRole('radio', { checked: true })).toContainText([theme, template]);
    await expect(preview(page).locator(`img[src="${photo}"]`)).toBeVisible();
    for (const words of [
      'fell three times',
      'just as an engineer would',
      'works for bridges too',
      'with the roof on',
    ])
      await expect.poll(() => readPages(page)).toMatch(printed(words));
  }
});

test('a long story with ten photos pages and zooms, and too much text is refused without loss', async ({
  demoPage: page,
}) => {
  const story = `${'The tower grew and grew. '.repeat(199)}That was the end.`;
  await editTower(page);
  await openPart(page, 'Photos');
  for (const name of ['Add photos', 'I understand']) await tap(page, name);
  await pickPictures(page, () => tap(page, 'Photo album'), ['snail', 'bridge', 'garden', 'music', 'birds']);
  // She does not wait for the photos, and neither they nor her words are lost.
  await tap(page, 'Next part');
  await fillIn(page, { Text: `${story} And then some more.` });
  await expect(page.getByRole('alert')).toContainText('12 characters too long');
  await tap(page, 'Save');
  await expect(parts(page)).toContainText(/6 photos.*Keep this to 5,000 characters/);
  await openPart(page, 'Text');
  await fillIn(page, { Text: story });
  await expect(preview(page)).toContainText(printed('That was the end.'));
  await tap(page, 'Done');
  await addPart(page, 'Photos');
  await tap(page, 'Add photos');
  await pickPictures(page, () => tap(page, 'Photo album'), ['comic', 'digger', 'story', 'bubbles']);
  await choose(page, 'Photo 4');

  await tap(page, 'Fill the screen');
  await expect(parts(page)).toBeHidden();
  const [, at, count] = /(\d+) of (\d+)/.exec(await shown(preview(page), /^Page \d+ of \d+$/).textContent());
  for (let turns = 1; turns < Number(at); turns += 1) await tap(page, 'Previous page');
  const titleWidth = async () => (await onPage(page, 'title').boundingBox()).width;
  const whole = await titleWidth();
  await tap(page, 'Zoom in');
  await expect.poll(titleWidth).toBeCloseTo(whole * 1.5, 0);

  await tap(page, 'Save and share');
  const { bytes } = await savePdf(page);
  expect(await pdfPageCount(bytes)).toBe(Number(count));
  expect((await pdfText(bytes)).match(/grew/g)).toHaveLength(398);
});

test('a draft, and an unsaved edit to a finished creation, survive a restart', async ({ demoPage: page }) => {
  await editTower(page);
  await openPart(page, 'What’s next');
  await fillIn(page, { 'What’s next': 'Half a thou' });
  await tap(page, 'Done');
  await goBack(page);

  await startCreation(page, 'Poster', 'Notice or event');
  await openPart(page, 'Title and date');
  await fillIn(page, { Title: 'Pyjama day' });
  await page.clock.runFor(5000);
  await expect.poll(() => storedRows(page)).toContain('Pyjama day');
  await page.reload();

  await openTab(page, 'Creations');
  await expect(card(page, 'Pyjama day')).toContainText('Draft');
  await card(page, 'Pyjama day').click();
  await tap(page, 'Save');
  await expect(card(page, 'Pyjama day')).not.toContainText('Draft');

  await editTower(page);
  await expect(preview(page)).toContainText('Half a thou');
  await tap(page, 'Discard');
  await expect(preview(page)).toContainText(printed('works for bridges too'));
});

test('the page sits beside the form on a tablet, and above a keyboard’s worth of room on a phone', async ({
  demoPage: page,
}) => {
  await editTower(page);
  await openPart(page, 'Learning noticed');
  const pad = field(page, 'Learning noticed');

  await page.setViewportSize({ width: 1024, height: 768 });
  const paper = preview(page).locator('svg').first();
  await expect.poll(async () => (await paper.boundingBox()).height).toBeGreaterThan(550);
  expect((await paper.boundingBox()).x).toBeGreaterThan(420);
  await expect(pad).toBeFocused();

  await page.setViewportSize({ width: 360, height: 400 });
  for (const control of [pad, button(page, 'Mia kept trying when…'), button(page, 'Save')])
    await expect(control).toBeInViewport({ ratio: 1 });
  await expect(onPage(page, 'Mia stayed')).toBeInViewport();
});

/** The words on every page of the preview, which is left on its first. */
async function readPages(page: Page) {
  const turn = (name: string) => page.getByRole('button', { name, disabled: false });
  let words = await preview(page).textContent();
  while (await turn('Next page').isVisible()) {
    await turn('Next page').click();
    words += await preview(page).textContent();
  }
  while (await turn('Previous page').isVisible()) await turn('Previous page').click();
  return words;
}

/** What has reached the device's storage. */
function storedRows(page: Page) {
  return page.evaluate(async () => {
    const result = (request: IDBRequest) =>
      new Promise<IDBRequest['result']>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('fairywren-records'));
    return (await result(database.transaction('rows').objectStore('rows').getAll())).join();
  });
}
