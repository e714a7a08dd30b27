import { isPlausiblePlate } from '.';

const buildItem = (grams, kcal, protein, carbs, fat) => ({
  name: 'Food',
  grams,
  macros: { kcal, protein, carbs, fat, fiber: 0 },
});

test.each([
  ['olive oil', buildItem(14, 124, 0, 0, 14)],
  ['spinach', buildItem(100, 23, 2.9, 3.6, 0.4)],
  ['wine', buildItem(150, 125, 0, 4, 0)],
])('%s is plausible', (_, item) => {
  expect(isPlausiblePlate([item])).toBe(true);
});

test.each([
  ['more protein than weight', [buildItem(50, 320, 80, 0, 0)]],
  ['too little energy for its fat', [buildItem(100, 50, 0, 0, 40)]],
  ['energy without nutrients', [buildItem(100, 900, 1, 1, 1)]],
  ['more food than one meal', Array(3).fill(buildItem(2000, 800, 0, 200, 0))],
])('a plate with %s is implausible', (_, items) => {
  expect(isPlausiblePlate(items)).toBe(false);
});
