import { isNutritionText, namesNutritionFact, startsWithNutrient } from './rowNames';

test('"Calories from Fat" does not mark the column of names', () => {
  expect(startsWithNutrient('Calories from Fat 60')).toBe(false);
});

test.each([
  ['Serving size', true],
  ['Total Fat 6g', true],
  ['Saturated Fat 1g', false],
  ['Total Sugars 9g', false],
])('whether %j names a fact that the app uses is %s', (text, expected) => {
  expect(namesNutritionFact(text)).toBe(expected);
});

test('a nutrient among ingredients is not nutrition text', () => {
  expect(isNutritionText('Yeast), Nutrient')).toBe(false);
});

test('an address is not nutrition text, although it has digits', () => {
  expect(isNutritionText('19 Harbor Road')).toBe(false);
});
