import { PDFDocument } from 'pdf-lib';

import { card } from '../creations/drive';
import { pdfPhotoCount, pdfText, savePdf } from '../sharing/drive';
import { button, field, fillIn, goBack, openTab, shown, tap } from '../support/controls';
import { cutOffEmulators, expect, newLogin, test } from '../support/journey';
import { observe } from '../support/records';

const NARRATIVE = 'Mia built a tower taller than herself, and widened the base when it wobbled.';

test('from signing up to a printed story, and all of it is there with the server cut off', async ({
  page,
}) => {
  const { email, password } = newLogin();
  await page.goto('/');
  await tap(page, 'New here? Create an account');
  await fillIn(page, { 'E-mail': email, Password: password });
  await tap(page, 'Create account');

  await tap(page, 'Add your first child');
  await tap(page, 'Start trial');
  await fillIn(page, {
    'First name': 'Mia',
    'Last name': 'Green',
    'Date of birth': `${new Date().getFullYear() - 4}-01-01`,
  });
  await tap(page, 'Save');
  await observe(page, 'Mia', NARRATIVE, { pictures: ['tower', 'bridge'], tags: ['1.2', '4.1', '4.2'] });

  await tap(page, 'Evaluate this learning');
  await fillIn(page, {
    'Analysis of learning': 'She tests an idea and changes it.',
    'Next steps': 'Offer planks for bridges.',
  });
  await tap(page, 'Save');
  await expect(button(page, 'Plan the next steps')).toBeVisible();
  await goBack(page);

  await tap(page, 'Plan from this');
  const plan = await field(page, 'Title').inputValue();
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: plan })).toBeVisible();
  await goBack(page);

  await tap(page, 'Make a story');
  await card(page, 'Classic story').click();
  await tap(page, 'Save and share');
  const { bytes } = await savePdf(page);
  const pages = (await PDFDocument.load(bytes)).getPages();
  expect(pages.map((each) => each.getSize())).toEqual([{ width: 595, height: 842 }]);
  expect(await pdfText(bytes)).toContain(NARRATIVE);
  expect(pdfPhotoCount(bytes)).toBe(2);

  await cutOffEmulators(page);
  await page.reload();
  await tap(page, /^Mia Green/);
  await openTab(page, 'Evaluations');
  await tap(page, /She tests an idea/);
  await tap(page, /^Mia built a tower/);
  await expect(button(page, /^Photo \d$/).locator('img')).toHaveCount(2);
  await expect(shown(page, /^EYLF \d/)).toHaveCount(3);
  await expect(shown(page, plan)).toBeVisible();
  await page.reload();
  await openTab(page, 'Creations');
  await expect(button(page, /^Options for /)).toHaveCount(1);
});
