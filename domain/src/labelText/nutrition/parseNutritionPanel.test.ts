import fc from 'fast-check';
import { nutritionFactsSchema } from '../../nutrition';
import { isNutritionPanelComplete, parseNutritionPanel } from './parseNutritionPanel';

const MACROS = { kcal: 170, protein: 4, carbs: 25, fat: 6, fiber: 2 };

const US_PANEL = `Nutrition Facts
8 servings per container
Serving size\t1 bar (40g)
Amount per serving
Calories 170\tCalories from Fat 50
Total Fat 6g\t8%
Saturated Fat 1g\t5%
Trans Fat 0g
Sodium 95mg\t4%
Total Carbohydrate 25g\t9%
Dietary Fiber 2g\t7%
Protein 4g`;

const UK_PANEL = `Typical values\tPer 100g\tPer bar (40g)\t%RI
Energy\t1778kJ\t711kJ
425kcal\t170kcal\t9%
Fat\t15.0g\t6.0g\t9%
of which saturates\t2.5g\t1.0g\t5%
Carbohydrate\t62.5g\t25.0g
Fibre\t5.0g\t2.0g
Protein\t10.0g\t4.0g`;

const PANELS = {
  US: US_PANEL,
  UK: UK_PANEL,
  'US with a daily values table': `${US_PANEL}\nCalories: 2,000 2,500\nTotal Fat Less than 65g 80g`,
  'US with large calories': US_PANEL.replace(/\nCalories.*/, '\t170\nCalories'),
  'bilingual US': `Serving size/Tamaño por ración\n(1.4 oz/40g)\nCalories/Calorías 170\nTotal Fat/Grasa Total 6g
Total Carbohydrate/Total de Carbohidratos 25g\nDietary Fiber/Fibra Dietética 2g\nProtein/Proteínas 4g`,
  'US dual-column': `Serving size 1 bar (40g)\nPer serving\tPer container\nCalories\t170\t340
Total Fat\t6g\t8%\t12g\t15%\nTotal Carb.\t25g\t9%\t50g\t18%\nDietary Fiber\t2g\t7%\t4g\t14%\nProtein\t4g\t8g`,
  linear: `Nutrition Facts Serv. Size: 1 bar (40g), Amount Per Serving: Calories 170, Total Fat
6g (8% DV), Sat. Fat 1g (5% DV), Total Carb. 25g (9% DV), Fiber 2g, Protein 4g.`,
  Canadian: `Per 1 bar (40 g) / pour 1 barre (40 g)\nCalories / Calories 170\nFat / Lipides 6 g\t8 %
Carbohydrate / Glucides 25 g\nFibre / Fibres 2 g\t7 %\nProtein / Protéines 4 g`,
  Australian: `Serving size: 40g\nPer serve\tPer 100g\nEnergy\t711kJ\t1778kJ\nProtein\t4.0g\t10.0g
Fat, total\t6.0g\t15.0g\nCarbohydrate\t25.0g\t62.5g\nDietary fibre\t2.0g\t5.0g`,
  'EU with decimal commas': `Per 100 g\tPer portion (40 g)\nEnergy 1778 kJ / 425 kcal\t711 kJ / 170 kcal
Fat\t15,0 g\t6,0 g\nCarbohydrate\t62,5 g\t25,0 g\nFibre\t5,0 g\t2,0 g\nProtein\t10,0 g\t4,0 g`,
  'EU with paired energy': UK_PANEL.replace(/Energy.*\n.*/, 'Energy (kJ/kcal)\t1778/425\t711/170'),
  'Canadian with a wrapped serving': `Per 2 shells and\n1 pouch (40 g)\nCalories 170\nFat 6 g
Carbohydrate 25 g\nFibre 2 g\nProtein 4 g`,
  'unit column read as 9': `Serve size 40 g\nPer 100g\nEnergy\tkcal\t425\nProtein\t9\t10
Carbohydrate\t9\t62.5\nFibre\t9\t5\nFat\t9\t15`,
  'per 100 g with a percent column': `Per 100g\t%RDA per serve\nEnergy (kcal)\t425\t8.5\nProtein (g)\t10
Carbohydrate (g)\t62.5\nDietary fibre (g)\t5\nTotal fat (g)\t15\t9.0\nServe size = 40 g`,
};

const parseMacros = (text) => parseNutritionPanel(text)?.macrosPerServing;

test.each(Object.entries(PANELS))('a %s panel gives the values of one serving', (_, panel) => {
  expect(parseNutritionPanel(panel)).toMatchObject({ servingGrams: 40, macrosPerServing: MACROS });
});

test('the serving keeps its printed description', () => {
  expect(parseNutritionPanel(US_PANEL).servingSize).toBe('1 bar (40g)');
});

test('the serving is read from the second row of a column heading', () => {
  const panel = UK_PANEL.replace('Per bar (40g)\t%RI', 'Per serve\t%RI\n(40g)');
  expect(parseNutritionPanel(panel).servingSize).toBe('40g');
});

test('a panel without a serving is read for 100 g', () => {
  expect(parseNutritionPanel('Per 100 g\nEnergy 1046 kJ')).toMatchObject({
    servingSize: '100 g',
    macrosPerServing: { kcal: 250 },
  });
});

test('the column heading of a second panel does not apply to the first', () => {
  const firstPanel = US_PANEL.replace('Amount per serving\n', '');
  expect(parseMacros(`${firstPanel}\nNutrition Information\nPer 100g`)).toEqual(MACROS);
});

