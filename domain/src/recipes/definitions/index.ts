import type { MealSlot } from '../../nutrition';
import { BEAN_AND_TOFU_DINNERS } from './beanAndTofuDinners';
import { BREAKFAST_BOWLS } from './breakfastBowls';
import { BREAKFAST_EGGS } from './breakfastEggs';
import { BREAKFAST_SKILLETS } from './breakfastSkillets';
import { BREAKFAST_TOASTS_AND_SMOOTHIES } from './breakfastToastsAndSmoothies';
import { LUNCH_BOWLS } from './lunchBowls';
import { LUNCH_SALADS } from './lunchSalads';
import { LUNCH_SANDWICHES } from './lunchSandwiches';
import { LUNCH_SOUPS } from './lunchSoups';
import { MEAT_DINNERS } from './meatDinners';
import { ONE_PAN_DINNERS } from './onePanDinners';
import { POULTRY_DINNERS } from './poultryDinners';
import type { RecipeDefinition } from './recipeDefinition';
import { SAVORY_SNACKS } from './savorySnacks';
import { SEAFOOD_DINNERS } from './seafoodDinners';
import { SWEET_SNACKS } from './sweetSnacks';
import { VEGETABLE_DINNERS } from './vegetableDinners';

export const RECIPE_DEFINITIONS: Record<MealSlot, readonly RecipeDefinition[]> = {
  breakfast: [
    ...BREAKFAST_BOWLS,
    ...BREAKFAST_EGGS,
    ...BREAKFAST_SKILLETS,
    ...BREAKFAST_TOASTS_AND_SMOOTHIES,
  ],
  lunch: [...LUNCH_SALADS, ...LUNCH_BOWLS, ...LUNCH_SANDWICHES, ...LUNCH_SOUPS],
  dinner: [
    ...POULTRY_DINNERS,
    ...MEAT_DINNERS,
    ...SEAFOOD_DINNERS,
    ...BEAN_AND_TOFU_DINNERS,
    ...VEGETABLE_DINNERS,
    ...ONE_PAN_DINNERS,
  ],
  snack: [...SWEET_SNACKS, ...SAVORY_SNACKS],
};
