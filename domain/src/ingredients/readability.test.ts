import { detectLanguage, findIngredientsProblem, readableIngredientsSchema } from '.';

test.each([
  'Water',
  'Organic rolled oats.',
  'Shilajit resin',
  'Chocolate, natural flavor',
  'E330',
  'Whey protein 80%, fat reduced cocoa 5%',
  'Ashwagandha (Withania somnifera), Rhodiola rosea, Bacopa monnieri',
  'L-citrulline, beta-alanine, betaine, taurine, theacrine, huperzine A',
  'Creatine: 5 g\nTaurine: 1 g',
  'Serving size 1. Amount per serving: vitamin D 25 mcg, 125% daily value. Other ingredients: gelatin',
  'Farine de blé, sucre, huile de tournesol, sel',
  'Sugar, wheat flour, milk. Azúcar, harina de trigo, leche. Zucker, Weizenmehl, Milch.',
])('%j can be scored', (text) => {
  expect(findIngredientsProblem(text)).toBeNull();
});

test.each(['', ' \n', '12345', '...', 'Ingredients:', 'N/A', 'see label', 'May contain nuts.'])(
  '%j names no ingredient',
  (text) => {
    expect(findIngredientsProblem(text)).toBe('ingredientsEmpty');
  },
);

test.each([
  'Nutrition Facts Serving size 1 bar (40g) Calories 190 Total Fat 7g Sodium 140mg Protein 4g',
  'Energy 1046 kJ, fat 3 g, of which saturates 1 g, carbohydrate 52 g, salt 1.7 g',
  'Protein 5g, Fat 3g, Sugars 10g',
])('%j is a nutrition panel', (text) => {
  expect(findIngredientsProblem(text)).toBe('ingredientsNutritionPanel');
});

test.each([
  'Azúcar, chocolate, dióxido de titanio, rojo 40',
  'Zucker, Weizenmehl, Farbstoff Titandioxid',
  'Zucchero, farina di frumento',
  'Water, suiker, zout',
  'Đường, bột mì, dầu thực vật, muối, phẩm màu',
  'сахар, мука',
  '砂糖、小麦粉、着色料',
])('%j is in a language that the aliases do not cover', (text) => {
  expect(findIngredientsProblem(text)).toBe('ingredientsLanguage');
});

test('the limit is 10,000 characters', () => {
  expect(findIngredientsProblem(''.padEnd(10_000, 'oats, '))).toBeNull();
  expect(findIngredientsProblem(''.padEnd(10_001, 'oats, '))).toBe('ingredientsTooLong');
});

test('French is told from English', () => {
  expect(['sucre, lait', 'sugar, milk'].map(detectLanguage)).toEqual(['french', 'english']);
});

test('a form field reports the problem as its message', () => {
  expect(readableIngredientsSchema.safeParse(' ').error.issues).toMatchObject([
    { message: 'ingredientsEmpty' },
  ]);
});
