import fc from 'fast-check';
import { planMeals } from '.';
import { MEAL_PLAN_GUARANTEES, swapSeededMeal } from '../../../test/support/mealPlanGuarantees';
import { mealPlanInputArbitrary } from '../../../test/support/mealPlanInputs';
import { sumPlannedMacros } from '../mealPlans';

const INPUT_COUNT = 200;

// Planned once and shared, since planning is the slow part of each check.
const samples = fc.sample(mealPlanInputArbitrary, INPUT_COUNT).flatMap((input) => {
  const { plan } = planMeals(input);
  return plan ? [{ input, plan }] : [];
});
const swappedSamples = samples.flatMap(({ input, plan: originalPlan }) => {
  const { plan } = swapSeededMeal(originalPlan, input);
  return plan ? [{ input, plan }] : [];
});

test('plans 95% of random requests', () => {
  expect(samples.length / INPUT_COUNT).toBeGreaterThanOrEqual(0.95);
});

test('finds an alternative for 90% of random swaps', () => {
  expect(swappedSamples.length / samples.length).toBeGreaterThanOrEqual(0.9);
});

describe.each([
  ['a plan for a random request', samples],
  ['a plan after a random swap', swappedSamples],
])('%s', (_title, checkedSamples) => {
  test.each(Object.entries(MEAL_PLAN_GUARANTEES))('%s', (_guarantee, isKept) => {
    const failedSamples = checkedSamples.filter(({ plan }) => !isKept(plan));
    expect(failedSamples.map(({ input }) => input)).toEqual([]);
  });

  test('gives a minor no day below the calorie target or 2,000 kcal', () => {
    const failedSamples = checkedSamples.filter(({ input, plan }) => {
      const minKcal = Math.max(2000, input.request.targets.kcal);
      return (
        input.profile.isMinor &&
        plan.days.some(({ meals }) => sumPlannedMacros(meals).kcal < minKcal)
      );
    });
    expect(failedSamples.map(({ input }) => input)).toEqual([]);
  });
});
