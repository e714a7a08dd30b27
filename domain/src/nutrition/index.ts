export * from './macros';
export * from './nutritionFacts';
