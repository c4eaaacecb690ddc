import noop from 'lodash/noop';
import { useEffect, useState } from 'react';

import { useAppSelector } from '../../hooks/useRecords';
import { useServices, useSession } from '../../hooks/useSession';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import type { Purchase } from '../../services/billing';
import { selectStanding } from '../../store/access';
import { takeAnswer } from '../../sync/watchAccess';

type Step = 'startTrial' | 'subscribe' | 'restore' | 'manage';

export type Purchasing = {
  price?: string;
  trialOffered: boolean;
  /** The store account has a current purchase, whether or not this account has it. */
  alreadyBought: boolean;
  take: (step: Step) => Promise<void>;
  busyWith?: Step;
  failure?: string;
};

const CONFIRMATIONS = {
  startTrial: 'Your free trial has started',
  subscribe: 'You’re subscribed',
  restore: 'Your purchase is restored',
};

function isCurrent(purchase: Purchase | null): boolean {
  return purchase !== null && purchase.status !== 'expired';
}

/** What the store offers her and the ways to take it up, or null in a build with no store. */
export function usePurchasing(): Purchasing | null {
  const { billing, accountServer } = useServices();
  const { store } = useSession();
  const show = useSnackbar();
  const { run, busy, failure } = useTask();
  const isNew = useAppSelector((state) => selectStanding(state) === 'none');
  const [price, setPrice] = useState<string>();
  const [latest, setLatest] = useState<Purchase | null>(null);
  const [lastStep, setLastStep] = useState<Step>();

  useEffect(() => {
    // A store that cannot be reached says so when she taps.
    billing?.getPrice().then(setPrice, noop);
    billing?.getStatus().then(setLatest, noop);
  }, [billing]);

  if (!billing) return null;

  const take = async (step: Step): Promise<void> => {
    setLastStep(step);
    if (step === 'manage') return billing.manage();

    // After a purchase that could not be confirmed, trying again must not buy again.
    const owned = await (step === 'restore' ? billing.restore() : billing.getStatus());
    const purchase = step === 'restore' || isCurrent(owned) ? owned : await billing[step]();
    if (!purchase && step !== 'restore') return;

    takeAnswer(
      store,
      await accountServer.verifyPurchase({ receipt: purchase?.receipt ?? null, claim: true }),
    );
    if (!['trial', 'active'].includes(selectStanding(store.getState()))) {
      throw new Error('This store account has no current Fairywren subscription.');
    }
    show({ message: isCurrent(purchase) ? CONFIRMATIONS[step] : 'Your subscription is up to date' });
  };

  return {
    price,
    trialOffered: isNew && !latest,
    alreadyBought: isCurrent(latest),
    take: (step) => run(() => take(step)),
    busyWith: busy ? lastStep : undefined,
    failure,
  };
}
