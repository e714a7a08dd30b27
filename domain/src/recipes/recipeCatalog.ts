import type { KnownMacros } from '../mealPlans';
import { createLazyGetter } from '../memoization';
import { MEAL_SLOTS, type MealSlot } from '../nutrition';
import { normalizeSearchText } from '../text';
import { RECIPE_DEFINITIONS } from './definitions';
import type { RecipeDefinition } from './definitions/recipeDefinition';
import { INGREDIENTS, type IngredientId } from './ingredients';
import type { DietaryTag } from './ingredients/ingredient';
import { listMainIngredientIds } from './mainIngredients';
import { computeMacros, measureIngredient, type RecipeIngredient } from './measureIngredients';

export interface Recipe extends Omit<RecipeDefinition, 'quantities'> {
  id: string;
  slot: MealSlot;
  ingredients: RecipeIngredient[];
  mainIngredientIds: IngredientId[];
  macros: KnownMacros;
  tags: ReadonlySet<DietaryTag>;
}

function buildRecipe(slot: MealSlot, { quantities, ...definition }: RecipeDefinition): Recipe {
  const ingredients = Object.entries(quantities).map(([id, quantity]) =>
    measureIngredient(id as IngredientId, quantity),
  );
  return {
    ...definition,
    id: normalizeSearchText(definition.name).replaceAll(' ', '-'),
    slot,
    ingredients,
    mainIngredientIds: listMainIngredientIds(ingredients),
    macros: computeMacros(ingredients),
    tags: new Set(ingredients.flatMap(({ id }) => INGREDIENTS[id].tags)),
  };
}

export const listRecipes = createLazyGetter((): readonly Recipe[] =>
  MEAL_SLOTS.flatMap((slot) =>
    RECIPE_DEFINITIONS[slot].map((definition) => buildRecipe(slot, definition)),
  ),
);
