import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EndOfSplash } from './Shell';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

type Props = { title: string; text: string; onRetry?: () => unknown };

export function Problem({ title, text, onRetry }: Props): ReactNode {
  return (
    <Screen centred>
      <EndOfSplash />
      <EmptyState
        look={{ icon: 'alert-circle', hue: 'amber' }}
        title={title}
        text={text}
        action={onRetry && { label: 'Retry', icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}

export function ReadProblem({ onRetry }: Pick<Props, 'onRetry'>): ReactNode {
  return (
    <Problem
      title="Your records didn’t open"
      text="Fairywren couldn’t read this device’s storage. Nothing has been changed or erased."
      onRetry={onRetry}
    />
  );
}

export function Crash({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Problem
      title="Something went wrong"
      text="This screen stopped working. What you have saved is still on this device."
      onRetry={resetErrorBoundary}
    />
  );
}
