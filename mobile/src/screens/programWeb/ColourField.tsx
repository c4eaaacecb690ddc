import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field, type InputProps } from '../../components/fields/Field';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { NODE_COLOURS, type WebNode } from '../../domain/records/programWeb';
import { RADIUS } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

export function ColourField({ value, onChange, ...labelled }: InputProps<WebNode['color']>): ReactNode {
  const palette = usePalette();
  return (
    <Field {...labelled}>
      <Inline wrap gap="xs" role="radiogroup" aria-label={labelled.label}>
        {NODE_COLOURS.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            aria-label={upperFirst(colour)}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={[styles.swatch, { backgroundColor: palette[colour] }]}
          >
            {colour === value && <Icon name="checkmark" size={24} tone="onHue" />}
          </Touchable>
        ))}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
