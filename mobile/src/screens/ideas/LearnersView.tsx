import type { ReactNode } from 'react';

export function LearnersView({ header }: { header: ReactNode }): ReactNode {
  return header;
}
