import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDay } from '../../domain/dates';
import { useServices } from '../../hooks/useSession';
import { usePalette } from '../../theme/usePalette';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Inline, Stack } from '../Stack';
import { Text } from '../Text';
import { Field, useInputStyles, type Labelled } from './Field';

type Props = Labelled & {
  value: string | undefined;
  onChange: (value: string) => void;
  /** Makes it optional. */
  onClear?: () => void;
  mode?: 'date' | 'time';
  max?: string;
};

/** A day or, in time mode, a time. */
export function DateField({
  value = '',
  onChange,
  onClear,
  mode = 'date',
  max,
  ...labelled
}: Props): ReactNode {
  const styles = useInputStyles();
  const { dark } = usePalette();
  const { DateTimeInput } = useServices();
  const shown = value && mode === 'date' ? formatDay(value) : value;
  return (
    <Field {...labelled}>
      <Inline gap="none">
        <Stack grow>
          <DateTimeInput
            mode={mode}
            label={labelled.label}
            value={value}
            onChange={onChange}
            max={max}
            dark={dark}
          >
            <View style={[styles.box, styles.padded, labelled.error ? styles.invalid : null]}>
              <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} />
              <Text tone={value ? 'text' : 'muted'}>{shown || 'Choose'}</Text>
            </View>
          </DateTimeInput>
        </Stack>
        {onClear && value ? (
          <IconButton
            label={`Clear ${labelled.label.toLowerCase()}`}
            icon="close-circle"
            tone="muted"
            onPress={onClear}
          />
        ) : null}
      </Inline>
    </Field>
  );
}
