export * from './amounts';
export * from './contracts';
export * from './mealPlan';
export * from './mealPlanRequest';
export * from './shoppingList';
