import { getGenericFood, searchGenericFoods } from '.';
import { macrosSchema } from '../nutrition';
import { listFoods } from './catalog';
import { STAPLES } from './staples';
import FOOD_ROWS from './usdaFoods.generated.json';

function searchNames(query: string): string[] {
  return searchGenericFoods(query, 50).map(({ name }) => name);
}

describe('the generic food catalog', () => {
  test('has a USDA food for every staple', () => {
    expect(STAPLES.filter(([usdaNumber]) => getGenericFood(usdaNumber) === null)).toEqual([]);
  });

  test.each(['id', 'name'] as const)('gives each food its own %s', (field) => {
    const values = listFoods().map((food) => food[field]);
    expect(new Set(values).size).toBe(values.length);
  });

  test('has valid macros and portions for every food', () => {
    const invalidFoods = listFoods()
      .map(({ id }) => getGenericFood(id)!)
      .filter(
        ({ macrosPer100Grams, portions }) =>
          !macrosSchema.safeParse(macrosPer100Grams).success ||
          !portions.every(({ label, grams }) => /^\d/.test(label) && grams > 0),
      );
    expect(invalidFoods).toEqual([]);
  });

  test('gives a staple its plain name, everyday portions and USDA macros', () => {
    expect(getGenericFood('09040')).toMatchObject({
      name: 'Banana',
      macrosPer100Grams: { kcal: 89, protein: 1.1, carbs: 22.8, fat: 0.3, fiber: 2.6 },
      portions: [{ label: '1 medium', grams: 118 }, { label: '1 small' }, { label: '1 large' }],
    });
  });

  test('keeps missing fiber unknown', () => {
    expect(searchGenericFoods('tempeh', 1)[0]?.macrosPer100Grams.fiber).toBeNull();
  });

  test('keeps a measured zero', () => {
    expect(searchGenericFoods('butter', 1)[0]?.macrosPer100Grams.fiber).toBe(0);
  });

  test('returns null for an unknown id', () => {
    expect(getGenericFood('00000')).toBeNull();
  });

  test('stays within its 450 KB bundle budget', () => {
    expect(JSON.stringify(FOOD_ROWS).length).toBeLessThanOrEqual(450_000);
  });

  test('holds only ASCII, which Hermes stores in one byte a character', () => {
    expect(FOOD_ROWS.filter((row) => /[^ -~]/.test(row))).toEqual([]);
  });
});

describe('searchGenericFoods', () => {
  test.each(['egg', 'eggs'])('lists plain egg before eggnog for %s', (query) => {
    const names = searchGenericFoods(query, 500).map(({ name }) => name);
    expect(names.indexOf('Eggnog')).toBeGreaterThan(names.indexOf('Egg, boiled'));
  });

  test.each([
    ['egg', 'Egg, boiled'],
    ['eggs', 'Egg, boiled'],
    ['chiken breast', 'Chicken breast, cooked'],
    ['jalapeno', 'Jalapeno pepper'],
    ['jalapeño', 'Jalapeno pepper'],
    ['ban', 'Banana'],
    ['rice', 'White rice, cooked'],
    ['butter', 'Butter'],
    ['burger', 'Hamburger'],
    ['courgette', 'Zucchini, raw'],
    ['aubergine', 'Eggplant, cooked'],
    ['greek yoghurt', 'Greek yogurt, plain, nonfat'],
    ['fries', 'French fries'],
    ['mac and cheese', 'Macaroni and cheese'],
    ['2% milk', 'Milk, 2%'],
    ['2 eggs', 'Egg, boiled'],
    ['100g oats', 'Oats, dry'],
    ['fresh strawberries', 'Strawberries'],
    ['big mac', "McDonald's, Big Mac"],
  ])('answers %s with %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test('offers no unrelated food for one that the catalog lacks', () => {
    expect(searchNames('sushi')).toEqual([]);
  });
});
