import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Part } from './useParts';
import { Inline } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../theme/tokens';
import { makeStyles } from '../../../theme/usePalette';

/** The open part. It takes the list's whole place, since a keyboard leaves room for nothing more. */
export function PartPanel({ part: { badge, title, tools, fields } }: { part: Part }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Inline gap="none" style={styles.bar}>
        {badge}
        <Text role="heading" variant="subheading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {tools}
      </Inline>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        {fields}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  panel: { flex: 1, backgroundColor: palette.card },
  bar: { minHeight: 52, paddingLeft: SPACE.l, paddingRight: SPACE.xs },
  title: { flex: 1, marginLeft: 10 },
  fields: { flexGrow: 1, gap: 10, paddingHorizontal: SPACE.l, paddingBottom: 10 },
}));
