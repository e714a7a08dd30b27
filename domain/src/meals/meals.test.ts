import {
  buildPortion,
  getDailyAverage,
  getDayTotals,
  getDefaultSlot,
  getPortionMacros,
  listAdditiveOccurrences,
  listRecentEntries,
  listTrendDays,
  manualFoodFormSchema,
  mealEntrySchema,
  resizePortion,
  servingsSchema,
  stepAmount,
} from '.';
import { buildTestEntry, TEST_FOOD } from '../../../test/support/meals';
import { setTimeZone } from '../../../test/support/timeZone';
import { DAY_MS, listLocalDates } from '../dates';
import { createDecimalTextSchema } from '../numbers';

describe('amounts', () => {
  const servingsTextSchema = createDecimalTextSchema(servingsSchema);

  test.each([
    ['1,5', 1.5],
    ['½', 0.5],
    ['1/2', 0.5],
    ['0.25', 0.25],
    ['20', 20],
  ])('servings typed as %s are %d', (text, expected) => {
    expect(servingsTextSchema.parse(text)).toBe(expected);
  });

  test.each(['-3', '1,5,2', '', '0.2', '21'])('servings typed as "%s" are refused', (text) => {
    expect(servingsTextSchema.safeParse(text).success).toBe(false);
  });

  test('10 g of a food listed per 100 g is a valid entry', () => {
    const entry = resizePortion(buildTestEntry({ servingGrams: 100 }), {
      value: 10,
      unit: 'grams',
    });
    expect(getPortionMacros(mealEntrySchema.parse(entry)).kcal).toBe(30);
  });

  test('an entry of 0.1 servings is invalid', () => {
    expect(mealEntrySchema.safeParse(buildTestEntry({ servings: 0.1 })).success).toBe(false);
  });

  test('grams do not resize a food without a serving weight', () => {
    const portion = buildPortion({ ...TEST_FOOD, servingGrams: null }, 'search');
    expect(resizePortion(portion, { value: 50, unit: 'grams' })).toEqual(portion);
  });

  test.each([
    [1, 'servings', 1, 2],
    [1, 'servings', -1, 0.75],
    [1.5, 'servings', -1, 1],
    [0.25, 'servings', -1, 0.25],
    [20, 'servings', 1, 20],
    [118, 'grams', 1, 120],
    [10, 'grams', -1, 1],
  ])('%d %s stepped by %d is %d', (value, unit, direction, expected) => {
    expect(stepAmount({ value, unit }, direction)).toBe(expected);
  });
});

describe('day totals', () => {
  const bar = buildTestEntry({
    servings: 3,
    additiveIds: ['e129', 'e322'],
    flaggedIngredientIds: ['e129'],
  });

  test('macros are multiplied by servings', () => {
    expect(getDayTotals([bar, buildTestEntry({ servings: 0.5 })]).macros.kcal).toBe(1050);
  });

  test('additives and flags count once for each entry', () => {
    expect(getDayTotals([bar, bar])).toMatchObject({ additiveCount: 4, flagCount: 2 });
  });

  test('each additive is listed once, with its entries', () => {
    expect(listAdditiveOccurrences([bar, buildTestEntry(), bar])).toEqual([
      { additiveId: 'e129', isFlagged: true, entries: [bar, bar] },
      { additiveId: 'e322', isFlagged: false, entries: [bar, bar] },
    ]);
  });
});

test.each([
  [7, 'breakfast'],
  [12, 'lunch'],
  [16, 'snack'],
  [19, 'dinner'],
  [23, 'snack'],
])('at hour %d the default slot is %s', (hour, expected) => {
  expect(getDefaultSlot(new Date(2027, 0, 10, hour).getTime())).toBe(expected);
});

describe('recent foods', () => {
  test('a product logged three times is one row with the last amount', () => {
    const entries = [1, 3, 2].map((servings, index) =>
      buildTestEntry({ productId: 'bar', servings, loggedAt: index }),
    );
    expect(listRecentEntries(entries, 'lunch')).toMatchObject([{ servings: 2 }]);
  });

  test('the usual food of a slot ranks above a newer food of another slot', () => {
    const oats = buildTestEntry({ name: 'Oats', slot: 'breakfast', loggedAt: 0 });
    const pasta = buildTestEntry({ name: 'Pasta', slot: 'dinner', loggedAt: 2 * DAY_MS });
    expect(listRecentEntries([pasta, oats], 'breakfast')).toEqual([oats, pasta]);
  });
});

describe('quick add', () => {
  const form = { name: '', kcal: '', protein: '10', carbs: '20', fat: '5', fiber: '' };

  test('empty calories are derived from protein, carbs and fat', () => {
    expect(manualFoodFormSchema.parse(form).macros.kcal).toBe(165);
  });

  test('empty calories stay unknown when a macronutrient is missing', () => {
    expect(manualFoodFormSchema.parse({ ...form, fat: '' }).macros.kcal).toBeNull();
  });
});

describe('trends', () => {
  const dates = ['2027-03-13', '2027-03-14', '2027-03-15'];

  test('a 23-hour day appears once', () => {
    setTimeZone('America/Los_Angeles');
    expect(listTrendDays([], listLocalDates('2027-03-13', 3)).map(({ date }) => date)).toEqual(
      dates,
    );
  });

  test('the average leaves out today and days without entries', () => {
    const entries = [
      buildTestEntry({ date: '2027-03-13', servings: 6 }),
      buildTestEntry({ date: '2027-03-15' }),
    ];
    expect(getDailyAverage(listTrendDays(entries, dates), 'kcal', '2027-03-15')).toBe(1800);
  });

  test('today is the average while it is the only logged day', () => {
    const days = listTrendDays([buildTestEntry({ date: '2027-03-15' })], dates);
    expect(getDailyAverage(days, 'kcal', '2027-03-15')).toBe(300);
  });
});
