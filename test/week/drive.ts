import { expect, type Page } from '@playwright/test';

import { mondayOf, shiftDay, today, WEEKDAY_NAMES } from '../../mobile/src/domain/dates';
import { ALLERGEN_NAMES } from '../../mobile/src/domain/records/allergens';
import type { Child } from '../../mobile/src/domain/records/child';
import { compose, pdfText, savePdf } from '../sharing/drive';
import { button, choose, field, fillIn, goBack, openTab, shown, tap, tick } from '../support/controls';
import { pdfPageCount, pickPictures, saveSample } from '../support/files';
import { openPhotoSources } from '../support/records';

/** The server judges her trial by the real date, so the week is the coming one. */
export const SUNDAY = shiftDay(mondayOf(today()), 6);
const DAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const switchOn = (page: Page, label: string) => page.locator(`input[aria-label="${label}"]`).last().check();

/** From anywhere, by the Back button. */
export async function goToTab(page: Page, name: string) {
  const tab = page.getByRole('tab', { name: 'Settings' });
  await expect(async () => {
    if (!(await tab.isVisible())) await goBack(page);
    await expect(tab).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 20_000 });
  await openTab(page, name);
}

/** She picks the phone up again, on Home, at a time such as "Tue 15:20". The app is never closed. */
export async function at(page: Page, when: string) {
  const [day, time] = when.split(' ');
  await goToTab(page, 'Home');
  const local = `${shiftDay(SUNDAY, DAYS.indexOf(day))}T${time}`;
  await page.clock.fastForward(await page.evaluate((then) => Date.parse(then) - Date.now(), local));
}

export async function addPhotos(page: Page, pictures: string[]) {
  await openPhotoSources(page);
  await pickPictures(page, () => tap(page, 'Photo album'), pictures);
  await expect(button(page, `Photo ${pictures.length}`)).toBeVisible();
}

/** Types a child into the open form. A sibling brings the family's contacts. */
export async function enrol(page: Page, child: Child, sibling?: Child) {
  const { firstName, lastName, dob, needs, consents } = child;
  await fillIn(page, { 'First name': firstName, 'Last name': lastName, 'Date of birth': dob });
  await addPhotos(page, [firstName.toLowerCase()]);
  for (const day of child.usualDays) await tick(page, WEEKDAY_NAMES[day].slice(0, 3));
  for (const [name, focuses] of Object.entries({ Interests: child.interests, Goals: child.goals })) {
    await field(page, name).fill(focuses.map(({ label }) => label).join(', '));
  }
  for (const allergen of child.allergens) await tick(page, ALLERGEN_NAMES[allergen]);
  await fillIn(page, { 'Needs and other allergies': needs });

  if (sibling) await tick(page, sibling.firstName);
  const contacts = sibling ? [] : child.contacts;
  for (const [index, { name, relation, email, phone, doNotSend }] of contacts.entries()) {
    await tap(page, 'Add a family contact');
    const contact = group(page, `Contact ${index + 1}`);
    await fillIn(contact, { Name: name, Relation: relation, 'E-mail': email, Phone: phone });
    if (doNotSend) await switchOn(page, 'Do not send');
  }
  for (const [name, consent] of Object.entries({ wall: consents.display, social: consents.social })) {
    if (consent) await choose(page.getByRole('radiogroup', { name }), consent.given ? 'Yes' : 'No');
  }
}

/** The children ticked in a chooser. */
const ticked = (page: Page) =>
  page
    .getByRole('checkbox', { checked: true, name: /^(?!Everyone|All here)/ })
    .evaluateAll((boxes) => boxes.map(({ ariaLabel }) => ariaLabel).join(' '));

type Logging = {
  /** Who the form should start with. */
  offered: string;
  toggle?: string;
  fill?: () => Promise<unknown>;
};

/** From Home, through one of today's tiles. */
export async function log(page: Page, tile: string, { offered, toggle, fill }: Logging) {
  await tap(page, tile);
  await expect(button(page, 'Save')).toBeVisible();
  expect.soft(await ticked(page), tile).toBe(offered);
  for (const name of toggle?.split(' ') ?? []) await tick(page, name);
  await fill?.();
  await tap(page, 'Save');
  await expect(shown(page, / saved/)).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
}

/** Finishes the open observation with the first outcome that the app suggests. */
export async function writeUp(page: Page, narrative: string, pictures: string[]) {
  await fillIn(page, { 'What happened': narrative });
  await addPhotos(page, pictures);
  await group(page, 'Outcomes').getByRole('checkbox').first().check();
  await tap(page, 'Save');
  await expect(button(page, 'Make a story')).toBeVisible();
}

let kept = 0;

/** Writes a file under out/samples/week/, numbered in the order of the week. */
export function keep({ name, bytes }: { name: string; bytes: Uint8Array }) {
  kept += 1;
  return saveSample(`week/${String(kept).padStart(2, '0')} ${name}`, bytes);
}

export async function keepScreen(page: Page, name: string) {
  // A message fades in from JavaScript, and nothing announces the end.
  await page.waitForTimeout(350);
  await keep({ name: `${name}.png`, bytes: await page.screenshot({ animations: 'disabled' }) });
}

export async function keepPdf(page: Page) {
  const file = await savePdf(page);
  await keep(file);
  return { words: await pdfText(file.bytes), pages: await pdfPageCount(file.bytes) };
}

export async function send(page: Page, label: string) {
  const { to, file } = await compose(page, label);
  await keep(file);
  return { to, words: file.name.endsWith('.pdf') ? await pdfText(file.bytes) : '' };
}
