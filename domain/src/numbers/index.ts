export * from './arithmetic';
export * from './parseDecimal';
export * from './random';
export * from './sortBy';
