import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../theme/tokens';
import { makeStyles } from '../theme/usePalette';
import type { Option } from './fields/Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<T> = { options: readonly Option<T>[]; value: T; onChange: (value: T) => void };

/** Switches between views of one screen. With large text it wraps rather than cutting a label. */
export function Segmented<T extends string>({ options, value, onChange }: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="caption" tone={selected ? 'onHue' : 'secondary'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs, borderRadius: 11 },
  selected: { backgroundColor: palette.violet },
}));
