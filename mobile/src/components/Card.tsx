import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { RADIUS, SPACE } from '../theme/tokens';
import { makeStyles } from '../theme/usePalette';

type Props = { title?: string; children: ReactNode; style?: StyleProp<ViewStyle> };

export function Card({ title, children, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, style]}>
      {title ? (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

/** A card of rows, with a line between each. */
export function RowGroup({ children, style }: Omit<Props, 'title'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  padded: { padding: SPACE.l, gap: 14 },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: palette.divider },
}));
