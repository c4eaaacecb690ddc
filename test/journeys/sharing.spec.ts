import {
  catchImage,
  compose,
  leftOut,
  logDemoDay,
  pdfPhotoCount,
  pdfText,
  savePdf,
  shareRecord,
} from '../sharing/drive';
import { button, choose, countTaps, fillIn, goBack, openTab, shown, tap, tick } from '../support/controls';
import { expect, test } from '../support/journey';
import { addChild, observe } from '../support/records';

test.use({ now: '2027-03-11T18:30+11:00' });

test('acceptance 12: sharing to social warns, and the image has the first name only', async ({
  emptyPage: page,
}) => {
  await addChild(page, 'Mia Green');
  await observe(page, 'Mia', 'Mia Green used green paint.', { pictures: ['painting'] });
  const taps = await countTaps(page, async () => {
    await tap(page, 'Make a story');
    await tap(page, /^Classic story/);
    await tap(page, 'Save and share');
    expect(await pdfText((await savePdf(page)).bytes)).toContain('Mia Green used green paint.');
  });
  expect(taps).toBe(4);

  const warning = shown(page, /^Anyone can see, copy and keep what you post/);
  await tap(page, 'Social');
  await expect(warning).toBeVisible();
  await expect(button(page, 'Share image')).toBeDisabled();
  await tap(page, 'Yes for Mia');
  const { name, words, photos, bytes } = await catchImage(page, () => tap(page, 'Share image'));
  expect(words).toContain('Mia used green paint.');
  expect([name, words].join()).not.toContain('Green');
  expect([photos, bytes.includes('Exif')]).toEqual([1, false]);

  await tap(page, 'Social');
  await expect(warning).toBeVisible();
  await expect(button(page, 'Share image')).toBeEnabled();
});

test('a group story is posted without Arjun, and e-mailed to each family by itself', async ({
  demoPage: page,
}) => {
  await shareRecord(page, 'A river appeared', /A bridge for Teddy/);
  await tap(page, 'Social');
  await expect(leftOut(page)).toContainText(
    'Arjun’s name and photos: the family has said no to social media.',
  );
  const post = await catchImage(page, () => tap(page, 'Share image'));
  expect(post.words).toContain('Mia');
  expect(post.words + post.name).not.toContain('Arjun');
  expect(post.photos).toBe(0);

  await tap(page, 'E-mail');
  const raos = await compose(page, 'Open e-mail');
  expect(raos.to).toBe('mailto:priya.rao@example.com,vikram.rao@example.com');
  expect(raos.subject).toMatch(/^Learning story - A bridge for Teddy/);
  expect(raos.body).toMatch(/^Hi Priya and Vikram,\s+Here is the learning story for Arjun\./);
  expect(await pdfText(raos.file.bytes)).toContain('Arjun found just the right block');
  expect(await pdfText(raos.file.bytes)).not.toMatch(/Mia counted|Green/);

  await tick(page, /^Joy Green/);
  const greens = await compose(page, 'Open e-mail');
  expect(greens.to).toBe('mailto:sam.green@example.com');
  expect(await pdfText(greens.file.bytes)).toContain('Mia counted the blocks');
  expect(await pdfText(greens.file.bytes)).not.toMatch(/Arjun found|Rao/);
  await expect(shown(page, 'Opened for every family')).toBeVisible();
});

test('with no contact she adds one, and the message opens with the number and an image', async ({
  emptyPage: page,
}) => {
  await addChild(page);
  await observe(page, 'Mia', 'Mia built a tower.');
  await tap(page, 'Share');
  await tap(page, 'Message');
  await expect(button(page, 'Open message')).toBeDisabled();
  await tap(page, 'Add a contact');
  await tap(page, 'Add a family contact');
  await fillIn(page, { Name: 'Sam Green', Phone: '+61 (0)491 570-110' });
  await tap(page, 'Save');
  await tap(page, 'Message');
  expect(await compose(page, 'Open message')).toMatchObject({
    to: 'sms:+61491570110',
    body: 'Hi Sam, here is the observation for Mia.',
    file: { name: '2027-03-11 Observation - Mia.jpg' },
  });
  await expect(shown(page, 'Message opened')).toBeVisible();
});

