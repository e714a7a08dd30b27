export * from './clientActivity';
export * from './clientLink';
export * from './contracts';
export * from './dashboard';
