import { fireEvent, render, screen } from '@testing-library/react-native';

import { phoneStorage } from './phoneStorage';
import { silentServer } from './silentServer';
import { asSynced } from '../../dev/demo/putOnDevice';
import { createApp } from '../../mobile/src';
import type { Filed } from '../../mobile/src/domain/collections';
import { today } from '../../mobile/src/domain/dates';
import { phoneServices } from '../../mobile/src/services/phone/deviceServices';
import type { Services } from '../../mobile/src/services/services';
import type { KeyValueStorage } from '../../mobile/src/services/storage';
import { entitlementHeard } from '../../mobile/src/store/access';
import { openStore } from '../../mobile/src/store/openStore';
import { writePreferences } from '../../mobile/src/store/preferences';
import { entriesPut } from '../../mobile/src/store/records';

// The whole app runs on real timers and promises, so its updates cannot all fall inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const ACCOUNT = { uid: 'tess', email: 'tess@example.test' };

/** A phone on which a subscribed educator is signed in, with these records. */
export async function signedInPhone<T extends KeyValueStorage>(
  records: (Filed & { conflictOf?: string })[],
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
  for (const { conflictOf, ...filed } of records) {
    const { collection, entry } = asSynced(filed, today());
    store.dispatch(entriesPut([{ collection, entry: { ...entry, conflictOf } }]));
  }
  await close();
  return storage;
}

/** Starts the app with the phone's own services and a server that never answers. */
export function renderApp(services: Partial<Services>) {
  const App = createApp({ ...phoneServices, ...silentServer, ...services });
  return render(<App />);
}

export const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

export async function press(...names: (string | RegExp)[]) {
  for (const name of names) fireEvent.press(await findButton(name));
}

export const photoServices = {
  encodePhoto: async (uri) => ({ width: 1600, height: 1200, uris: { full: uri, thumbnail: uri } }),
  photoFilesOf: () => ({
    keep: async () => 1000,
    discard: jest.fn(),
    uri: async (id) => `file:///${id}.jpg`,
  }),
};
