import type { CreationSource } from '../../domain/creations/material';
import type { CreationKind } from '../../domain/records/creation';

export type CreationRoutes = {
  Creation: { id: string };
  NewCreation: { kind?: CreationKind; from?: CreationSource };
  /** A saved creation, or a new one from a template, built in or her own. */
  CreationEditor: { id?: string; templateId?: string; from?: CreationSource };
};
