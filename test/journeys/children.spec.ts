import { button, field, fillIn, goBack, openTab, shown, tap } from '../support/controls';
import { expect, test } from '../support/journey';
import { addChild, observe } from '../support/records';

test('acceptance 1: a new account is asked for its first child and has no demo records', async ({
  emptyPage: page,
}) => {
  await expect(button(page, 'Add your first child')).toBeVisible();
  await expect(button(page, /^Observe /)).toHaveCount(0);
  await tap(page, 'Search');
  await fillIn(page, { 'Search everything': 'a' });
  await expect(shown(page, 'Nothing matches')).toBeVisible();
});

test('acceptance 2: a child without a date of birth gets an inline error and is not saved', async ({
  emptyPage: page,
}) => {
  await tap(page, 'Add your first child');
  await fillIn(page, { 'First name': 'Mia' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a date of birth');
  await goBack(page);
  await expect(button(page, 'Add your first child')).toBeVisible();

  await tap(page, 'Continue');
  await expect(field(page, 'First name')).toHaveValue('Mia');
  await fillIn(page, { 'Date of birth': '2009-05-01', Interests: 'Netball ' });
  await expect(shown(page, /13 or over/)).toBeVisible();
  await tap(page, 'Save');
  await expect(button(page, 'Continue')).toBeHidden();
  await tap(page, /^Mia/);
  await expect(shown(page, 'Netball')).toBeVisible();
});

test('a child is archived, brought back, and deleted only once the name is typed', async ({
  emptyPage: page,
}) => {
  await addChild(page, 'Zoë Ng');
  await observe(page, 'Zoë', 'Zoë poured her own water.');
  await goBack(page);
  await tap(page, /^Zoë Ng/);
  await tap(page, 'More');
  await tap(page, 'Archive');
  await goBack(page);
  await expect(shown(page, 'Everyone is archived')).toBeVisible();

  await openTab(page, 'Settings');
  await tap(page, 'Archived children');
  await tap(page, 'Bring back Zoë');
  await tap(page, 'See your children');
  await tap(page, /^Zoë Ng/);
  await tap(page, 'More');
  await tap(page, 'Delete child');
  await expect(shown(page, 'This deletes Zoë’s profile and 1 observation.')).toBeVisible();
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await fillIn(page, { 'Type Zoë to confirm': ' zoe ' });
  await tap(page, 'Delete for good');
  await expect(button(page, 'Add your first child')).toBeVisible();

  await tap(page, 'Undo');
  await tap(page, /^Zoë Ng/);
  await expect(shown(page, 'Zoë poured her own water.')).toBeVisible();
});
