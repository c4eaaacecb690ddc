import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, signedInPhone } from '../../../../test/support/renderApp';
import { silentServer } from '../../../../test/support/silentServer';
import { readPreferences } from '../../store/preferences';

const saying = (value) => (listener) => {
  listener(value);
  return () => undefined;
};

const network = { watch: saying(true) };

describe('with no Billing and no MediaStore, as in the release entry', () => {
  test('an account granted an entitlement works, and Settings claims no backup of photos', async () => {
    renderApp({ storage: await signedInPhone([]), network });
    fireEvent.press((await screen.findAllByText('Settings')).at(-1));
    expect(await screen.findByText('Active')).toBeVisible();
    fireEvent.press(screen.getByText(/^Sync: /));
    expect(await screen.findByText(/^Photos are on this device only\. Export them/)).toBeVisible();
  });

  test('the Paywall says that nothing can be bought, and offers nothing to buy', async () => {
    const storage = await signedInPhone([]);
    renderApp({
      storage,
      network,
      auth: { ...silentServer.auth, watch: saying((await readPreferences(storage)).account) },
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
