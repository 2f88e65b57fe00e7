export * from './catalog';
export * from './compounds';
