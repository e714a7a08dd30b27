export * from './plates';
export * from './records';
export * from './sessions';
export * from './summaries';
export * from './totals';
