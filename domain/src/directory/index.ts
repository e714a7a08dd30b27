export * from './contactRequests';
export * from './findNearest';
export * from './location';
export * from './profile';
export * from './verification';
