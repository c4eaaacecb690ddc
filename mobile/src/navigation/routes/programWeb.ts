export type ProgramWebRoutes = {
  ProgramWebs: undefined;
  ProgramWeb: { id: string };
  /** Renames a web, or starts one. */
  WebTheme: { id?: string; theme?: string };
  WebNode: { webId: string; id?: string; parentId?: string };
};
