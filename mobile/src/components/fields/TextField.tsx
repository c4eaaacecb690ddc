import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '../../theme/usePalette';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Field, useInputStyles, type InputProps } from './Field';

const LINE_HEIGHT = 22;

type Props = InputProps<string> &
  Omit<TextInputProps, 'value' | 'onChange' | 'style'> & {
    /** More than one makes it a paragraph. */
    lines?: number;
    /** Counts characters as she nears this many. It never cuts what she types or pastes. */
    limit?: number;
    ref?: Ref<TextInput>;
    leading?: ReactNode;
    trailing?: ReactNode;
  };

function Input({
  label,
  error,
  value,
  onChange,
  lines = 1,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...rest
}: Omit<Props, 'hint' | 'limit'>): ReactNode {
  const styles = useInputStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  // Inside a sheet the value comes back a render late, which would throw the cursor to the end.
  const [typed, setTyped] = useState({ text: value, given: value });
  if (typed.given !== value) setTyped({ text: value, given: value });

  return (
    <View style={[styles.box, focused && styles.focused, error ? styles.invalid : null]}>
      {leading}
      <TextInput
        {...rest}
        aria-label={label}
        value={typed.text}
        multiline={lines > 1}
        placeholderTextColor={palette.muted}
        onChangeText={(text) => {
          setTyped({ text, given: value });
          onChange(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          lines > 1 && {
            minHeight: (lines + 1) * LINE_HEIGHT,
            maxHeight: (lines + 5) * LINE_HEIGHT,
            lineHeight: LINE_HEIGHT,
            verticalAlign: 'top',
          },
        ]}
      />
      {trailing}
    </View>
  );
}

export function TextField({ hint, limit = Infinity, ...input }: Props): ReactNode {
  const { length } = input.value;
  const count =
    length > limit * 0.9
      ? `${length.toLocaleString('en-AU')} of ${limit.toLocaleString('en-AU')} characters`
      : undefined;
  return (
    <Field
      label={input.label}
      hint={count ?? hint}
      error={input.error ?? (length > limit ? count : undefined)}
    >
      <Input {...input} />
    </Field>
  );
}

export function SearchField(
  props: Omit<InputProps<string>, 'hint' | 'error'> & { autoFocus?: boolean },
): ReactNode {
  return (
    <Input
      {...props}
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={
        <View style={{ paddingLeft: 12 }}>
          <Icon name="search" />
        </View>
      }
      trailing={
        props.value ? (
          <IconButton
            label="Clear search"
            icon="close-circle"
            tone="muted"
            onPress={() => props.onChange('')}
          />
        ) : null
      }
    />
  );
}
