import type { ReactNode } from 'react';

import { Avatar } from './Avatar';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { fullName } from '../domain/children';
import { useRecord } from '../hooks/useRecords';

/** Whose record this is, at the top of its card. Badges go in as children. */
export function ChildByline({
  childId,
  detail,
  children,
}: {
  childId: string;
  detail: string;
  children?: ReactNode;
}): ReactNode {
  const child = useRecord('children', childId);
  if (!child) return null;
  return (
    <Inline gap="m">
      <Avatar person={child} size={52} />
      <Stack grow gap="none">
        <Text variant="heading">{fullName(child)}</Text>
        <Inline wrap>
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
          {children}
        </Inline>
      </Stack>
    </Inline>
  );
}
