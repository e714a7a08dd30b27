import { planMeals, swapMeal, type MealPlanResult } from '.';
import { buildMealPlanInput } from '../../../test/support/mealPlanInputs';
import type { MealPlanContent } from '../mealPlans';

const DAY_INDEX = 3;
const DINNER_INDEX = 2;
const input = buildMealPlanInput();
const originalPlan = planMeals(input).plan!;

function swapAt(plan: MealPlanContent, mealIndex: number): MealPlanResult {
  return swapMeal({ plan, dayIndex: DAY_INDEX, mealIndex, profile: input.profile, seed: 1 });
}

function getDinner(plan: MealPlanContent) {
  return plan.days[DAY_INDEX]!.meals[DINNER_INDEX]!;
}

function listOtherMeals(plan: MealPlanContent) {
  return plan.days.flatMap(({ meals }) => meals).filter((meal) => meal !== getDinner(plan));
}

describe('swapMeal', () => {
  test('leaves the other meals as they were', () => {
    const { plan } = swapAt(originalPlan, DINNER_INDEX);
    expect(listOtherMeals(plan!)).toEqual(listOtherMeals(originalPlan));
  });

  test('offers a new recipe on each of several swaps', () => {
    const plans = [originalPlan];
    while (plans.length < 6) plans.push(swapAt(plans.at(-1)!, DINNER_INDEX).plan!);
    expect(new Set(plans.map((plan) => getDinner(plan).recipeId)).size).toBe(6);
  });

  test('works on a stored plan whose recipes have left the catalog', () => {
    const days = originalPlan.days.map(({ meals }) => ({
      meals: meals.map((meal) => ({ ...meal, recipeId: `removed-${meal.recipeId}` })),
    }));
    expect(swapAt({ ...originalPlan, days }, DINNER_INDEX).failure).toBeNull();
  });

  test('says when no other recipe fits', () => {
    const request = { ...originalPlan.request, dislikes: 'olive oil, canola oil, butter' };
    expect(swapAt({ ...originalPlan, request }, DINNER_INDEX).failure).toEqual({
      cause: 'noAlternative',
    });
  });

  test('throws for a meal that the plan does not have', () => {
    expect(() => swapAt(originalPlan, 9)).toThrow('dayIndex 3, mealIndex 9');
  });
});
