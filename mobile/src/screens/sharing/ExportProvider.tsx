import type { ReactNode } from 'react';

export function ExportProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
