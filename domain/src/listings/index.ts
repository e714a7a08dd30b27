export * from './contracts';
export * from './listing';
