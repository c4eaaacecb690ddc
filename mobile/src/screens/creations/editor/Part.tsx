import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconDisc } from '../../../components/Icon';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { provided } from '../../../hooks/provided';
import type { Look } from '../../../theme/looks';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { makeStyles } from '../../../theme/usePalette';

export const [PartsContext, useParts] = provided<{
  openPart?: string;
  open: (part?: string) => void;
  /** Scrolls a card to the top of the form. */
  reveal: (card: View | null) => void;
}>('Parts');

type Props = {
  part: string;
  /** Its place in the form, so that it stays in view when it moves. */
  position?: number;
  title: string;
  summary: string;
  /** Shown in place of the summary. */
  warning?: string;
  look?: Look;
  leading?: ReactNode;
  /** Beside the title while it is open. */
  tools?: ReactNode;
  children: ReactNode;
};

/** One part of the page as a card. Only the open one shows its fields. */
export function Part({
  part,
  position,
  title,
  summary,
  warning,
  look,
  leading,
  tools,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { openPart, open, reveal } = useParts();
  const card = useRef<View>(null);
  const isOpen = openPart === part;
  const show = useEffectEvent(() => reveal(card.current));
  useEffect(() => {
    if (isOpen) show();
  }, [isOpen, position]);

  return (
    <View ref={card} style={[styles.card, isOpen && styles.open]}>
      <Inline gap="none">
        <Touchable
          aria-expanded={isOpen}
          onPress={() => open(isOpen ? undefined : part)}
          style={styles.title}
        >
          {leading ?? (look && <IconDisc {...look} size={32} square />)}
          <Stack grow gap="none">
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            {!isOpen && (
              <Text variant="detail" tone={warning ? 'amber' : 'muted'} numberOfLines={1}>
                {warning ?? summary}
              </Text>
            )}
          </Stack>
          {!(isOpen && tools) && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />}
        </Touchable>
        {isOpen && tools}
      </Inline>
      {isOpen && <Stack style={styles.fields}>{children}</Stack>}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  open: { borderColor: palette.violet },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACE.s,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.m,
  },
  fields: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
}));
