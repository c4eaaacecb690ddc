import type { ReactNode } from 'react';

import { Button, type Action } from './Button';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

/** A heading on the page, with an optional action beside it. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: Action & { name?: string };
  children?: ReactNode;
}): ReactNode {
  return (
    <Stack gap={action ? 'xs' : 's'}>
      <Inline>
        <Stack grow>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Stack>
        {action && <Button {...action} variant="plain" small />}
      </Inline>
      {children ? <Stack>{children}</Stack> : null}
    </Stack>
  );
}

/** A labelled piece of a record's text. It shows nothing when the text is empty. */
export function Passage({ label, text }: { label: string; text: string }): ReactNode {
  if (!text) return null;
  return (
    <Stack gap="xs">
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Stack>
  );
}
