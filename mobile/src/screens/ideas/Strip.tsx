import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import type { Option } from '../../components/fields/Field';
import { Inline } from '../../components/Stack';
import { SPACE } from '../../theme/tokens';

type Props<T> = { label: string; options: readonly Option<T>[]; value: T; onChange: (value: T) => void };

/** One of many, on a single line that scrolls out to the edges of the page. */
export function Strip<T extends string>({ label, options, value, onChange }: Props<T>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <Inline role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            single
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Inline>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.l },
  chips: { paddingHorizontal: SPACE.l },
});
