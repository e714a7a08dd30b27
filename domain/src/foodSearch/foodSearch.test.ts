import { createFoodSearch, listServings, shouldAskForNutrition } from '.';
import { buildTestEntry } from '../../../test/support/meals';
import { buildTestProduct, TEST_NUTRITION } from '../../../test/support/products';
import { getGenericFood } from '../genericFoods';
import { convertGenericFood, convertProduct } from '../meals';

const banana = getGenericFood('09040');
const oatBar = buildTestProduct({ nutrition: TEST_NUTRITION });
const oatBake = { id: 'bake', name: 'Oat bake', ...TEST_NUTRITION };

const createSearch = (personalFoods = {}) =>
  createFoodSearch({ recentEntries: [], ownFoods: [], cachedProducts: [], ...personalFoods });
const listNames = (results) => results.map(({ portion }) => portion.name);

test.each([
  ['egg', /^Egg, /],
  ['eggs', /^Egg, /],
  ['chiken breast', /^Chicken breast/],
  ['jalapeno', /^Jalape[nñ]o/],
])('the first result for "%s" matches %s', (query, expected) => {
  expect(listNames(createSearch().searchFoods(query, 'all', []))[0]).toMatch(expected);
});

test('one search covers own foods, generic foods and shared products', () => {
  const results = createSearch({ ownFoods: [oatBake] }).searchFoods('oat', 'all', [oatBar]);
  expect(listNames(results)).toEqual(expect.arrayContaining(['Oat bake', 'Oats, dry', 'Oat bar']));
});

test.each([
  ['own', 'Oat bake'],
  ['products', 'Oat bar'],
  ['recent', 'Oat soup'],
])('the %s filter leaves only %s', (filter, expected) => {
  const search = createSearch({
    ownFoods: [oatBake],
    recentEntries: [buildTestEntry({ name: 'Oat soup' })],
  });
  expect(listNames(search.searchFoods('oat', filter, [oatBar]))).toEqual([expected]);
});

test('the arrival of shared products does not move the top rows', () => {
  const listTopResults = (products) =>
    createSearch().searchFoods('oat', 'all', products).slice(0, 4);
  expect(listTopResults([oatBar])).toEqual(listTopResults([]));
});

test('a recent food that matches only as a typo ranks below an exact generic food', () => {
  const search = createSearch({ recentEntries: [buildTestEntry({ name: 'Beef stew' })] });
  expect(listNames(search.searchFoods('beer', 'all', []))[0]).toMatch(/^Beer/);
});

test('a scanned product is found without the server', () => {
  expect(
    listNames(createSearch({ cachedProducts: [oatBar] }).searchFoods('hillmill', 'all', []))[0],
  ).toBe('Oat bar');
});

test('a new user is offered common foods', () => {
  expect(listNames(createSearch().searchFoods('', 'all', []))).toContain('Banana');
});

test('a generic food is offered in its last household portion', () => {
  const entry = buildTestEntry({ ...convertGenericFood(banana, banana.portions[2]), servings: 2 });
  const [result] = createSearch({ recentEntries: [entry] }).searchFoods('banana', 'all', []);
  expect(result.portion).toMatchObject({ servingSize: '1 large', servings: 2 });
});

test('a corrected product is offered with its new values and its last amount', () => {
  const entry = buildTestEntry({ productId: oatBar.id, servings: 2 });
  const [result] = createSearch({ recentEntries: [entry], cachedProducts: [oatBar] }).searchFoods(
    '',
    'recent',
    [],
  );
  expect(result.portion).toMatchObject({ macros: TEST_NUTRITION.macrosPerServing, servings: 2 });
});

describe('a product without nutrition', () => {
  const food = convertProduct(buildTestProduct());
  const entry = buildTestEntry({ productId: food.productId });

  test.each([
    [[], true],
    [[entry], false],
  ])('asks for it only before its first entry (case %#)', (recentEntries, expected) => {
    expect(shouldAskForNutrition(createSearch({ recentEntries }).getResult(food))).toBe(expected);
  });

  test('reuses the values that were typed for its last entry', () => {
    expect(createSearch({ recentEntries: [entry] }).getResult(food).portion.macros).toEqual(
      entry.macros,
    );
  });
});

test('a serving that the catalog no longer lists stays selectable', () => {
  const food = convertGenericFood(banana, { label: '1 bunch', grams: 700 });
  expect(listServings(food).map(({ servingSize }) => servingSize)).toEqual([
    '1 bunch',
    '1 medium',
    '1 small',
    '1 large',
  ]);
});
