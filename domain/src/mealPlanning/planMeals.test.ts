import { listRecipeCandidates, planMeals, type MealPlanResult } from '.';
import { buildMealPlanInput, buildTargets } from '../../../test/support/mealPlanInputs';
import { RESTRICTIONS } from '../accounts';
import { sumPlannedMacros, type MealPlanRequest } from '../mealPlans';

function planRequest(overrides: Partial<MealPlanRequest>, modelRecipeIds?: string[]) {
  return planMeals(buildMealPlanInput(overrides), modelRecipeIds);
}

function listDinners({ plan }: MealPlanResult) {
  return plan!.days.flatMap(({ meals }) => meals.filter(({ slot }) => slot === 'dinner'));
}

function listDinnerIds(result: MealPlanResult): string[] {
  return listDinners(result).map(({ recipeId }) => recipeId);
}

describe('planMeals with the built-in selector', () => {
  test('gives the same plan for the same seed', () => {
    expect(planRequest({})).toEqual(planRequest({}));
  });

  test('gives other dinners for another seed', () => {
    const otherResult = planMeals({ ...buildMealPlanInput(), seed: 2 });
    expect(listDinnerIds(otherResult)).not.toEqual(listDinnerIds(planRequest({})));
  });

  test('plans seven different dinners for the default targets', () => {
    const targets = { kcal: 2000, protein: 50, carbs: 275, fat: 78, fiber: 28 };
    expect(new Set(listDinnerIds(planRequest({ targets }))).size).toBe(7);
  });

  test('plans a week under every restriction at once', () => {
    const result = planRequest({
      restrictions: [...RESTRICTIONS],
      targets: buildTargets(2000, 80),
    });
    expect(result.plan?.days).toHaveLength(7);
  });

  test('plans a week with 40% of its calories from protein', () => {
    expect(planRequest({ targets: buildTargets(1800, 180) }).plan?.days).toHaveLength(7);
  });

  test.each<Partial<MealPlanRequest>>([
    { restrictions: ['vegan'], targets: buildTargets(2200, 110) },
    { targets: buildTargets(3400, 170) },
  ])('keeps each day under 55 g of fiber for %j', (overrides) => {
    const { days } = planRequest(overrides).plan!;
    expect(Math.max(...days.map(({ meals }) => sumPlannedMacros(meals).fiber))).toBeLessThan(55);
  });

  test('favors quick dinners when asked', () => {
    const minutes = listDinners(planRequest({ preferences: ['quick'] })).map(
      (meal) => meal.minutes,
    );
    expect(Math.max(...minutes)).toBeLessThanOrEqual(25);
  });

  test('records the raised calorie target of a minor', () => {
    const input = buildMealPlanInput({ targets: buildTargets(1400, 80) });
    const { plan } = planMeals({ ...input, profile: { goals: ['fatLoss'], isMinor: true } });
    expect(plan?.request.targets.kcal).toBe(2000);
  });
});

describe('planMeals with an impossible request', () => {
  test.each([0, 1199, 4501])('refuses a target of %d kcal and gives the range', (kcal) => {
    expect(planRequest({ targets: buildTargets(kcal, 60) }).failure).toEqual({
      cause: 'kcalOutOfRange',
      minKcal: 1200,
      maxKcal: 4500,
    });
  });

  test('says when restrictions and dislikes leave too few recipes', () => {
    const result = planRequest({
      restrictions: [...RESTRICTIONS],
      dislikes: 'onion, garlic, beans',
    });
    expect(result.failure).toEqual({ cause: 'tooFewRecipes' });
  });

  test('terminates when the remaining recipes share their main ingredients', () => {
    const { request } = buildMealPlanInput({
      dayCount: 3,
      preferences: ['plantForward'],
      dislikes: 'cilantro, banana',
      restrictions: ['vegetarian', 'gluten', 'dairy', 'egg', 'peanut', 'treeNut', 'soy', 'sesame'],
      targets: buildTargets(4008, 351),
    });
    const profile = { goals: ['muscle', 'fatLoss'], isMinor: false } as const;
    expect(planMeals({ request, profile, seed: 2107782024 }).failure?.cause).toBe('proteinTooHigh');
  });

  describe.each([
    ['proteinTooHigh', ['vegan', 'soy'], 1600, 200],
    ['proteinTooHigh', [], 2000, 1000],
    ['proteinTooLow', [], 4000, 30],
    ['proteinTooLow', [], 2000, 0],
  ] as const)('%s under %j at %d kcal and %d g', (cause, restrictions, kcal, protein) => {
    function planProtein(grams: number): MealPlanResult {
      return planRequest({ restrictions: [...restrictions], targets: buildTargets(kcal, grams) });
    }

    test('names the cause', () => {
      expect(planProtein(protein).failure?.cause).toBe(cause);
    });

    test('suggests a protein target that can be planned', () => {
      const { suggestedProtein } = planProtein(protein).failure as { suggestedProtein: number };
      expect(planProtein(suggestedProtein).failure).toBeNull();
    });
  });
});

describe('planMeals with the choice of a language model', () => {
  test('offers the model only allowed recipes', () => {
    const { request, profile } = buildMealPlanInput({ restrictions: ['vegan'], dislikes: 'tofu' });
    const names = listRecipeCandidates(request, profile).recipes.map(({ name }) => name);
    expect(names.filter((name) => /chicken|salmon|tofu/i.test(name))).toEqual([]);
  });

  test('serves the chosen recipes in order', () => {
    const dinnerIds = ['beef-tacos', 'turkey-chili', 'vegetable-paella'];
    expect(listDinnerIds(planRequest({ dayCount: 3 }, dinnerIds))).toEqual(dinnerIds);
  });

  test('records the model as the selector', () => {
    expect(planRequest({}, ['beef-tacos']).plan?.selector).toBe('model');
  });

  test('drops forbidden and unknown ids', () => {
    const result = planRequest({ dayCount: 1, restrictions: ['vegan'] }, [
      'beef-tacos',
      'unknown-recipe',
      'tempeh-tacos',
    ]);
    expect(listDinnerIds(result)).toEqual(['tempeh-tacos']);
  });

  test('records the built-in selector when no choice is usable', () => {
    expect(planRequest({ restrictions: ['vegan'] }, ['beef-tacos']).plan?.selector).toBe('builtIn');
  });

  test('replaces a dinner that the model repeats', () => {
    const dinnerIds = listDinnerIds(planRequest({ dayCount: 4 }, Array(4).fill('beef-tacos')));
    expect(new Set(dinnerIds).size).toBe(4);
  });

  test('replaces choices that cannot meet the targets', () => {
    const lowProteinIds = ['green-mango-smoothie', 'corn-and-potato-chowder', 'vegetable-paella'];
    const result = planRequest({ dayCount: 1, targets: buildTargets(1800, 170) }, lowProteinIds);
    expect(result.failure).toBeNull();
  });
});
