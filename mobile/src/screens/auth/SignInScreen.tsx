import type { ReactNode } from 'react';

import { SignInForm } from './SignInForm';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export function SignInScreen(): ReactNode {
  return (
    <Screen centred>
      <Logo size={88} />
      <Stack gap="xs">
        <Text role="heading" variant="display" centred>
          Fairywren
        </Text>
        <Text tone="muted" centred>
          Family day care notes, plans and stories.{'\n'}Your evenings back.
        </Text>
      </Stack>
      <SignInForm />
    </Screen>
  );
}
