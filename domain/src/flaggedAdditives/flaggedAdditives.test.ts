import { DEFAULT_FLAGGED_ADDITIVES } from '.';
import { analyzeIngredients } from '../ingredients';
import { flaggedAdditiveSchema } from '../products';

test('the default list has 50 distinct entries', () => {
  expect(new Set(DEFAULT_FLAGGED_ADDITIVES.map(({ id }) => id)).size).toBe(50);
});

test('an admin can save each default entry unchanged', () => {
  expect(flaggedAdditiveSchema.array().parse(DEFAULT_FLAGGED_ADDITIVES)).toEqual(
    DEFAULT_FLAGGED_ADDITIVES,
  );
});

test('each name, alias and code flags its own entry only', () => {
  const ambiguousNames = DEFAULT_FLAGGED_ADDITIVES.flatMap(({ id, name, aliases, codes }) =>
    [name, ...aliases, ...codes.map((code) => `E${code}`)].filter((printedName) => {
      const analysis = analyzeIngredients(`water, ${printedName}, salt`, DEFAULT_FLAGGED_ADDITIVES);
      return analysis.flaggedIngredientIds.join() !== id;
    }),
  );
  expect(ambiguousNames).toEqual([]);
});
