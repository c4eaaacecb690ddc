import { expect, type Page } from '@playwright/test';

import { button, fillIn, tap, tick } from './controls';
import { pickPictures } from './files';

/** From Home, back to Home. */
export async function addChild(
  page: Page,
  name = 'Mia Green',
  dob = `${new Date().getFullYear() - 4}-01-01`,
) {
  const [first = '', last = ''] = name.split(' ');
  await tap(page, /^Add (your first )?child$/);
  await fillIn(page, { 'First name': first, 'Last name': last, 'Date of birth': dob });
  await tap(page, 'Save');
  await expect(button(page, `Observe ${first}`)).toBeVisible();
}

/** From Home, to the saved observation. */
export async function observe(
  page: Page,
  firstName: string,
  narrative: string,
  { date = '', pictures = [] as string[], tags = [] as string[] } = {},
) {
  await tap(page, `Observe ${firstName}`);
  await fillIn(page, { 'What happened': narrative, ...(date && { Date: date }) });
  if (pictures.length > 0) {
    await openPhotoSources(page);
    await pickPictures(page, () => tap(page, 'Photo album'), pictures);
    await expect(button(page, `Photo ${pictures.length}`)).toBeVisible();
  }
  if (tags.length > 0) {
    await tap(page, 'Add tags');
    for (const code of tags) await tick(page.getByRole('dialog'), new RegExp(`^${code} `));
    await tap(page, 'Done');
  }
  await tap(page, 'Save');
  await expect(button(page, 'Make a story')).toBeVisible();
}

/** Taps "Add photo", and accepts the device rule if this is the first time. */
export async function openPhotoSources(page: Page) {
  await tap(page, 'Add photo');
  await expect(page.getByRole('dialog')).toBeVisible();
  if (await button(page, 'I understand').isVisible()) await tap(page, 'I understand');
}
