export * from './arithmetic';
export * from './parseDecimal';
export * from './random';
