import type { ReactNode } from 'react';

import { Pill } from './Chip';
import { Inline } from './Stack';
import { tagText } from '../domain/tags';
import { useTags } from '../hooks/useTags';

export function TagPills({ tagIds }: { tagIds: readonly string[] }): ReactNode {
  const tags = useTags(tagIds);
  if (tags.length === 0) return null;
  return (
    <Inline wrap gap="xs">
      {tags.map((tag) => (
        <Pill key={tag.id} label={tagText(tag)} hue="violet" />
      ))}
    </Inline>
  );
}
