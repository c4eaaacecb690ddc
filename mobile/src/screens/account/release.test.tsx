import { fireEvent, screen } from '@testing-library/react-native';

import { ACCOUNT, findButton, renderApp, signedInPhone } from '../../../../test/support/renderApp';
import { silentServer } from '../../../../test/support/silentServer';

const press = async (name) => fireEvent.press(await findButton(name));

const saying = (value) => (listener) => {
  listener(value);
  return () => undefined;
};

describe('with no Billing and no MediaStore, as in the release entry', () => {
  test('an account granted an entitlement works, and Settings claims no backup of photos', async () => {
    renderApp({ storage: await signedInPhone([]) });
    fireEvent.press(await screen.findByText('Settings'));
    expect(await findButton(/^Subscription.*Active/)).toBeVisible();
    await press(/^Sync: /);
    expect(await screen.findByText(/^Photos are on this device only\. Export them/)).toBeVisible();
  });

  test('the Paywall says that nothing can be bought, and offers nothing to buy', async () => {
    renderApp({
      storage: await signedInPhone([]),
      auth: { ...silentServer.auth, watch: saying(ACCOUNT) },
      accountServer: {
        ...silentServer.accountServer,
        watchEntitlement: (_uid, listener) => saying(null)(listener),
      },
    });
    await press('Add your first child');
    expect(await screen.findByText(/^Purchases aren’t available/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Start trial|Subscribe|Restore/ })).toBeNull();
    expect(screen.queryByLabelText('First name')).toBeNull();
  });
});
