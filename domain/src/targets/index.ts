export * from './calculator';
export * from './calculatorForm';
export * from './targets';
