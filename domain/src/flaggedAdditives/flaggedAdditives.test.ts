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

describe('names, aliases and codes', () => {
  const results = DEFAULT_FLAGGED_ADDITIVES.flatMap(({ id, name, aliases, codes }) =>
    [name, ...aliases, ...codes.map((code) => `E${code}`)].map((printedName) => {
      const analysis = analyzeIngredients(`water, ${printedName}, salt`, DEFAULT_FLAGGED_ADDITIVES);
      return { id, printedName, flaggedIds: analysis.flaggedIngredientIds };
    }),
  );

  test('each flags its own entry', () => {
    expect(results.filter(({ id, flaggedIds }) => !flaggedIds.includes(id))).toEqual([]);
  });

  test('only those that name two additives flag a second entry', () => {
    const ambiguous = results.filter(({ flaggedIds }) => flaggedIds.length > 1);
    expect(ambiguous.map(({ printedName }) => printedName)).toEqual([
      'bleached bromated flour',
      'bleached bromated',
      'bleached and bromated',
      'octyl and dodecyl gallate',
    ]);
  });
});
