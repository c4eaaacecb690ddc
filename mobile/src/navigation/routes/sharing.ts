import type { RecordRef } from '../../domain/collections';

export type SharingRoutes = { Share: RecordRef; Portfolio: { childId: string }; ExportEverything: undefined };
