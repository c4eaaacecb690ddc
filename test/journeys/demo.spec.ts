import { expect, signIn, test } from '../support/journey';

test.use({ now: '2027-03-10T15:00+11:00' });

test('a second device gets the same demo service, even a month later', async ({
  demoPage,
  demoAccount,
  secondDevice,
}) => {
  await expect(demoPage.getByText(/^10 months/)).toBeVisible();

  await secondDevice.clock.setSystemTime('2027-04-12T09:00+10:00');
  await signIn(secondDevice, demoAccount);
  await expect(secondDevice.getByText(/^11 months/)).toBeVisible();
  await expect(secondDevice.getByText('Noah Tran')).toHaveCount(1);
});
