import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconDisc } from './Icon';
import { Grid } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Look } from '../theme/looks';
import { RADIUS, SPACE } from '../theme/tokens';
import { makeStyles } from '../theme/usePalette';

type Props = { label: string; look: Look; onPress: () => unknown; small?: boolean };

/** With large text it has half the columns, so that no label breaks inside a word. */
export function TileGrid({ columns, ...grid }: ComponentProps<typeof Grid>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return <Grid {...grid} columns={fontScale > 1 ? Math.ceil(columns / 2) : columns} />;
}

/** A button in a `TileGrid`. */
export function Tile({ label, look, onPress, small }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={[styles.tile, small && styles.small]}>
      <IconDisc {...look} size={small ? 38 : 48} />
      <Text variant="caption" tone="secondary" centred>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: 14,
    paddingHorizontal: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  small: { gap: SPACE.xs, paddingVertical: 10 },
}));
