import type { AccountRoutes } from './account';
import type { CoreRoutes } from './core';
import type { CreationRoutes } from './creations';
import type { DayRoutes } from './day';
import type { IdeasRoutes } from './ideas';
import type { PlanningRoutes } from './planning';
import type { ProgramWebRoutes } from './programWeb';
import type { ReferenceRoutes } from './reference';
import type { SharingRoutes } from './sharing';
import type { SyncRoutes } from './sync';

/** Every screen in the stack, and what it is opened with. Params carry ids, never records. */
export type Routes = CoreRoutes &
  PlanningRoutes &
  IdeasRoutes &
  CreationRoutes &
  DayRoutes &
  ProgramWebRoutes &
  ReferenceRoutes &
  SharingRoutes &
  SyncRoutes &
  AccountRoutes;

export type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[keyof Routes];

export type ScreenProps<Name extends keyof Routes> = { route: { params: Routes[Name] } };
