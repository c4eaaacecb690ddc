export * from './collections';
export * from './entitlement';
export * from './functions';
