import { render, screen } from '@testing-library/react-native';

import { phoneStorage } from './phoneStorage';
import { silentServer } from './silentServer';
import { createApp } from '../../mobile/src';
import { phoneServices } from '../../mobile/src/services/phone/deviceServices';
import type { Services } from '../../mobile/src/services/services';
import type { KeyValueStorage } from '../../mobile/src/services/storage';
import { entitlementHeard } from '../../mobile/src/store/access';
import { openStore } from '../../mobile/src/store/openStore';
import { writePreferences } from '../../mobile/src/store/preferences';
import { entriesPut, type FiledEntry } from '../../mobile/src/store/records';

// The whole app runs on real timers and promises, so its updates cannot all fall inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const ACCOUNT = { uid: 'tess', email: 'tess@example.test' };

/** A phone on which a subscribed educator is signed in, with these records. */
export async function signedInPhone<T extends KeyValueStorage>(
  entries: FiledEntry[],
  storage: T = phoneStorage() as never,
) {
  await writePreferences(storage, { theme: 'system', deviceRuleSeen: true, account: ACCOUNT });
  const { store, close } = await openStore(storage, ACCOUNT.uid);
  store.dispatch(
    entitlementHeard({
      status: 'active',
      expiresAt: Date.UTC(2099, 0),
      productId: '',
      originalTransactionId: '',
    }),
  );
  store.dispatch(entriesPut(entries));
  await close();
  return storage;
}

/** Starts the app with the phone's own services and a server that never answers. */
export function renderApp(services: Partial<Services>) {
  const App = createApp({ ...phoneServices, ...silentServer, ...services });
  return render(<App />);
}

export const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
