import { INGREDIENTS, listPortions, listRecipes, meetsRestrictions, type Recipe } from '.';
import { RESTRICTIONS } from '../accounts';
import { formatAmount } from '../mealPlans';
import { MEAL_SLOTS } from '../nutrition';

const recipes = listRecipes();
const servedIngredients = recipes.flatMap(listPortions).flatMap(({ meal }) => meal.ingredients);

function getRecipe(name: string): Recipe {
  return recipes.find((recipe) => recipe.name === name)!;
}

describe('the recipe catalog', () => {
  test('has at least 110 recipes', () => {
    expect(recipes.length).toBeGreaterThanOrEqual(110);
  });

  test('gives each recipe its own id', () => {
    expect(new Set(recipes.map(({ id }) => id)).size).toBe(recipes.length);
  });

  test('uses every ingredient', () => {
    expect(new Set(servedIngredients.map(({ id }) => id))).toEqual(
      new Set(Object.keys(INGREDIENTS)),
    );
  });

  test('lists the main protein of a recipe among its ingredients', () => {
    const invalidRecipes = recipes.filter(
      ({ mainProtein, ingredients }) =>
        mainProtein && ingredients.every(({ id }) => id !== mainProtein),
    );
    expect(invalidRecipes).toEqual([]);
  });

  test('computes macros from the USDA values of the ingredients', () => {
    // 182 g of apple at 52 kcal per 100 g, and 16 g of peanut butter at 598.
    expect(getRecipe('Apple with peanut butter').macros.kcal).toBe(190);
  });

  test.each([
    ['breakfast', 330, 500],
    ['lunch', 430, 620],
    ['dinner', 500, 680],
    ['snack', 140, 250],
  ])('keeps a written %s between %d and %d kcal', (slot, minKcal, maxKcal) => {
    const outliers = recipes
      .filter((recipe) => recipe.slot === slot)
      .filter(({ macros }) => macros.kcal < minKcal || macros.kcal > maxKcal);
    expect(outliers.map(({ name }) => name)).toEqual([]);
  });

  test.each(MEAL_SLOTS)('keeps at least 7 %s recipes under every restriction at once', (slot) => {
    const allowedRecipes = recipes.filter(
      (recipe) => recipe.slot === slot && meetsRestrictions(recipe, RESTRICTIONS),
    );
    expect(allowedRecipes.length).toBeGreaterThanOrEqual(7);
  });
});

describe('meetsRestrictions', () => {
  test.each([
    ['gluten', 'soy sauce', 'Beef and broccoli'],
    ['soy', 'soy sauce', 'Beef and broccoli'],
    ['gluten', 'oats', 'Apple and cinnamon oatmeal'],
    ['fish', 'fish sauce', 'Shrimp pad Thai'],
    ['sesame', 'hummus', 'Hummus with carrot and cucumber'],
    ['sesame', 'a bun', 'Burger with sweet potato wedges'],
    ['dairy', 'a bun', 'Burger with sweet potato wedges'],
    ['egg', 'mayonnaise', 'Chicken salad pita with grapes'],
    ['treeNut', 'pesto', 'Pesto chicken pasta'],
    ['vegetarian', 'Parmesan', 'Creamy mushroom and pea rice'],
    ['pork', 'ham', 'Ham and egg muffin'],
  ] as const)('applies the %s restriction to %s', (restriction, _ingredient, recipeName) => {
    expect(meetsRestrictions(getRecipe(recipeName), [restriction])).toBe(false);
  });

  test.each([
    ['pescatarian', ['fish', 'shellfish', 'dairy', 'egg', 'honey']],
    ['vegetarian', ['dairy', 'egg', 'honey']],
    ['vegan', []],
  ] as const)('of the animal products, a %s diet allows only %j', (restriction, expectedTags) => {
    const animalTags = ['meat', 'rennet', 'fish', 'shellfish', 'dairy', 'egg', 'honey'] as const;
    const allowedTags = animalTags.filter((tag) =>
      meetsRestrictions({ ...recipes[0]!, tags: new Set([tag]) }, [restriction]),
    );
    expect(allowedTags).toEqual(expectedTags);
  });
});

describe('listPortions', () => {
  test('uses only amounts that a cook can measure', () => {
    const amounts = [...new Set(servedIngredients.map(formatAmount))];
    expect(amounts.filter((amount) => !/^\d*[¼⅓½⅔¾]?( [a-z]+)?$/.test(amount))).toEqual([]);
  });

  test('serves one to four whole eggs', () => {
    const eggs = servedIngredients.filter(({ id }) => id === 'egg');
    expect(new Set(eggs.map(({ quantity }) => quantity))).toEqual(new Set([1, 2, 3, 4]));
  });

  test('serves at most 10 oz of meat or fish', () => {
    const meats = servedIngredients.filter(({ aisle }) => aisle === 'meatAndFish');
    expect(Math.max(...meats.map(({ quantity }) => quantity))).toBe(10);
  });
});
