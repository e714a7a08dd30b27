import {
  buildShoppingList,
  formatAmount,
  mealPlanRequestSchema,
  type PlannedDay,
  type PlannedIngredient,
} from '.';
import { buildMealPlanInput } from '../../../test/support/mealPlanInputs';

function buildDay(...overrides: Partial<PlannedIngredient>[]): PlannedDay {
  const ingredients = overrides.map((override): PlannedIngredient => ({
    id: 'onion',
    name: 'Onion',
    aisle: 'produce',
    quantity: 1,
    unit: 'piece',
    grams: 110,
    ...override,
  }));
  const macros = { kcal: 500, protein: 30, carbs: 50, fat: 20, fiber: 8 };
  return {
    meals: [
      {
        recipeId: 'soup',
        name: 'Soup',
        slot: 'lunch',
        minutes: 20,
        ingredients,
        steps: ['Simmer.'],
        macros,
      },
    ],
  };
}

describe('formatAmount', () => {
  test.each([
    [1 / 3, 'cup', '⅓ cup'],
    [1.5, 'cup', '1½ cups'],
    [2, 'tsp', '2 tsp'],
    [3, 'tsp', '1 tbsp'],
    [2, 'slice', '2 slices'],
    [2, 'whole', '2'],
  ] as const)('formats %d %s as %s', (quantity, unit, expected) => {
    expect(formatAmount({ quantity, unit })).toBe(expected);
  });
});

describe('buildShoppingList', () => {
  test.each([
    [[0.5, 0.25, 0.5], 'piece', '2'],
    [[1 / 3, 1 / 3, 2 / 3, 2 / 3], 'cup', '2 cups'],
    [[6, 6, 7], 'oz', '1¼ lb'],
    [[2, 2], 'tsp', '2 tbsp'],
    [[12, 12], 'tsp', '½ cup'],
  ] as const)('totals %j %s as %s', (quantities, unit, expected) => {
    const [section] = buildShoppingList(quantities.map((quantity) => buildDay({ quantity, unit })));
    expect(section?.items.map(formatAmount)).toEqual([expected]);
  });

  test('groups items by aisle in shop order, sorted by name', () => {
    const day = buildDay(
      { id: 'cumin', name: 'Cumin', aisle: 'spices' },
      { id: 'onion', name: 'Onion' },
      { id: 'apple', name: 'Apple' },
    );
    const sections = buildShoppingList([day]).map(({ aisle, items }) => [
      aisle,
      ...items.map(({ name }) => name),
    ]);
    expect(sections).toEqual([
      ['produce', 'Apple', 'Onion'],
      ['spices', 'Cumin'],
    ]);
  });
});

describe('mealPlanRequestSchema', () => {
  const { request } = buildMealPlanInput();

  test('accepts a complete request', () => {
    expect(mealPlanRequestSchema.parse(request)).toEqual(request);
  });

  test.each([
    ['no days', { dayCount: 0 }],
    ['8 days', { dayCount: 8 }],
    ['an unknown restriction', { restrictions: ['keto'] }],
    ['dislikes of 201 characters', { dislikes: 'a'.repeat(201) }],
    ['an unknown target', { targets: { ...request.targets, protein: null } }],
  ])('rejects %s', (_title, overrides) => {
    expect(mealPlanRequestSchema.safeParse({ ...request, ...overrides }).success).toBe(false);
  });
});
