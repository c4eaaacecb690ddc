import type { Day } from '../../domain/dates';

export type IdeasRoutes = {
  Experience: { id: string; date?: Day };
  ExperienceEditor: { id?: string; planId?: string };
  Learning: { childId: string };
};
