import type { ReactNode } from 'react';

import { TagRow } from './TagRow';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ArticleSection } from '../../content/article';
import { useServices } from '../../hooks/useSession';
import { useTags } from '../../hooks/useTags';
import { SPACE } from '../../theme/tokens';

export function SectionCard({
  source,
  heading,
  text,
  tagIds = [],
  link,
}: ArticleSection & { source?: string }): ReactNode {
  const { openLink } = useServices();
  const tags = useTags(tagIds);
  return (
    <RowGroup>
      <Stack gap="s" style={{ padding: SPACE.l }}>
        {source ? (
          <Text variant="overline" tone="violet">
            {source}
          </Text>
        ) : null}
        <Text role="heading" variant="heading">
          {heading}
        </Text>
        <Text tone="secondary" selectable>
          {text}
        </Text>
        {link && (
          <Button
            label={link.label}
            icon="open-outline"
            variant="soft"
            small
            onPress={() => openLink(link.url)}
          />
        )}
      </Stack>
      {tags.map((tag) => (
        <TagRow key={tag.id} tag={tag} />
      ))}
    </RowGroup>
  );
}
