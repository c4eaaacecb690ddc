import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Inline, Stack } from './Stack';
import { makeStyles } from '../theme/usePalette';

/** Rows in outline, while the real ones load. */
export function Skeleton({ rows = 4 }: { rows?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Stack role="progressbar" aria-label="Loading">
      {range(rows).map((row) => (
        <Card key={row}>
          <Inline gap="m">
            <View style={styles.disc} />
            <Stack grow gap="s">
              <View style={styles.bar} />
              <View style={[styles.bar, styles.short]} />
            </Stack>
          </Inline>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles((palette) => ({
  disc: { width: 44, height: 44, borderRadius: 22, backgroundColor: palette.divider },
  bar: { height: 14, width: '75%', borderRadius: 6, backgroundColor: palette.divider },
  short: { width: '40%' },
}));
