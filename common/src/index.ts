export * from './collections';
export * from './entitlement';
