import { useState, type ReactNode } from 'react';

import { toggled } from '../../domain/lists';
import { tagText } from '../../domain/tags';
import { useTags } from '../../hooks/useTags';
import { Chip } from '../Chip';
import { Inline } from '../Stack';
import { Field, type InputProps } from './Field';
import { TagPicker } from './TagPicker';

export function TagField({
  value,
  onChange,
  frameworkId,
  ...labelled
}: InputProps<string[]> & { frameworkId?: string }): ReactNode {
  const [picking, setPicking] = useState(false);
  const tags = useTags(value);
  return (
    <Field {...labelled}>
      <Inline wrap>
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            label={tagText(tag)}
            removable
            onPress={() => onChange(toggled(value, tag.id))}
          />
        ))}
        <Chip label="Add tags" icon="add" onPress={() => setPicking(true)} />
      </Inline>
      {picking && (
        <TagPicker
          value={value}
          onChange={onChange}
          frameworkId={frameworkId}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
