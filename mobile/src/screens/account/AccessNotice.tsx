import type { ReactNode } from 'react';

export function AccessNotice(): ReactNode {
  return null;
}
