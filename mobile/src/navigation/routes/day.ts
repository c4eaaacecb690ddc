import type { Day } from '../../domain/dates';
import type { Log, LogKind } from '../../domain/day/log';

export type DayRoutes = {
  /** For the group, or for one child, or to change one of that child's moments. */
  DayLog: { kind: LogKind; date: Day; meal?: Log['meal']; childId?: string; momentId?: string };
};
