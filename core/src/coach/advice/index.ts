// Not re-exported by ../index.ts, so the app neither bundles nor compiles these patterns.
export * from './containsDoseAdvice';
