import type { MealPlanContent } from '../mealPlans';

export type MealPlanFailure =
  | { cause: 'kcalOutOfRange'; minKcal: number; maxKcal: number }
  /** The restrictions and dislikes leave too little to choose from. */
  | { cause: 'tooFewRecipes' }
  /** `suggestedProtein` is a target in grams that the remaining recipes come close to. */
  | { cause: 'proteinTooHigh' | 'proteinTooLow'; suggestedProtein: number }
  /** Only from a swap: no other recipe keeps the day within its targets. */
  | { cause: 'noAlternative' };

export type MealPlanResult =
  { plan: MealPlanContent; failure: null } | { plan: null; failure: MealPlanFailure };
