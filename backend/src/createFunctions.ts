import { createAccountFunctions } from './accounts';
import { createProductFunctions } from './products';
import { createLabelFunctions } from './labels';
import { createMealFunctions } from './meals';
import { createWorkoutFunctions } from './workouts';
import { createProFunctions } from './pro';
import { createMealPlanFunctions } from './mealPlans';
import { createCommunityFunctions } from './community';
import { createMarketFunctions } from './market';
import { createTrainerFunctions } from './trainers';
import type { FunctionMap } from './platform/callable';

export function createFunctions(): FunctionMap {
  return {
    ...createAccountFunctions(),
    ...createProductFunctions(),
    ...createLabelFunctions(),
    ...createMealFunctions(),
    ...createWorkoutFunctions(),
    ...createProFunctions(),
    ...createMealPlanFunctions(),
    ...createCommunityFunctions(),
    ...createMarketFunctions(),
    ...createTrainerFunctions(),
  };
}
