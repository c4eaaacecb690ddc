import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { healthLine } from '../../domain/children';
import type { Child } from '../../domain/records/child';

/** The allergies and needs of everyone at a meal, in full. */
export function HealthNotice({ of }: { of: Child[] }): ReactNode {
  const lines = of.filter(healthLine).map((child) => `${child.firstName}: ${healthLine(child)}`);
  return lines.length > 0 && <Notice kind="warning" text={lines.join('\n')} />;
}
