import type { Entitlement, VerifyAnswer } from '@fairywren/common';

import type { Services } from '../services/services';
import {
  answerAwaited,
  clockRead,
  entitlementHeard,
  selectCanEdit,
  selectEntitlement,
  selectStanding,
} from '../store/access';
import type { AppStore } from '../store/state';

type Needs = Pick<Services, 'accountServer' | 'billing' | 'network'> & {
  auth: Pick<Services['auth'], 'watch'>;
};

export type AccessWatch = {
  /** Reads the clock, and asks the store and the server unless all was well a short while ago. */
  refresh: () => void;
  stop: () => void;
};

const CLOCK_EVERY_MS = 60_000;
const CHECK_EVERY_MS = 60 * 60_000;
const LONGEST_WAIT_MS = 15_000;

export function takeAnswer(store: AppStore, { entitlement, serverTime }: VerifyAnswer): void {
  store.dispatch(clockRead({ deviceTime: Date.now(), serverTime }));
  store.dispatch(entitlementHeard(entitlement));
}

/** Keeps the entitlement, and the time that it is judged by, up to date. */
export function watchAccess(
  store: AppStore,
  uid: string,
  { accountServer, auth, billing, network }: Needs,
): AccessWatch {
  const link: { online?: boolean; signedIn?: boolean } = {};
  let checking = false;
  let checkedAt = 0;
  let patience: ReturnType<typeof setTimeout> | undefined;
  let stopListening: (() => void) | undefined;

  const isCutOff = (): boolean => link.online === false || link.signedIn === false;

  function awaitAnswer(awaiting: boolean): void {
    clearTimeout(patience);
    if (awaiting) patience = setTimeout(awaitAnswer, LONGEST_WAIT_MS, false);
    store.dispatch(answerAwaited(awaiting));
  }

  async function check(): Promise<void> {
    if (isCutOff()) awaitAnswer(false);
    if (!link.online || !link.signedIn || checking) return;
    checking = true;
    const before = selectEntitlement(store.getState());
    const purchase = await billing?.getStatus().catch(() => null);
    const answer = await accountServer
      .verifyPurchase({ receipt: purchase?.receipt ?? null, claim: false })
      .catch(() => null);
    checking = false;
    if (!answer) return;
    // Whatever was heard meanwhile is at least as new.
    const since = selectEntitlement(store.getState());
    takeAnswer(store, since === before ? answer : { ...answer, entitlement: since ?? null });
    checkedAt = answer.serverTime;
    awaitAnswer(false);
  }

  function readClock(): void {
    const couldEdit = selectCanEdit(store.getState());
    store.dispatch(clockRead({ deviceTime: Date.now() }));
    const ranOut = couldEdit && !selectCanEdit(store.getState());
    if (ranOut) awaitAnswer(true);
    if (['grace', 'unknown'].includes(selectStanding(store.getState()))) void check();
  }

  function hear(entitlement: Entitlement | null): void {
    store.dispatch(entitlementHeard(entitlement));
    readClock();
  }

  function refresh(): void {
    readClock();
    const state = store.getState();
    if (!selectCanEdit(state) || state.access.now - checkedAt > CHECK_EVERY_MS) void check();
  }

  awaitAnswer(true);
  readClock();
  const clock = setInterval(readClock, CLOCK_EVERY_MS);
  const stopNetwork = network.watch((online) => {
    link.online = online;
    refresh();
  });
  const stopAuth = auth.watch((account) => {
    link.signedIn = account?.uid === uid;
    stopListening?.();
    stopListening = link.signedIn ? accountServer.watchEntitlement(uid, hear) : undefined;
    refresh();
  });

  return {
    refresh,
    stop() {
      clearInterval(clock);
      clearTimeout(patience);
      stopNetwork();
      stopAuth();
      stopListening?.();
    },
  };
}
