import type { Restriction } from '../accounts';
import { createLazyGetter } from '../memoization';
import { formatIngredientName } from './listIngredients';
import { buildNameIndex, createOverlapTest, findAllNames, removeOverlaps } from './nameIndex';
import { removeNegated } from './negation';
import { findStatements } from './statements';
import { tokenizeLabel } from './tokens';
import { RESTRICTED_FOODS } from './vocabulary/restrictedFoods';

interface ListedRestriction {
  restriction: Restriction;
  /** `mayContain` when only a warning about traces names the food. */
  presence: 'listed' | 'mayContain';
  /** The food as the label names it, in lowercase. */
  ingredient: string;
}

const getFoodIndex = createLazyGetter(() =>
  buildNameIndex(
    RESTRICTED_FOODS.flatMap(({ names, restrictions }) =>
      names.split(';').map((name) => [name, restrictions] as const),
    ),
  ),
);

/** Finds which `restrictions` the text names a food of. No result does not mean "free from". */
export function findListedRestrictions(
  ingredientsText: string,
  restrictions: readonly Restriction[],
): ListedRestriction[] {
  const tokens = tokenizeLabel(ingredientsText);
  const statements = findStatements(tokens);
  const isInWarning = createOverlapTest(statements.filter(({ type }) => type === 'traceWarning'));
  const namedFoods = removeOverlaps(findAllNames(tokens, getFoodIndex()));
  const presentFoods = removeNegated(tokens, statements, namedFoods);
  return restrictions.flatMap((restriction) => {
    const foods = presentFoods.filter(({ value }) => value.includes(restriction));
    const food = foods.find((match) => !isInWarning(match)) ?? foods[0];
    if (!food) return [];
    return {
      restriction,
      presence: isInWarning(food) ? 'mayContain' : 'listed',
      ingredient: formatIngredientName(ingredientsText.slice(food.start, food.end)),
    };
  });
}
