import type { RecordRef } from '../../domain/collections';

export type SharingRoutes = {
  Share: RecordRef;
  SendToday: undefined;
  Portfolio: { childId?: string };
  ExportEverything: undefined;
};
