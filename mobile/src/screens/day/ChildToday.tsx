import type { ReactNode } from 'react';

export function ChildToday(_props: { childId: string }): ReactNode {
  return null;
}
