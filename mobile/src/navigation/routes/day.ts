export type DayRoutes = { ProgramWebs: undefined; ProgramWeb: { id: string } };
