import type { Bundle } from '../../../domain/export/bundle';
import { provided } from '../../../hooks/provided';
import type { Page } from '../../../pages/page';

export type Exporter = {
  busy: boolean;
  /** Builds in the background. The share sheet opens by itself only if `isWatching` still holds at the end. */
  start: (bundle: Bundle<Page[]>, isWatching: () => boolean) => Promise<void>;
};

export const [ExporterContext, useExporter] = provided<Exporter>('Exporter');
