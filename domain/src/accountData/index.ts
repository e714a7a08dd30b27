export * from './contracts';
export * from './exportFiles';
