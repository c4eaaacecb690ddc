import { button, fillIn, goBack, shown, tap, tick } from '../support/controls';
import { expect, test } from '../support/journey';
import { addChild } from '../support/records';

test('acceptance 7: a custom tag is inserted into an observation, and deleting it keeps the text', async ({
  emptyPage: page,
}) => {
  await addChild(page);
  await tap(page, 'Tags');
  await tap(page, 'New framework');
  await fillIn(page, { Name: 'Te Whāriki', Country: 'New Zealand' });
  await tap(page, 'Save');
  await tap(page, 'New tag');
  await fillIn(page, { Code: 'W1', Label: 'Wellbeing' });
  await tap(page, 'Save');
  await expect(button(page, 'W1 Wellbeing')).toBeVisible();
  await goBack(page);
  await goBack(page);

  await tap(page, 'Observe Mia');
  await fillIn(page, { 'What happened': 'Mia rested when she felt tired.' });
  await tap(page, 'Add tags');
  await page.getByRole('radio', { name: 'Te Whāriki' }).click();
  await tick(page.getByRole('dialog'), 'W1 Wellbeing');
  await tap(page, 'Done');
  await expect(button(page, 'Remove W1 Wellbeing')).toContainText('W1 Wellbeing');
  await tap(page, 'Save');
  await expect(button(page, 'Make a story')).toBeVisible();
  await goBack(page);

  await tap(page, 'Tags');
  await tap(page, /^Te Whāriki/);
  await tap(page, 'W1 Wellbeing');
  await tap(page, 'Delete');
  await expect(shown(page, /come off 1 record/)).toBeVisible();
  await tap(page, 'Delete tag');
  await goBack(page);
  await goBack(page);
  await tap(page, 'Search');
  await fillIn(page, { 'Search everything': ' TIRED green' });
  await tap(page, /^Mia rested/);
  await expect(shown(page, 'Mia rested when she felt tired.')).toBeVisible();
  await expect(shown(page, 'W1 Wellbeing')).toBeHidden();
});

test('acceptance 8: a built-in tag is read-only', async ({ emptyPage: page }) => {
  await tap(page, 'References');
  await fillIn(page, { 'Search the references': 'eylf fairness' });
  await tap(page, /^2.3 Fairness/);
  await expect(shown(page, 'This tag is built in, so it is read-only.')).toBeVisible();
  await expect(button(page, /^(Edit|Delete)$/)).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});
