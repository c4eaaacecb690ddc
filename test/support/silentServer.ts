import type { ServerServices } from '../../mobile/src/services/services';

const never = () => new Promise<never>(() => undefined);
const unheard = () => () => undefined;

/** The server as it seems on a stalled network. */
export const silentServer: ServerServices = {
  auth: { signIn: never, createAccount: never, sendPasswordReset: never, signOut: never, watch: unheard },
  cloud: { collection: () => ({ follow: unheard, transact: never }) },
  accountServer: { watchEntitlement: unheard, verifyPurchase: never, deleteAccount: never },
};
