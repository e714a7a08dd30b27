export * from './contactRequests';
export * from './location';
export * from './profile';
export * from './verification';
