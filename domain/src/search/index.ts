export * from './searchIndex';
export * from './searchTerms';
