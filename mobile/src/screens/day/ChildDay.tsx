import type { ReactNode } from 'react';

export function ChildDay({ header }: { childId: string; date?: string; header: ReactNode }): ReactNode {
  return header;
}
