import type { User } from '@fuelmark/domain/accounts';
import type { LocalDate } from '@fuelmark/domain/dates';
import { planMeals } from '@fuelmark/domain/mealPlanning';
import type { MealPlan } from '@fuelmark/domain/mealPlans';
import { buildMealPlanInput } from './mealPlanInputs';

/** Returns a five-day plan within the user's restrictions. */
export function buildTestMealPlan({ id, restrictions }: User, startDate: LocalDate): MealPlan {
  const { plan, failure } = planMeals(buildMealPlanInput({ dayCount: 5, restrictions }));
  if (!plan) throw new Error(`Planning failed with cause=${failure.cause}.`);
  return { ...plan, id: 'plan', userId: id, startDate, createdAt: Date.now() };
}
