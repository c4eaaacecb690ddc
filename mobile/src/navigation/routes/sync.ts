import type { RecordRef } from '../../domain/collections';

export type SyncRoutes = { Conflict: RecordRef; SyncStatus: undefined };
