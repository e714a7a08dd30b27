export * from './contracts';
export * from './credentials';
export * from './plans';
export * from './profile';
export * from './user';
