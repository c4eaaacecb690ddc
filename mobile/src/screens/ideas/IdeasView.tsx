import type { ReactNode } from 'react';

export function IdeasView({ header }: { header: ReactNode }): ReactNode {
  return header;
}
