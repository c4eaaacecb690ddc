import type { ReactNode } from 'react';

export function FollowUpView({ header }: { header: ReactNode }): ReactNode {
  return header;
}
