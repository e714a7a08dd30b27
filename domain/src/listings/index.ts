export * from './contracts';
export * from './forms';
export * from './listing';
