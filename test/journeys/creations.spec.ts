import type { Page } from '@playwright/test';

import {
  card,
  fromMenu,
  openPart,
  parts,
  preview,
  printed,
  startCreation,
  startFrom,
} from '../creations/drive';
import { pdfText, savePdf } from '../sharing/drive';
import {
  button,
  choose,
  countTaps,
  field,
  fillIn,
  goBack,
  openTab,
  shown,
  tap,
  tick,
} from '../support/controls';
import { expect, pdfPageCount, test } from '../support/journey';
import { addChild, observe } from '../support/records';

const CHILDREN = [
  'Arjun Rao',
  'Isla Murray',
  'Jack Murray',
  'Max Hale',
  'Mia Green',
  'Noah Tran',
  'Ruby Hale',
];

const gallery = (page: Page) => button(page, /^Options for /);

test.use({ now: '2027-03-10T20:00+11:00' });

test('an open observation becomes a story’s PDF in 4 taps', async ({ emptyPage: page }) => {
  const narrative = 'Mia sorted the blocks by size and built a tower taller than herself.';
  await addChild(page);
  await observe(page, 'Mia', narrative, { pictures: ['tower', 'bridge'], tags: ['4.2'] });

  let pdf;
  const taps = await countTaps(page, async () => {
    await tap(page, 'Make a story');
    await expect(card(page, 'Letter to the child')).toContainText(printed(narrative));
    await card(page, 'Classic story').click();
    await tap(page, 'Save and share');
    pdf = await savePdf(page);
  });
  expect(taps).toBeLessThanOrEqual(4);
  expect(await pdfPageCount(pdf.bytes)).toBe(1);
  for (const words of ['Mia Green', narrative, 'Problem solving'])
    expect(await pdfText(pdf.bytes)).toContain(words);
  expect(pdf.bytes.toString('latin1').match(/DCTDecode/g)).toHaveLength(2);

  await goBack(page);
  await tap(page, 'Edit');
  await expect(preview(page)).toContainText(printed(narrative));
});

test('seven certificates make one PDF of exactly seven pages in 8 taps', async ({ demoPage: page }) => {
  let pdf;
  const taps = await countTaps(page, async () => {
    await startCreation(page, 'Certificate', 'Achievement');
    await tick(page, 'Everyone');
    await tap(page, 'Done');
    await tap(page, 'Save and share');
    pdf = await savePdf(page);
  });
  expect(taps).toBeLessThanOrEqual(8);
  expect(await pdfPageCount(pdf.bytes)).toBe(7);
  const words = await pdfText(pdf.bytes);
  for (const name of CHILDREN) expect(words).toContain(name);
  expect(words).toContain('For noticing and caring about the smallest creatures');
  expect(words.match(/10 March 2027/g)).toHaveLength(7);
});

test('each certificate takes its own line and photo, and a family gets only theirs', async ({
  demoPage: page,
}) => {
  await startCreation(page, 'Certificate', 'Achievement');
  for (const name of ['Mia', 'Isla', 'Jack']) await tick(page, name);
  await tap(page, 'Next part');
  await expect(page.getByRole('checkbox').first()).toContainText('Matches: Building towers');
  await tap(page, 'Another line');
  await expect(preview(page)).toContainText(printed('one more story'));
  await tick(page, /^For asking questions/);
  await expect(preview(page)).toContainText(printed('For asking questions'));

  await tap(page, 'Next part');
  await fillIn(page, { 'Award line': 'For pouring the tea' });
  await expect(preview(page)).toContainText(/Isla Murray.*For pouring the tea.*Page 2 of 3/);
  const portrait = await preview(page).locator('img').getAttribute('src');
  for (const name of ['Change photo', 'I understand', /^Children’s records/]) await tap(page, name);
  await tick(page, /^Photo 1,/);
  await expect(preview(page).locator('img')).not.toHaveAttribute('src', portrait);

  await tap(page, 'Done');
  await tap(page, 'Save and share');
  await page.getByRole('radio', { name: /Isla/ }).click();
  const { bytes } = await savePdf(page);
  expect(await pdfPageCount(bytes)).toBe(2);
  expect(await pdfText(bytes)).toMatch(/Isla Murray For pouring the tea.*Jack Murray/);
  expect(await pdfText(bytes)).not.toContain('Mia');
});

