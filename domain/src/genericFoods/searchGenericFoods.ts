import { createLazyGetter } from '../memoization';
import { createSearchIndex } from '../search';
import { getGenericFood, listFoods } from './catalog';
import { FOOD_SYNONYMS } from './foodSynonyms';
import type { GenericFood } from './genericFood';

const LEADING_AMOUNT = /^\s*[\d.,/]+ ?(g|oz|ml|cups?|slices?|tbsp|tsp)? +(?=\S)/i;
const DESCRIPTIVE_WORDS =
  /\b(baked|boiled|chopped|cooked|fresh|frozen|grilled|homemade|large|medium|organic|plain|raw|ripe|roasted|sauteed|sliced|small|steamed)\b/gi;

const getFoodIndex = createLazyGetter(() =>
  createSearchIndex(listFoods(), {
    getKeywords: ({ keywords }) => keywords,
    isPreferred: ({ isStaple }) => isStaple,
    synonyms: FOOD_SYNONYMS,
  }),
);

function findFoods(query: string, limit: number): GenericFood[] {
  return getFoodIndex()
    .search(query, limit)
    .flatMap(({ id }) => getGenericFood(id) ?? []);
}

/**
 * Returns up to `limit` bundled foods for a partly typed `query`, staples first. The first call
 * builds the index, even when `query` is empty.
 */
export function searchGenericFoods(query: string, limit: number): GenericFood[] {
  const foodQuery = query.replace(LEADING_AMOUNT, '');
  const foods = findFoods(foodQuery, limit);
  return foods.length > 0 ? foods : findFoods(foodQuery.replace(DESCRIPTIVE_WORDS, ''), limit);
}
