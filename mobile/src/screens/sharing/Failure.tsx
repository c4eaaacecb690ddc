import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { explainFailure } from '../../domain/export/failures';

/** Why a file could not be made or handed over, if it could not. */
export function Failure({ reason }: { reason?: string }): ReactNode {
  return reason !== undefined && <Notice kind="error" text={explainFailure(reason)} />;
}
