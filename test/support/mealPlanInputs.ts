import { GOALS, RESTRICTIONS } from '@fuelmark/domain/accounts';
import type { MealPlanInput } from '@fuelmark/domain/mealPlanning';
import {
  MAX_PLAN_DAYS,
  MEAL_PREFERENCES,
  type KnownMacros,
  type MealPlanRequest,
} from '@fuelmark/domain/mealPlans';
import fc from 'fast-check';

/** Each is a part of an ingredient's name, so a check can look for it without the planner. */
const DISLIKED_WORDS = ['mushroom', 'tomato', 'avocado', 'cilantro', 'tofu', 'salmon', 'banana'];

/** Gives fat 30% of the calories and carbs the rest. */
export function buildTargets(kcal: number, protein: number): KnownMacros {
  const fat = Math.round((kcal * 0.3) / 9);
  const carbs = Math.max(0, Math.round((kcal * 0.7) / 4 - protein));
  return { kcal, protein, carbs, fat, fiber: 28 };
}

export function buildMealPlanInput(overrides: Partial<MealPlanRequest> = {}): MealPlanInput {
  return {
    request: {
      dayCount: MAX_PLAN_DAYS,
      preferences: [],
      dislikes: '',
      restrictions: [],
      targets: buildTargets(2000, 110),
      ...overrides,
    },
    profile: { goals: [], isMinor: false },
    seed: 1,
  };
}

/** Protein spans 10 to 35% of the calories, the range of the US dietary guidelines. */
const targetsArbitrary = fc
  .tuple(fc.integer({ min: 1200, max: 4500 }), fc.integer({ min: 10, max: 35 }))
  .map(([kcal, proteinPercent]) => buildTargets(kcal, Math.round((kcal * proteinPercent) / 400)));

export const mealPlanInputArbitrary: fc.Arbitrary<MealPlanInput> = fc.record({
  request: fc.record({
    dayCount: fc.integer({ min: 1, max: MAX_PLAN_DAYS }),
    preferences: fc.subarray([...MEAL_PREFERENCES], { maxLength: 3 }),
    dislikes: fc.subarray(DISLIKED_WORDS, { maxLength: 2 }).map((words) => words.join(', ')),
    restrictions: fc.oneof(
      { arbitrary: fc.subarray([...RESTRICTIONS], { maxLength: 3 }), weight: 3 },
      { arbitrary: fc.subarray([...RESTRICTIONS]), weight: 1 },
    ),
    targets: targetsArbitrary,
  }),
  profile: fc.record({ goals: fc.subarray([...GOALS]), isMinor: fc.boolean() }),
  seed: fc.nat(),
});
