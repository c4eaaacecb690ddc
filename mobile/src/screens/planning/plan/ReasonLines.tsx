import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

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

type Props = { reasons: Reason[]; onChange?: (reasons: Reason[]) => void };

/** Reasons as sentences, each said once. One opens the record it came from or, in the editor, can be unlinked. */
export function ReasonLines({ reasons, onChange }: Props): ReactNode {
  const today = useToday();
  const openRecord = useOpenRecord();
  const sentences = useAppSelector(
    (state) => reasons.map((reason) => selectReasonText(state, reason, today)),
    shallowEqual,
  );
  return reasons.map(({ kind, sourceId }, index) => {
    const sentence = sentences[index];
    if (!sentence || sentences.indexOf(sentence) < index) return null;
    return (
      <Inline key={sourceId} gap="m">
        <IconDisc {...STEP_LOOKS[kind]} size={32} />
        <Stack grow>
          <Text>{sentence}</Text>
        </Stack>
        {onChange && (
          <IconButton
            label={`Unlink this ${kind}`}
            icon="close"
            tone="muted"
            onPress={() => onChange(reasons.filter((_, at) => sentences[at] !== sentence))}
          />
        )}
        {!onChange && (kind === 'observation' || kind === 'evaluation') && (
          <IconButton
            label={`Open the ${kind}`}
            icon="chevron-forward"
            tone="muted"
            onPress={() => openRecord({ collection: `${kind}s`, id: sourceId })}
          />
        )}
      </Inline>
    );
  });
}