test('Send today home steps through the families, and picks up where she stopped', async ({
  demoPage: page,
  demoAccount,
}) => {
  await logDemoDay(demoAccount.uid, '2027-03-11');
  await tap(page, /^Send today home/);
  await expect(page.getByRole('radio')).toHaveText(['Arjun', 'Isla and Jack', 'Max and Ruby', 'Mia']);
  expect((await compose(page, 'Message')).to).toBe('sms:0491570158,0491570159');

  await expect(shown(page, /^Kate Murray/)).toBeVisible();
  const murrays = await compose(page, 'E-mail');
  expect(murrays.to).toBe('mailto:kate.murray@example.com');
  expect(murrays.file.name).toBe('2027-03-11 Daily record - Isla and Jack.pdf');
  expect(await pdfText(murrays.file.bytes)).toMatch(/Isla’s day.*Spaghetti bolognese.*Jack’s day/);
  expect(await pdfText(murrays.file.bytes)).not.toMatch(/Arjun|Mia|Ruby/);

  await expect(shown(page, /^Erin Hale/)).toBeVisible();
  await goBack(page);
  await tap(page, /^Send today home/);
  await expect(shown(page, /2 of 4 opened/)).toBeVisible();
  await expect(page.getByText(/Craig/)).toHaveCount(0);
  expect((await compose(page, 'E-mail')).to).toBe('mailto:erin.hale@example.com');
  await expect(shown(page, /^Sam Green/)).toBeVisible();
  await compose(page, 'E-mail');
  await expect(shown(page, 'Opened for every family')).toBeVisible();
});

test('nothing leaves until she has said who is in a photo, who has agreed and what is a name', async ({
  emptyPage: page,
}) => {
  await addChild(page, 'Mia Green');
  await addChild(page, 'Noah Tran');
  await observe(page, 'Noah', 'Green paint dripped on Mia.', { pictures: ['painting'] });
  await tap(page, 'Photo 1');
  await tick(page, 'Noah');
  await tap(page, 'Close');
  await tap(page, 'Share');
  await expect(shown(page, '3 questions before it leaves')).toBeVisible();
  for (const way of ['Print', 'Save PDF']) await expect(button(page, way)).toBeDisabled();

  await tap(page, 'No, keep it');
  await tap(page, 'Not sure: leave out for now');
  const cautious = (await savePdf(page)).bytes;
  expect(await pdfText(cautious)).toContain('Green paint dripped on a friend.');
  expect(pdfPhotoCount(cautious)).toBe(0);

  await tap(page, 'Answer');
  await tap(page, 'Choose');
  for (const name of ['Noah', 'Mia']) await tick(page, name);
  await tap(page, 'Done');
  await tap(page, 'No for Mia');
  await expect(leftOut(page)).toContainText('Any photo with Mia in it.');
  await tap(page, 'Undo');
  await tap(page, 'Yes for Mia');
  const agreed = (await savePdf(page)).bytes;
  expect(await pdfText(agreed)).toContain('Green paint dripped on Mia.');
  expect(pdfPhotoCount(agreed)).toBe(1);

  await goBack(page);
  await goBack(page);
  await tap(page, /^Mia Green/);
  await tap(page, 'Edit');
  await expect(shown(page, 'Recorded 11 Mar 2027')).toBeVisible();
});

test('what is printed follows the audience, and private records are never posted', async ({
  demoPage: page,
}) => {
  await shareRecord(page, 'A river appeared', /A bridge for Teddy/);
  await expect(page.getByRole('tab', { name: 'Wall display' })).toHaveAttribute('aria-selected', 'true');
  await openTab(page, 'Families');
  await choose(page, 'Mia');
  await tap(page, 'Print');
  const paper = page.frameLocator('#printing').locator('body');
  await expect(paper).toContainText('Mia counted');
  await expect(paper).not.toContainText('Arjun found');

  await shareRecord(page, 'Whose spill is it');
  await expect(shown(page, 'For you or your coordinator only')).toBeVisible();
  await tap(page, 'Social');
  await expect(page.getByRole('dialog', { name: 'Not for social media' })).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'E-mail');
  expect((await compose(page, 'Open e-mail')).to).toBe('mailto:');
});
