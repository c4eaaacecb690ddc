import type { ReactNode } from 'react';

import type { Purchasing } from './usePurchasing';
import { useStanding } from './useStanding';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';

const LABELS = { startTrial: 'Start trial', subscribe: 'Subscribe', manage: 'Change or cancel' };

export function PurchaseButtons({ purchasing }: { purchasing: Purchasing | null }): ReactNode {
  const { standing } = useStanding();
  const subscribed = standing === 'trial' || standing === 'active';
  if (!purchasing) {
    const advice = subscribed ? '' : ' Ask whoever gave it to you to turn on your account.';
    return <Notice text={`Purchases aren’t available in this version of Fairywren.${advice}`} />;
  }

  const { trialOffered, alreadyBought, take, busyWith, failure } = purchasing;
  const purchase = trialOffered ? 'startTrial' : 'subscribe';
  const main = subscribed ? 'manage' : purchase;
  return (
    <>
      {failure ? <Notice kind="error" text={failure} /> : null}
      {alreadyBought && !subscribed && !failure && (
        <Notice text="This store account already has the plan. Restore brings it here, and ends it on any other Fairywren account." />
      )}
      <Inline>
        <Button
          label="Restore"
          variant="soft"
          busy={busyWith === 'restore'}
          onPress={() => take('restore')}
        />
        <Button label={LABELS[main]} grow busy={busyWith === main} onPress={() => take(main)} />
      </Inline>
      <Text variant="detail" tone="muted" centred>
        {trialOffered || standing === 'trial' ? 'After the trial it renews' : 'It renews'} monthly until you
        cancel.
      </Text>
    </>
  );
}
