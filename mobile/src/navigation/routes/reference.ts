export type ReferenceRoutes = {
  Tags: undefined;
  Framework: { id: string };
  Tag: { id: string };
  FrameworkEditor: { id?: string };
  TagEditor: { frameworkId: string; id?: string };
  References: undefined;
  Guide: undefined;
  Article: { id: string };
  Search: undefined;
};
