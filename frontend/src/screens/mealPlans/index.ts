import type { MealPlansParams } from '../../navigation/params/mealPlans';
import type { ScreenRegistry } from '../../navigation/routes';
import { MealPlanScreen } from './MealPlanScreen';
import { NewMealPlanScreen } from './NewMealPlanScreen';
import { PlatePhotoScreen } from './PlatePhotoScreen';
import { ShoppingListScreen } from './ShoppingListScreen';

export const MEAL_PLANS_SCREENS: ScreenRegistry<MealPlansParams> = {
  MealPlan: { getComponent: () => MealPlanScreen },
  NewMealPlan: { getComponent: () => NewMealPlanScreen },
  PlatePhoto: { getComponent: () => PlatePhotoScreen },
  ShoppingList: { getComponent: () => ShoppingListScreen },
};
