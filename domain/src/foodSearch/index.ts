export * from './foodResult';
export * from './foodSearch';
export * from './listServings';
