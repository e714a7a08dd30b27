import type { Goal } from '../accounts';
import type { MealPlanRequest, PlannedDay } from '../mealPlans';
import { MEAL_SLOTS } from '../nutrition';
import { listRecipes, meetsRestrictions, type Recipe } from '../recipes';
import { getDayTargets, PLAN_KCAL_LIMITS, type DayTargets } from './dayTargets';
import { findDislikedRecipes } from './dislikes';
import type { MealPlanFailure } from './mealPlanResult';

/** A dinner is not served again on this many following days. */
const DINNER_REPEAT_WINDOW_DAYS = 3;

/** Taken from the user document, never from the request. */
export interface MealPlanProfile {
  goals: readonly Goal[];
  isMinor: boolean;
}

export interface PlanningContext {
  request: MealPlanRequest;
  goals: readonly Goal[];
  targets: DayTargets;
  /** The recipes that the restrictions and dislikes allow. No other recipe is ever served. */
  candidates: readonly Recipe[];
}

export function createPlanningContext(
  request: MealPlanRequest,
  { goals, isMinor }: MealPlanProfile,
): PlanningContext {
  const targets = getDayTargets(request.targets, isMinor);
  const dislikedRecipes = findDislikedRecipes(request.dislikes);
  return {
    request: { ...request, targets: targets.macros },
    goals: isMinor ? goals.filter((goal) => goal !== 'fatLoss') : goals,
    targets,
    candidates: listRecipes().filter(
      (recipe) => meetsRestrictions(recipe, request.restrictions) && !dislikedRecipes.has(recipe),
    ),
  };
}

/** Finds what makes a request impossible before any recipe is selected. */
export function findRequestFailure({
  request,
  targets,
  candidates,
}: PlanningContext): MealPlanFailure | null {
  const { kcal } = targets.macros;
  if (kcal < PLAN_KCAL_LIMITS.minKcal || kcal > PLAN_KCAL_LIMITS.maxKcal) {
    return { cause: 'kcalOutOfRange', ...PLAN_KCAL_LIMITS };
  }
  const hasEnoughRecipes = MEAL_SLOTS.every((slot) => {
    const requiredCount =
      slot === 'dinner'
        ? Math.min(request.dayCount, DINNER_REPEAT_WINDOW_DAYS + 1)
        : targets.slots.filter((mealSlot) => mealSlot === slot).length;
    return candidates.filter((recipe) => recipe.slot === slot).length >= requiredCount;
  });
  return hasEnoughRecipes ? null : { cause: 'tooFewRecipes' };
}

/** Lists the candidates that day `dayIndex` may serve, given the dinners of the other `days`. */
export function listDayCandidates(
  { candidates }: PlanningContext,
  days: readonly PlannedDay[],
  dayIndex: number,
): Recipe[] {
  const nearbyDinnerIds = days
    .filter(
      (_day, index) =>
        index !== dayIndex && Math.abs(index - dayIndex) <= DINNER_REPEAT_WINDOW_DAYS,
    )
    .flatMap(({ meals }) => meals.filter(({ slot }) => slot === 'dinner'))
    .map(({ recipeId }) => recipeId);
  return candidates.filter(({ id }) => !nearbyDinnerIds.includes(id));
}
