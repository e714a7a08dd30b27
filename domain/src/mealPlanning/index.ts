export * from './listRecipeCandidates';
export * from './mealPlanResult';
export * from './planMeals';
export * from './swapMeal';
export type { MealPlanProfile } from './planningContext';
