import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../theme/tokens';

/** A row that scrolls sideways, out to the edges of the card or screen that holds it. */
export function Strip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.l },
  content: { gap: SPACE.s, paddingHorizontal: SPACE.l },
});
