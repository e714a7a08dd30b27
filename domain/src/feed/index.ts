export * from './contracts';
export * from './post';
