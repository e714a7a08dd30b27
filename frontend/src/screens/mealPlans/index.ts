import type { MealPlansParams } from '../../navigation/params/mealPlans';
import type { ScreenRegistry } from '../../navigation/routes';

export const MEAL_PLANS_SCREENS: ScreenRegistry<MealPlansParams> = {};