test('templates fill from observations, a plan, photos or the child list, or start blank', async ({
  demoPage: page,
}) => {
  await openTab(page, 'Creations');
  await tap(page, 'Story');
  await startFrom(page, 'A blank page');
  await expect(card(page, 'Classic story')).toContainText(printed('What did you see and hear?'));

  await startFrom(page, 'Observations');
  await tick(page, /Mia wanted her building/);
  await tick(page, /Noah started peekaboo/);
  await tap(page, 'Use 2 observations');
  await expect(card(page, 'Group story')).toContainText(/peekaboo.*overnight/);

  await openTab(page, 'Experience');
  await startFrom(page, 'A plan');
  await fillIn(page, { 'Search plans': ' TEDDY' });
  await tap(page.getByRole('dialog'), /bridge/i);
  await expect(card(page, 'Experience card')).toContainText(/bridge/i);
  await expect(card(page, 'Experience card')).not.toContainText('teamwork');

  await openTab(page, 'Display');
  await startFrom(page, 'Photos');
  await tap(page, 'Previous week');
  await openTab(page, 'A day');
  await expect(button(page, 'Use 1 photo')).toBeEnabled();
  await openTab(page, 'A week');
  await tap(page, 'Use 6 photos');
  await expect(card(page, 'Our day or week').locator('img')).toHaveCount(6);

  await card(page, 'Birthdays').click();
  for (const name of CHILDREN) await expect(preview(page)).toContainText(name.split(' ')[0]);
});

test('the gallery searches and filters, duplicates, and deletes with Undo', async ({ demoPage: page }) => {
  await openTab(page, 'Creations');
  await tick(page, 'Drafts');
  await expect(gallery(page)).toHaveCount(1);
  await expect(card(page, 'You read to a friend')).toContainText('Dear Mia');
  await tick(page, 'Posters');
  await tap(page, 'Show everything');
  await tap(page, 'Child');
  await tick(page, 'Arjun');
  await expect(gallery(page)).toHaveCount(2);
  await tick(page, 'Stories');
  await expect(gallery(page)).toHaveCount(1);
  await expect(card(page, 'A bridge for Teddy')).toBeVisible();
  await tap(page, 'Remove Arjun');
  await fillIn(page, { 'Search creations': ' ENGINEER mia' });
  await expect(gallery(page)).toHaveCount(1);
  await expect(card(page, 'The fourth tower')).toBeVisible();

  await fromMenu(page, 'The fourth tower', 'Duplicate');
  await openPart(page, 'Title and date');
  await fillIn(page, { Title: 'The fifth tower' });
  await tap(page, 'Save');
  await expect(card(page, 'The fifth tower')).toContainText(printed('fell three times'));
  await expect(card(page, 'The fourth tower')).toBeVisible();

  await fromMenu(page, 'The fourth tower', 'Delete');
  await expect(card(page, 'The fourth tower')).toBeHidden();
  await tap(page, 'Undo');
  await expect(card(page, 'The fourth tower').locator('img')).toBeVisible();
});

test('her own template keeps the design and parts, and nothing about the child', async ({
  demoPage: page,
}) => {
  await fromMenu(page, 'The fourth tower', 'Edit');
  await openPart(page, 'Design');
  await choose(page, 'Coast');
  await tap(page, 'Done');
  await openPart(page, 'Family comment');
  await tap(page, 'Remove this part');
  await tap(page, 'More');
  await tap(page, 'Save as my template');
  await fillIn(page, { 'Template name': 'Like mia’s' });
  await tap(page, 'Save template');
  await expect(page.getByRole('alert')).toContainText('Leave children’s names out');
  await fillIn(page, { 'Template name': 'Seaside story' });
  await tap(page, 'Save template');
  await expect(field(page, 'Template name')).toBeHidden();
  await tap(page, 'Save');

  await tap(page, 'Story');
  await startFrom(page, 'A blank page');
  await tap(page, 'Delete the template Seaside story');
  await expect(card(page, 'Seaside story')).toBeHidden();
  await tap(page, 'Undo');
  await card(page, 'Seaside story').click();
  await expect(shown(page, 'Classic story · Coast · A4')).toBeVisible();
  await expect(parts(page)).not.toContainText(/Mia|tower|1 photo|Family comment/);
});

test('a recipe saved as a template is not mixed with her latest plan', async ({ demoPage: page }) => {
  await startCreation(page, 'Experience', 'Recipe or try at home');
  await openPart(page, 'Steps');
  await fillIn(page, { Steps: 'Mix\nKnead' });
  for (const name of ['More', 'Save as my template']) await tap(page, name);
  await fillIn(page, { 'Template name': 'Playdough' });
  await tap(page, 'Save template');
  for (const name of ['More', 'Finish later', 'Experience']) await tap(page, name);
  await card(page, 'Playdough').click();
  await expect(button(parts(page), /^Steps/)).toHaveText([/Mix Knead/]);
});
