export type AccountServer = object;
