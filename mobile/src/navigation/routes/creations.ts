import type { Day } from '../../domain/dates';
import type { CreationKind } from '../../domain/records/creation';

export type CreationSource =
  | { kind: 'observations'; ids: string[] }
  | { kind: 'plan'; id: string }
  | { kind: 'photos'; from: Day; to: Day };

export type CreationRoutes = {
  Creation: { id: string };
  NewCreation: { kind?: CreationKind; from?: CreationSource };
};
