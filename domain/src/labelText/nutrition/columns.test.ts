import { parseNutritionPanel } from './parseNutritionPanel';

const DUAL_COLUMN_PANEL = `Serving size 1 cup (200g)
Per serving\tPer container
Calories\t170\t340
Total Fat\t6g\t8%\t12g\t15%
Total Carb.\t25g\t9%\t50g\t18%
Protein\t4g\t8g`;

const parseMacros = (text) => parseNutritionPanel(text)?.macrosPerServing;

test('the container column is not the serving, although their ratio is that to 100 g', () => {
  expect(parseMacros(DUAL_COLUMN_PANEL).kcal).toBe(170);
});

test.each([
  ['empty', 'Protein\t\t8g'],
  ['a unit without digits', 'Protein\tg\t8g'],
])('the second column does not replace a serving cell that is %s', (_, row) => {
  expect(parseMacros(DUAL_COLUMN_PANEL.replace(/Protein.*/, row)).protein).toBeNull();
});

test('a single energy amount is unknown when it may be of either column', () => {
  const panel = `Serving size 60g\nPer serving\tPer 100g\n400 kcal
Fat\t6g\t10g\nCarbohydrate\t30g\t50g`;
  expect(parseMacros(panel).kcal).toBeNull();
});

test('a value is unknown when its columns conflict and the energy fits both', () => {
  const panel = `Serving size 40g\nPer 100g\tPer serving\nEnergy\t425kcal\t170kcal
Fat\t15g\t6g\nCarbohydrate\t62.5g\t25g\nProtein\t10.0g\t1.0g`;
  expect(parseMacros(panel).protein).toBeNull();
});

test('a block without its column headings gives no values for 100 g', () => {
  const panel = `Per 100g\tTotal Fat\t6.0g\t15.0g\n425 kcal\tCarbohydrate\t25.0g\t62.5g`;
  expect(parseNutritionPanel(panel)).toBeNull();
});

test('one row with both amounts identifies the columns', () => {
  const panel = 'Serving size 40g\nPer 100g\tTotal Fat\t6.0g\t15.0g';
  expect(parseMacros(panel).fat).toBe(6);
});

test('a weight in a heading is the serving when the ratio of the columns agrees', () => {
  const panel = '100 g\tpar portion/\npor porcao 40 g\nEnergy\t425kcal\t170kcal\nFat\t15g\t6g';
  expect(parseNutritionPanel(panel)).toMatchObject({
    servingSize: '40 g',
    macrosPerServing: { kcal: 170 },
  });
});
