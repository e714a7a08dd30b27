export * from './amounts';
export * from './mealPlan';
export * from './mealPlanRequest';
export * from './shoppingList';
