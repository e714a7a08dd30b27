import type { IngredientId } from './ingredients';
import { computeMacros, type RecipeIngredient } from './measureIngredients';

const MIN_KCAL_SHARE = 0.18;

/** Maps an ingredient to the one that stands for all those that taste alike. */
const SIMILAR_INGREDIENTS: Partial<Record<IngredientId, IngredientId>> = {
  brownRice: 'whiteRice',
  chickenThigh: 'chickenBreast',
  deliTurkey: 'groundTurkey',
  eggWhites: 'egg',
  groundBeef: 'sirloin',
  hummus: 'chickpeas',
  kidneyBeans: 'blackBeans',
  redLentils: 'lentils',
  smokedSalmon: 'salmon',
  whiteBeans: 'blackBeans',
};

/** Lists what a dish is mostly made of, leaving out oils and other pantry goods. */
export function listMainIngredientIds(ingredients: readonly RecipeIngredient[]): IngredientId[] {
  const minKcal = computeMacros(ingredients).kcal * MIN_KCAL_SHARE;
  return ingredients
    .filter(
      (ingredient) => ingredient.aisle !== 'pantry' && computeMacros([ingredient]).kcal >= minKcal,
    )
    .map(({ id }) => SIMILAR_INGREDIENTS[id] ?? id);
}
