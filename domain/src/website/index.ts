export * from './events';
export * from './links';
export * from './subscriptions';
