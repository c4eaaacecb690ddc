import type { ReactNode } from 'react';

import type { Services } from '../../mobile/src/services/services';

export function StandInPanel({ children }: { services: Services; children?: ReactNode }): ReactNode {
  return children;
}
