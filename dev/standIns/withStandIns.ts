import type { Entitlement } from '@fairywren/common';
import { subDays } from 'date-fns/subDays';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { createLocalBilling } from './billing';
import { createLocalMediaStore } from './mediaStore';
import { flip, switches, watchOffline } from './switches';
import type { FirebaseConnection } from '../../mobile/src/services/firebase/connection';
import type { Network } from '../../mobile/src/services/network';
import type { Services } from '../../mobile/src/services/services';

/** What the panel can make happen in the store. */
export type StoreEvents = { expire: (daysAgo: number) => Promise<unknown>; renew: () => Promise<unknown> };

const current = switches.getState;

function unlessOffline<Args extends unknown[], Result>(
  call: (...args: Args) => Promise<Result>,
): typeof call {
  return async (...args) => {
    if (current().offline)
      throw new Error('Fairywren can’t reach the internet. Check your connection and try again.');
    return call(...args);
  };
}

function switchable(network: Network): Network {
  return {
    watch(listener) {
      let connected = true;
      const report = (): void => listener(connected && !current().offline);
      const stops = [
        watchOffline(report),
        network.watch((online) => {
          connected = online;
          report();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/** Adds the local store and photo storage, and puts the services under the panel's switches. */
export function withStandIns(
  services: Services,
  firebase: FirebaseConnection,
): Services & { storeEvents: StoreEvents } {
  const { auth, accountServer, photoPicker } = services;
  const billing = createLocalBilling(
    services.storage,
    () => (current().offline ? 'unreachable' : current().store),
    () => flip({ panelOpen: true }),
  );
  // The server cannot reach a store that is down, either.
  const verifyPurchase: typeof accountServer.verifyPurchase = (request) =>
    billing.getStatus().then(() => accountServer.verifyPurchase(request));

  watchOffline((offline) => (offline ? disableNetwork : enableNetwork)(firebase.firestore()));

  async function expire(daysAgo: number): Promise<unknown> {
    const expiresAt = subDays(Date.now(), daysAgo).getTime();
    await billing.expire(expiresAt);
    // Only the store can say that a purchase has ended.
    const changes: Partial<Entitlement> =
      current().store === 'unreachable' ? { expiresAt } : { expiresAt, status: 'expired' };
    return httpsCallable(firebase.functions(), 'expireEntitlement')(changes);
  }

  async function renew(): Promise<unknown> {
    return verifyPurchase({ receipt: (await billing.renew()).receipt, claim: false });
  }

  return {
    ...services,
    billing,
    mediaStore: createLocalMediaStore(services, () => (current().offline ? 'failing' : current().uploads)),
    network: switchable(services.network),
    auth: {
      ...auth,
      signIn: unlessOffline(auth.signIn),
      createAccount: unlessOffline(auth.createAccount),
      sendPasswordReset: unlessOffline(auth.sendPasswordReset),
    },
    accountServer: { ...accountServer, verifyPurchase },
    photoPicker: {
      ...photoPicker,
      pick: async (source, limit) =>
        source === 'camera' && current().cameraDenied ? 'denied' : photoPicker.pick(source, limit),
    },
    storeEvents: { expire: unlessOffline(expire), renew },
  };
}
