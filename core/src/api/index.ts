export * from './analytics';
export * from './auth';
export * from './coach';
export * from './entitlement';
export * from './errors';
export * from './parseChange';
export * from './sync';
