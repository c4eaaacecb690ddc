import { useState, type ReactNode } from 'react';

import { IconButton } from '../Button';
import type { InputProps } from './Field';
import { TextField } from './TextField';

export function PasswordField({
  isNew,
  onSubmit,
  ...input
}: InputProps<string> & { isNew?: boolean; onSubmit: () => unknown }): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...input}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      onSubmitEditing={() => onSubmit()}
      trailing={
        <IconButton
          label={shown ? 'Hide what I type' : 'Show what I type'}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
