import type { ReactNode } from 'react';

export function CreationsScreen(): ReactNode {
  return null;
}
