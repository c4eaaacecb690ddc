export type ReferenceRoutes = { Tags: undefined; References: undefined; Guide: undefined; Search: undefined };
