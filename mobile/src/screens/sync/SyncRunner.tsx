import type { ReactNode } from 'react';

export function SyncRunner(): ReactNode {
  return null;
}
