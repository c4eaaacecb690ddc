import difference from 'lodash/difference';
import union from 'lodash/union';
import { useState, type ReactNode } from 'react';

import { DeliveryStep, type StepProps } from './DeliveryStep';
import type { Delivery } from './useCompose';
import { Chip } from '../../components/Chip';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSnackbar } from '../../hooks/useSnackbar';

type Props = StepProps & {
  deliveries: Delivery[];
  /** Families are known by their `childId`. */
  wasOpened?: (childId: string) => boolean;
  onEachOpened?: (childId: string) => void;
  onFinished: () => void;
};

function idOf({ family }: Delivery): string {
  return family?.childId ?? '';
}

/** Steps through families with a message each, so that none sees another's address or copy. */
export function Round({ deliveries, wasOpened, onEachOpened, onFinished, frame, ...step }: Props): ReactNode {
  const show = useSnackbar();
  const ids = deliveries.map(idOf);
  const [openedIds, setOpenedIds] = useState(() => ids.filter((id) => wasOpened?.(id)));
  const [chosenId, setChosenId] = useState(difference(ids, openedIds)[0]);
  const current = deliveries.find((delivery) => idOf(delivery) === chosenId) ?? deliveries[0];
  if (!current) return null;

  const onOpened = (what: string): void => {
    const opened = union(openedIds, [idOf(current)]);
    const [nextId] = difference([...ids.slice(deliveries.indexOf(current)), ...ids], opened);
    setOpenedIds(opened);
    onEachOpened?.(idOf(current));
    if (nextId) return setChosenId(nextId);
    show({ message: deliveries.length > 1 ? 'Opened for every family' : `${what} opened` });
    return onFinished();
  };

  const families = deliveries.flatMap(({ family }) => family ?? []);
  const progress = families.length > 1 && (
    <Stack gap="s">
      <Text variant="overline" tone="muted" aria-live="polite">
        One message for each family · {openedIds.length} of {families.length} opened
      </Text>
      <Inline wrap role="radiogroup" aria-label="Family">
        {families.map(({ childId, names }) => (
          <Chip
            key={childId}
            label={names}
            name={openedIds.includes(childId) ? `${names}, opened` : undefined}
            icon={openedIds.includes(childId) ? 'checkmark-circle' : undefined}
            single
            checked={childId === idOf(current)}
            onPress={() => setChosenId(childId)}
          />
        ))}
      </Inline>
    </Stack>
  );

  return (
    <DeliveryStep
      key={idOf(current)}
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
