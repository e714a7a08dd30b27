export * from './draft';
export * from './editProgram';
export * from './program';
export * from './schedule';
