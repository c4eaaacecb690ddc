import type { Day } from '../../domain/dates';
import type { Filters } from '../../domain/ideas/browse';
import type { FocusKind } from '../../domain/ideas/focuses';

export type IdeasRoutes = {
  Ideas: Filters;
  /** A `preview` is of a proposal, which is planned by accepting the week. */
  Experience: { id: string; date?: Day; preview?: boolean };
  /** A new experience starts from a plan, from another experience or from nothing. */
  ExperienceEditor: { id?: string; planId?: string; copyOf?: string };
  Learning: { childId: string };
  FocusEditor: { childId: string; kind: FocusKind; id?: string };
};
