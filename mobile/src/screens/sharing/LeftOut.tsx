import type { ReactNode } from 'react';

import type { Gate } from './useGate';
import { Icon } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Account } from '../../pages/copy';
import { RADIUS, SPACE } from '../../theme/tokens';
import { makeStyles } from '../../theme/usePalette';

/** What the privacy gate held back, and why. It waits until her answers have settled that. */
export function LeftOut({ account, gate }: { account: Account; gate: Gate }): ReactNode {
  const styles = useStyles();
  if (account.leftOut.length === 0 || gate.waitsOn(account.questions)) return null;
  return (
    <Inline top role="group" aria-label="Left out" style={styles.leftOut}>
      <Icon name="shield-checkmark" tone="green" />
      <Stack gap="xs" grow>
        <Text variant="label">Left out</Text>
        {account.leftOut.map((reason) => (
          <Text key={reason} variant="detail" tone="secondary">
            {reason}
          </Text>
        ))}
      </Stack>
    </Inline>
  );
}

const useStyles = makeStyles((palette) => ({
  leftOut: { padding: SPACE.m, borderRadius: RADIUS.field, backgroundColor: palette.tint.green },
}));
