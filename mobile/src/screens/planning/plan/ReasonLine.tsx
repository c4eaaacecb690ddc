import type { ReactNode } from 'react';

import { IconButton } from '../../../components/Button';
import { IconDisc } from '../../../components/Icon';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Reason } from '../../../domain/records/plan';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useAppSelector } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { selectReasonText } from '../../../store/ideas/reasons';
import { STEP_LOOKS } from '../../ideas/looks';

/** A reason as a sentence. It opens the record it came from or, in the editor, can be unlinked. */
export function ReasonLine({ reason, onRemove }: { reason: Reason; onRemove?: () => void }): ReactNode {
  const { kind, sourceId } = reason;
  const today = useToday();
  const openRecord = useOpenRecord();
  const sentence = useAppSelector((state) => selectReasonText(state, reason, today));
  if (!sentence) return null;
  return (
    <Inline gap="m">
      <IconDisc {...STEP_LOOKS[kind]} size={32} />
      <Stack grow>
        <Text>{sentence}</Text>
      </Stack>
      {onRemove && <IconButton label={`Unlink this ${kind}`} icon="close" tone="muted" onPress={onRemove} />}
      {!onRemove && (kind === 'observation' || kind === 'evaluation') && (
        <IconButton
          label={`Open the ${kind}`}
          icon="chevron-forward"
          tone="muted"
          onPress={() => openRecord({ collection: `${kind}s`, id: sourceId })}
        />
      )}
    </Inline>
  );
}
