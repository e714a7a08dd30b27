import { BAKERY, DAIRY_AND_EGGS, MEAT_AND_FISH, PRODUCE } from './freshIngredients';
import {
  CANNED_GOODS,
  FROZEN,
  GRAINS,
  NUTS_AND_DRIED_FRUIT,
  PANTRY,
  SPICES,
} from './storedIngredients';

export const INGREDIENTS = {
  ...PRODUCE,
  ...MEAT_AND_FISH,
  ...DAIRY_AND_EGGS,
  ...BAKERY,
  ...GRAINS,
  ...CANNED_GOODS,
  ...FROZEN,
  ...NUTS_AND_DRIED_FRUIT,
  ...PANTRY,
  ...SPICES,
};

export type IngredientId = keyof typeof INGREDIENTS;
