import type { Goal } from '../accounts';
import type { MealPreference, PlannedDay } from '../mealPlans';
import { sumBy, type RandomSource } from '../numbers';
import type { MealSlot } from '../nutrition';
import { meetsRestrictions, type Recipe } from '../recipes';
import { listDayCandidates, type PlanningContext } from './planningContext';

export interface RankedRecipe {
  recipe: Recipe;
  /** Lower is better. */
  cost: number;
}

type RecipePredicate = (recipe: Recipe) => boolean;

const COSTS = {
  random: 2,
  preference: -2.5,
  goal: -0.5,
  meatOrFishDinner: -2,
  newIngredient: 0.2,
  proteinMismatch: 1.5,
};
/** Divided by the days between two servings. People mind a repeated breakfast or snack least. */
const REPEAT_COSTS: Record<MealSlot, number> = { breakfast: 5, lunch: 12, dinner: 20, snack: 4 };

const QUICK_MINUTES: Record<MealSlot, number> = { breakfast: 10, lunch: 15, dinner: 25, snack: 5 };

const isVegetarian: RecipePredicate = (recipe) => meetsRestrictions(recipe, ['vegetarian']);
const isHighInFiber: RecipePredicate = ({ macros }) => macros.fiber / macros.kcal >= 0.02;
const isHighInProtein: RecipePredicate = ({ macros }) => macros.protein / macros.kcal >= 0.06;
const isHighInCarbs: RecipePredicate = ({ macros }) => macros.carbs / macros.kcal >= 0.13;

const PREFERENCE_PREDICATES: Record<MealPreference, RecipePredicate> = {
  quick: ({ minutes, slot }) => minutes <= QUICK_MINUTES[slot],
  plantForward: isVegetarian,
  highFiber: isHighInFiber,
  mediterranean: ({ cuisine }) => cuisine === 'mediterranean',
  asian: ({ cuisine }) => cuisine === 'asian',
  mexican: ({ cuisine }) => cuisine === 'mexican',
  homestyle: ({ cuisine }) => cuisine === 'homestyle',
};

const GOAL_PREDICATES: Partial<Record<Goal, RecipePredicate>> = {
  strength: isHighInProtein,
  muscle: isHighInProtein,
  recovery: isHighInProtein,
  endurance: isHighInCarbs,
  fatLoss: isHighInFiber,
  generalHealth: isHighInFiber,
};

function getSuitabilityCost(recipe: Recipe, { request, goals }: PlanningContext): number {
  const { preferences, targets } = request;
  const dayProtein = (recipe.macros.protein / recipe.macros.kcal) * targets.kcal;
  const proteinMismatch =
    Math.abs(dayProtein - targets.protein) / Math.max(dayProtein, targets.protein);
  // Otherwise a modest protein target gives a week without meat to someone who did not ask for it.
  const isMeatOrFishDinner =
    recipe.slot === 'dinner' && !preferences.includes('plantForward') && !isVegetarian(recipe);
  return (
    COSTS.meatOrFishDinner * Number(isMeatOrFishDinner) +
    COSTS.preference * preferences.filter((name) => PREFERENCE_PREDICATES[name](recipe)).length +
    COSTS.goal * Number(goals.some((goal) => GOAL_PREDICATES[goal]?.(recipe))) +
    COSTS.proteinMismatch * proteinMismatch
  );
}

function getRepeatCost(recipe: Recipe, days: readonly PlannedDay[], dayIndex: number): number {
  return sumBy([...days.entries()], ([index, { meals }]) => {
    const isRepeat = index !== dayIndex && meals.some(({ recipeId }) => recipeId === recipe.id);
    return isRepeat ? REPEAT_COSTS[recipe.slot] / Math.abs(index - dayIndex) : 0;
  });
}

/**
 * The built-in selector. Ranks the candidates for day `dayIndex`, best first, favoring those that
 * suit the request, differ from the other `days` and add little to the shopping list.
 */
export function rankRecipes(
  context: PlanningContext,
  { days, dayIndex }: { days: readonly PlannedDay[]; dayIndex: number },
  getRandom: RandomSource,
): RankedRecipe[] {
  const plannedMeals = days.flatMap(({ meals }) => meals);
  const plannedIds = new Set(
    plannedMeals.flatMap(({ ingredients }) => ingredients.map(({ id }) => id)),
  );
  return listDayCandidates(context, days, dayIndex)
    .map((recipe) => ({
      recipe,
      cost:
        getSuitabilityCost(recipe, context) +
        getRepeatCost(recipe, days, dayIndex) +
        COSTS.newIngredient * recipe.ingredients.filter(({ id }) => !plannedIds.has(id)).length +
        COSTS.random * getRandom(),
    }))
    .sort((first, second) => first.cost - second.cost);
}
