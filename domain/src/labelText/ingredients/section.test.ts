import fc from 'fast-check';
import { extractHeadedSection, extractIngredientSection } from './section';

const LIST = 'Oats, honey, sea salt.';

test.each([
  `INGREDIENTS: ${LIST}`,
  `Ingredients\n${LIST}`,
  `INGREDIENTS\nIngredients: ${LIST}`,
  `lNGREDlEMTS: ${LIST}`,
  `DIENTS: ${LIST}`,
  `Other ingredients: ${LIST}`,
  `MADE FROM: ${LIST}`,
  `Toasted oat bar. Ingredients: ${LIST}`,
  `Toasted oat bar. INGREDIENTS.\n${LIST}`,
  `Ingredients\nContains gluten and milk\nas shown in bold type.\n${LIST}`,
  `Ingredients: (allergens in bold) ${LIST}`,
  `Made with simple\ningredients.\nOats and honey\nIngredients: ${LIST}`,
  `For allergens, see\ningredients in bold.\nIngredients: ${LIST}`,
])('the list is found after the heading in %j', (text) => {
  expect(extractIngredientSection(text)).toBe(LIST);
});

test.each([
  '\nCONTAINS: MILK, SOY.',
  ' May contain peanuts.',
  ' Allergy advice: see ingredients in bold.',
  '\nStore in a cool, dry place.',
  '\nHarbor Mill Baking Company',
  '\nWe hope that you enjoy it.',
  '\n*Organic',
  '\nIngrédients : Avoine, miel, sel de mer.',
  '\nRamuan: Oat, madu, garam laut.',
  '\n\nRaisin Crunch',
])('the list ends before %j', (otherText) => {
  expect(extractIngredientSection(`Ingredients: ${LIST}${otherText}`)).toBe(LIST);
});

test.each([
  'Flour, water. Contains 2% or less of: yeast, salt.',
  'Flour, water. Contains\nless than 2% of the following: yeast, salt.',
  'Almonds, oil\n(may contain one or more of: peanut, canola), salt.',
  'Vinegar, spice extracts\n(contain celery), salt.',
  'Filling: pork, salt.\nDough: flour, water.',
  'Chicken, salt. Sauce\ningredients: corn syrup, soy sauce.',
  'Sugar, FD&C Red No. 40, salt.',
  'Sugar, gelatin. This pack may also have Red 40.',
  'Sugar,\nxqzt wvrbl\nsalt.',
])('all of %j is kept', (list) => {
  expect(extractIngredientSection(`Ingredients: ${list}\nKeep frozen.`)).toBe(list);
});

test.each(['INGREDIENTS: Avoine (65%), miel', 'C2031 Harbor Mill', 'Zutaten: Hafer, Honig'])(
  'a list without a final period ends before %j',
  (otherText) => {
    expect(extractIngredientSection(`Ingredients: Oats, honey\n${otherText}`)).toBe('Oats, honey');
  },
);

test('a heading whose colon reads as a period is found', () => {
  expect(extractHeadedSection('Ingredients.\nOats').section).toBe('Oats');
});

test('a list without a heading is found by its food words', () => {
  expect(
    extractIngredientSection(`Our family has made these since 1952.\n${LIST}\nKeep dry.`),
  ).toBe(LIST);
});

test('of two languages, English is chosen', () => {
  expect(
    extractIngredientSection(`Ingrédients : Avoine, miel, sel de mer.\n\nIngredients: ${LIST}`),
  ).toBe(LIST);
});

test.each([
  '',
  'Best before 12 May\nLot 4471',
  'Nutrition Facts\nTotal Fat 7g\nProtein 1g',
  'Contains: milk, soy, wheat, eggs.',
  'Vitamin D 0mcg, Calcium 0mg, Iron 0mg, Potassium 7mg',
])('no section is found in %j', (text) => {
  expect(extractIngredientSection(text)).toBeNull();
});

test('reading goes on while the text after the list could still continue it', () => {
  expect(extractHeadedSection('Ingredients: Flour, water. Contains\n').isComplete).toBe(false);
});

test('reading goes on while the text after the heading could be a note on allergens', () => {
  expect(
    extractHeadedSection('Ingredients\nContains wheat and milk ingredients as shown\n').isComplete,
  ).toBe(false);
});

test('reading can stop once a statement follows the list', () => {
  expect(extractHeadedSection('Ingredients: Flour, water.\nContains wheat.\n').isComplete).toBe(
    true,
  );
});

test('line breaks never change which ingredients are extracted', () => {
  const ingredient = fc.constantFrom('sugar', 'palm oil', 'Red 40', 'cheese (milk, salt)', 'whey');
  fc.assert(
    fc.property(
      fc.array(ingredient, { minLength: 1 }),
      fc.integer({ min: 15, max: 60 }),
      (ingredients, width) => {
        const list = `${ingredients.join(', ')}.`;
        const wrapped = `Ingredients: ${list} Contains milk.`.replace(
          new RegExp(`(.{1,${width}})(?: |$)`, 'g'),
          '$1\n',
        );
        expect(extractIngredientSection(wrapped)?.replaceAll('\n', ' ')).toBe(list);
      },
    ),
  );
});
