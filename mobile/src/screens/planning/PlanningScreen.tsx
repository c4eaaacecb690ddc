import type { ReactNode } from 'react';

export function PlanningScreen(): ReactNode {
  return null;
}