test('values that supplement facts omit are unknown', () => {
  expect(
    parseMacros(
      'Supplement Facts\nServing Size 2 Gummies\nCalories\t15\nTotal Carbohydrate\t4 g\t1%',
    ),
  ).toEqual({
    kcal: 15,
    protein: null,
    carbs: 4,
    fat: null,
    fiber: null,
  });
});

test.each([
  ['a g read as 9', US_PANEL.replace('Fat 6g', 'Fat 69')],
  ['a misspelled name', US_PANEL.replace('Protein', 'Proteln')],
  ['a lost decimal point', UK_PANEL.replace('6.0g', '60g')],
  ['a speck read as a period', UK_PANEL.replace('Fat', 'Fat (g).')],
  ['a rule read as a bracket', UK_PANEL.replace('\t15.0g', '\t[15.0g')],
  [
    'a column heading beside the calories',
    US_PANEL.replace('Calories from Fat 50', '% Daily Value'),
  ],
  ['a total below its name', UK_PANEL.replace('Fat\t', 'Fat\n- total\t')],
  ['a 1 read as l', US_PANEL.replace(/\nCalories.*/, '\nEnergy 71l kJ')],
  ['a name without its start', US_PANEL.replace('Total Carbohydrate', 'Bhydrate')],
  ['a lost slash before a translation', US_PANEL.replace('Total Fat', 'Fat Lipides')],
  ['a translation in another script', US_PANEL.replace('Protein', 'Protein/c2t #n')],
  ['an illegible name of the calories', US_PANEL.replace(/\nCalories.*/, '\nPies\t170')],
  ['a broken "Calories from Fat"', US_PANEL.replace('Calories from Fat', 'Cal\tFat')],
  ['a space between thousands', UK_PANEL.replace(/Energy.*\n.*/, 'Energy (kJ)\t1 778\t711')],
  ['a lost cell for 100 g', UK_PANEL.replace('\t10.0g', '\t')],
  ['a lost energy cell for 100 g', UK_PANEL.replace('425kcal\t', '')],
  ['a lost serving cell', UK_PANEL.replace('\t25.0g', '')],
])('%s is repaired', (_, panel) => {
  expect(parseMacros(panel)).toEqual(MACROS);
});

test('an amount of 9 is not taken for a unit', () => {
  const panel = 'Serve size 40 g\nGrams\tPer 100g\tPer serve\nProtein\t9\t3.6\nFat\t15\t6';
  expect(parseMacros(panel).protein).toBe(3.6);
});

test('a value that contradicts the energy is unknown', () => {
  expect(parseMacros(US_PANEL.replace('25g', '85g')).carbs).toBeNull();
});

test('fiber that contradicts its daily value is unknown', () => {
  expect(parseMacros(US_PANEL.replace('Fiber 2g', 'Fiber 8g')).fiber).toBeNull();
});

test('a name that wraps with its translations keeps its amounts', () => {
  const panel = UK_PANEL.replace('Fibre\t', 'Fibre/fibre alimen-\ntaire (g)\t');
  expect(parseMacros(panel).fiber).toBe(2);
});

test('a bilingual name without an amount does not take that of the next row', () => {
  expect(parseMacros('Calories 90\nFibre/\nSugars/Sucres 5 g').fiber).toBeNull();
});

test('a figure without a name is not the calories when it contradicts the nutrients', () => {
  expect(parseMacros(US_PANEL.replace(/\nCalories.*/, '\nPies\t340')).kcal).toBeNull();
});

test('an upper bound is unknown', () => {
  expect(parseMacros(US_PANEL.replace('Fiber 2g\t7%', 'Fiber <1g\t3%')).fiber).toBeNull();
});

test('text without a panel gives no facts', () => {
  expect(parseNutritionPanel('Ingredients: milk fat, soy protein, salt.')).toBeNull();
});

test('a panel is complete after its last value', () => {
  expect(isNutritionPanelComplete(US_PANEL)).toBe(true);
});

test('a panel is complete although a value is a bound', () => {
  expect(isNutritionPanelComplete(US_PANEL.replace('Fiber 2g\t7%', 'Fiber <1g\t3%'))).toBe(true);
});

test('a panel that lacks a value is complete once prose follows it', () => {
  const prose = 'Made by Harbor Mill\nKeep cool\nOnce opened\neat soon';
  expect(isNutritionPanelComplete(US_PANEL.replace('Protein 4g', prose))).toBe(true);
});

test('a panel is incomplete while a value may still follow', () => {
  expect(isNutritionPanelComplete(US_PANEL.replace('Protein 4g', ''))).toBe(false);
});

test('every consistent panel is read exactly', () => {
  const grams = fc.nat(60);
  fc.assert(
    fc.property(grams, grams, grams, (protein, carbs, fat) => {
      const kcal = 4 * protein + 4 * carbs + 9 * fat;
      const panel = `Serving size 1 bowl (250g)\nCalories ${kcal}\nTotal Fat ${fat}g\nTotal Carbohydrate ${carbs}g\nProtein ${protein}g`;
      expect(parseMacros(panel)).toEqual({ kcal, protein, carbs, fat, fiber: null });
    }),
  );
});

test('any arrangement of panel text gives valid facts or none', () => {
  const fragment = fc.constantFrom(...Object.values(PANELS).join(' ').split(' '));
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 40 }), (fragments) => {
      const facts = parseNutritionPanel(fragments.join(' '));
      expect(nutritionFactsSchema.nullable().safeParse(facts).success).toBe(true);
    }),
  );
});
