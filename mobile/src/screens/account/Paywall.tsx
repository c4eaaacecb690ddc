import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Benefits } from './Benefits';
import { PlanCard } from './PlanCard';
import { PurchaseButtons } from './PurchaseButtons';
import { usePurchasing } from './usePurchasing';
import { CHECKING, useStanding } from './useStanding';
import { Sheet } from '../../components/Sheet';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useRecords';

/** Once she has records it is kept short, so the one she was reading stays in view. */
export function Paywall({ onClose }: { onClose: () => void }): ReactNode {
  const { standing, title, text } = useStanding();
  const awaiting = useAppSelector((state) => state.access.awaiting);
  const purchasing = usePurchasing();

  if (awaiting || standing === 'unknown') {
    return (
      <Sheet title={CHECKING.title} onClose={onClose}>
        <Inline gap="m">
          <ActivityIndicator aria-hidden />
          <Text tone="secondary">{CHECKING.text}</Text>
        </Inline>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} footer={<PurchaseButtons purchasing={purchasing} />}>
      {standing === 'none' ? <Benefits /> : <Text tone="secondary">{text}</Text>}
      <PlanCard purchasing={purchasing} />
    </Sheet>
  );
}
