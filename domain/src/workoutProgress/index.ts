export * from './heldRecords';
export * from './plates';
export * from './progressPoints';
export * from './records';
export * from './sessions';
export * from './summaries';
export * from './totals';
