export * from './contracts';
export * from './report';
