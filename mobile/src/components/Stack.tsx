import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../theme/tokens';

type Props = ViewProps & { gap?: keyof typeof SPACE | 'none'; grow?: boolean };

/** Things one above the other. */
export function Stack({ gap = 'm', grow, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[gap !== 'none' && { gap: SPACE[gap] }, grow && styles.grow, style]} />;
}

/** Things side by side. */
export function Inline({
  gap = 's',
  wrap,
  top,
  style,
  ...rest
}: Props & { wrap?: boolean; top?: boolean }): ReactNode {
  return <Stack {...rest} gap={gap} style={[styles.inline, wrap && styles.wrap, top && styles.top, style]} />;
}

/** Things in equal columns. */
export function Grid({
  columns,
  gap = 'm',
  children,
}: Pick<Props, 'gap' | 'children'> & { columns: number }): ReactNode {
  return (
    <Stack gap={gap}>
      {chunk(Children.toArray(children), columns).map((row, index) => (
        <Stack key={index} gap={gap} style={styles.row}>
          {range(columns).map((column) => (
            <View key={column} style={styles.grow}>
              {row[column]}
            </View>
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
