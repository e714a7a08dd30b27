import type { Restriction } from '@fuelmark/domain/accounts';
import { swapMeal, type MealPlanInput, type MealPlanResult } from '@fuelmark/domain/mealPlanning';
import {
  mealPlanContentSchema,
  sumPlannedMacros,
  type MealPlanContent,
} from '@fuelmark/domain/mealPlans';

// These go by ingredient names, so that they also catch a missing tag in the ingredient catalog.
const MEAT = 'chicken|turkey|beef|steak|lamb|pork|ham|parmesan|pesto';
const FISH = 'salmon|cod|tuna|fish';
const DAIRY = '^milk|^butter$|yogurt|cheese|ricotta|cheddar|mozzarella|feta|parmesan|pesto|whey';
const EGG = 'eggs|egg white|mayonnaise';

const FORBIDDEN_NAME_PATTERNS: Record<Restriction, string> = {
  pescatarian: MEAT,
  vegetarian: `${MEAT}|${FISH}|shrimp`,
  vegan: `${MEAT}|${FISH}|shrimp|${DAIRY}|${EGG}|honey`,
  gluten: 'wheat|bread|bagel|muffin|bun|oats|granola|couscous|bulgur|pasta|soba|purpose|soy sauce',
  dairy: DAIRY,
  egg: EGG,
  peanut: 'peanut',
  treeNut: 'almond|walnut|cashew|coconut|pesto|granola',
  soy: 'soy|tofu|tempeh|edamame|tamari',
  fish: FISH,
  shellfish: 'shrimp',
  sesame: 'sesame|tahini|hummus',
  pork: 'pork|ham',
};

function hasNoIngredientMatching({ days }: MealPlanContent, patterns: readonly string[]): boolean {
  const ingredients = days.flatMap(({ meals }) => meals).flatMap((meal) => meal.ingredients);
  return patterns
    .map((pattern) => new RegExp(pattern, 'i'))
    .every((pattern) => ingredients.every(({ name }) => !pattern.test(name)));
}

function isWithinTolerance(
  { days, request }: MealPlanContent,
  key: 'kcal' | 'protein',
  tolerance: number,
): boolean {
  const target = request.targets[key];
  return days
    .map(({ meals }) => sumPlannedMacros(meals)[key])
    .every((total) => total >= target * (1 - tolerance) && total <= target * (1 + tolerance));
}

/** What holds for every plan, also after a swap. The tests and the benchmark both check these. */
export const MEAL_PLAN_GUARANTEES: Record<string, (plan: MealPlanContent) => boolean> = {
  'matches the stored schema': (plan) => mealPlanContentSchema.safeParse(plan).success,
  'has the requested number of days': ({ days, request }) => days.length === request.dayCount,
  'breaks no restriction': (plan) =>
    hasNoIngredientMatching(
      plan,
      plan.request.restrictions.map((restriction) => FORBIDDEN_NAME_PATTERNS[restriction]),
    ),
  'has no disliked ingredient': (plan) =>
    hasNoIngredientMatching(plan, plan.request.dislikes.split(', ').filter(Boolean)),
  'keeps every day within 5% of the calorie target': (plan) =>
    isWithinTolerance(plan, 'kcal', 0.05),
  'keeps every day within 15% of the protein target': (plan) =>
    isWithinTolerance(plan, 'protein', 0.15),
  'serves breakfast, lunch, dinner and a snack every day': ({ days }) =>
    days.every(({ meals }) =>
      /^breakfast,lunch,dinner(,snack)+$/.test(meals.map(({ slot }) => slot).join()),
    ),
  'serves no recipe twice in a day': ({ days }) =>
    days.every(({ meals }) => new Set(meals.map(({ recipeId }) => recipeId)).size === meals.length),
  'repeats no dinner within three days': ({ days }) => {
    const dinnerIds = days.map(
      ({ meals }) => meals.find(({ slot }) => slot === 'dinner')?.recipeId,
    );
    return dinnerIds.every((id, index) => !dinnerIds.slice(index + 1, index + 4).includes(id));
  },
};

/** Swaps a meal that `input.seed` picks. */
export function swapSeededMeal(
  plan: MealPlanContent,
  { profile, seed }: MealPlanInput,
): MealPlanResult {
  const dayIndex = seed % plan.days.length;
  const mealIndex = Math.floor(seed / plan.days.length) % (plan.days[dayIndex]?.meals.length ?? 1);
  return swapMeal({ plan, dayIndex, mealIndex, profile, seed });
}
