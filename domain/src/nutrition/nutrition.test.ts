import { nutritionFormSchema, scaleMacros, sumMacros, toNutritionForm, UNKNOWN_MACROS } from '.';

const parseForm = (fields) => nutritionFormSchema.parse({ ...toNutritionForm(null), ...fields });

test('400 kcal per 100 g is 120 kcal in a 30 g serving', () => {
  const facts = parseForm({ basis: 'per100Grams', energy: '400', servingGrams: '30' });
  expect(facts.macrosPerServing.kcal).toBe(120);
});

test('values per 100 g without a serving weight make a 100 g serving', () => {
  const facts = parseForm({ basis: 'per100Grams', energy: '400', servingSize: '1 bar' });
  expect(facts).toMatchObject({ servingSize: '100 g', servingGrams: 100 });
});

test('1046 kJ is 250 kcal', () => {
  expect(parseForm({ energy: '1046', energyUnit: 'kJ' }).macrosPerServing.kcal).toBe(250);
});

test('a form without any value is rejected', () => {
  expect(() => parseForm({})).toThrow('nutritionEmpty');
});

test('a value that is not a number is reported at its field', () => {
  const result = nutritionFormSchema.safeParse({ ...toNutritionForm(null), fat: 'lots' });
  expect(result.error.issues).toMatchObject([{ path: ['fat'], message: 'numberInvalid' }]);
});

test('scaling keeps an unknown value unknown', () => {
  expect(scaleMacros({ ...UNKNOWN_MACROS, kcal: 100 }, 2)).toMatchObject({
    kcal: 200,
    fiber: null,
  });
});

test('a sum skips unknown values', () => {
  expect(sumMacros([{ ...UNKNOWN_MACROS, fiber: 3 }, UNKNOWN_MACROS])).toMatchObject({
    fiber: 3,
    fat: null,
  });
});
