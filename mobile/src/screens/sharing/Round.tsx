import { useState, type ReactNode } from 'react';

import { DeliveryStep, type StepProps } from './DeliveryStep';
import type { Delivery } from './useCompose';
import { Chip } from '../../components/Chip';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSnackbar } from '../../hooks/useSnackbar';

type Props = StepProps & { deliveries: Delivery[]; onFinished: () => void };

/** Steps through families with a message each, so that none sees another's address or copy. */
export function Round({ deliveries, onFinished, frame, ...step }: Props): ReactNode {
  const show = useSnackbar();
  const [openedIds, setOpenedIds] = useState<(string | undefined)[]>([]);
  const [chosenId, setChosenId] = useState<string>();
  const current = deliveries.find(({ family }) => family?.childId === chosenId) ?? deliveries[0];
  if (!current) return null;

  const onOpened = (what: string): void => {
    const opened = [...openedIds, current.family?.childId];
    const at = deliveries.indexOf(current);
    const next = [...deliveries.slice(at), ...deliveries].find(
      ({ family }) => !opened.includes(family?.childId),
    );
    setOpenedIds(opened);
    if (next) return setChosenId(next.family?.childId);
    show({ message: deliveries.length > 1 ? 'Opened for every family' : `${what} opened` });
    return onFinished();
  };

  const families = deliveries.flatMap(({ family }) => family ?? []);
  const progress = families.length > 1 && (
    <Stack gap="s">
      <Text variant="overline" tone="muted" aria-live="polite">
        One message for each family · {new Set(openedIds).size} of {families.length} opened
      </Text>
      <Inline wrap role="radiogroup" aria-label="Family">
        {families.map(({ childId, names }) => (
          <Chip
            key={childId}
            label={names}
            name={openedIds.includes(childId) ? `${names}, opened` : undefined}
            icon={openedIds.includes(childId) ? 'checkmark-circle' : undefined}
            single
            checked={childId === current.family?.childId}
            onPress={() => setChosenId(childId)}
          />
        ))}
      </Inline>
    </Stack>
  );

  return (
    <DeliveryStep
      key={current.family?.childId}
      {...step}
      delivery={current}
      onOpened={onOpened}
      frame={(content, footer) =>
        frame(
          <>
            {progress}
            {content}
          </>,
          footer,
        )
      }
    />
  );
}
