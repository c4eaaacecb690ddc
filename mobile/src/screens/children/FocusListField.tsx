import { useState, type ReactNode } from 'react';

import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import type { InputProps } from '../../components/fields/Field';
import { TextField } from '../../components/fields/TextField';
import { Inline, Stack } from '../../components/Stack';
import { today } from '../../domain/dates';
import { newId } from '../../domain/ids';
import type { Focus } from '../../domain/records/child';

type Props = InputProps<Focus[]> & {
  noun: string;
  example: string;
  /** Typing this finishes one and starts the next. */
  separator?: RegExp;
};

/** A list of interests or goals. What she is typing is already in the list, so Save never drops it. */
export function FocusListField({ value, onChange, noun, example, separator, ...labelled }: Props): ReactNode {
  const [typingId, setTypingId] = useState(() => newId());
  const typed = value.find(({ id }) => id === typingId)?.label ?? '';
  const settled = value.filter(({ id }) => id !== typingId);
  const settle = (): void => setTypingId(newId());

  function type(text: string): void {
    const labels = separator ? text.split(separator) : [text];
    const added = labels.map((label, index): Focus => ({
      id: index === labels.length - 1 ? typingId : newId(),
      label,
      since: today(),
      source: 'family',
    }));
    onChange([...settled, ...added.filter(({ label }) => label.trim())]);
  }

  return (
    <Stack gap="s">
      <TextField
        {...labelled}
        value={typed}
        placeholder={`Such as ${example}`}
        submitBehavior="submit"
        enterKeyHint="next"
        onSubmitEditing={settle}
        onChange={type}
        trailing={
          <IconButton label={`Add another ${noun}`} icon="add-circle" disabled={!typed} onPress={settle} />
        }
      />
      {settled.length > 0 && (
        <Inline wrap>
          {settled.map((focus) => (
            <Chip
              key={focus.id}
              label={focus.label}
              icon={focus.restingSince ? 'moon' : undefined}
              removable
              onPress={() => onChange(value.filter(({ id }) => id !== focus.id))}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
