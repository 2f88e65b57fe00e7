export * from './calendar';
export * from './conversion';
export * from './durations';
export type * from './types';
export * from './utcOffset';
