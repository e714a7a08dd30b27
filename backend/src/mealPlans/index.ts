import type { AiDependencies } from '../ai';
import type { FunctionMap } from '../platform/callable';
import { createAnalyzePlate } from './analyzePlate';
import { createGenerateMealPlan, swapPlannedMeal } from './mealPlans';

export function createMealPlanFunctions(dependencies: AiDependencies): FunctionMap {
  return {
    generateMealPlan: createGenerateMealPlan(dependencies),
    swapMeal: swapPlannedMeal,
    analyzePlate: createAnalyzePlate(dependencies),
  };
}
