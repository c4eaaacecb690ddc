import type { ReactNode } from 'react';

import type { Stored } from '../domain/stored';
import { Pill } from './Chip';

export function SyncBadge({ record }: { record: Stored }): ReactNode {
  if (record.conflictOf) return <Pill label="Conflict copy" hue="amber" icon="git-compare" />;
  return record.syncState === 'local' && <Pill label="Unsynced" icon="cloud-upload-outline" />;
}
