export * from './macros';
export * from './mealSlots';
export * from './nutritionFacts';
