import { ADDITIVES, findAdditive } from '.';
import { analyzeIngredients } from '../ingredients';

test('the catalog has 300 or more distinct additives', () => {
  expect(new Set(ADDITIVES.map(({ id }) => id)).size).toBe(ADDITIVES.length);
  expect(ADDITIVES.length).toBeGreaterThanOrEqual(300);
});

test('each label name and code identifies its own additive only', () => {
  const ambiguousNames = ADDITIVES.flatMap(({ id, labelNames, codes }) =>
    [...labelNames, ...codes.map((code) => `INS ${code}`)].filter(
      (name) => analyzeIngredients(name, []).additiveIds.join() !== id,
    ),
  );
  expect(ambiguousNames).toEqual([]);
});

test('an id gives the name and the function', () => {
  expect(findAdditive('e300')).toMatchObject({ name: 'Ascorbic acid', function: 'antioxidant' });
});
