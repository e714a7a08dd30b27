import { type GenericFood, listCommonFoods, searchGenericFoods } from '../genericFoods';
import {
  convertGenericFood,
  convertOwnFood,
  convertProduct,
  type Food,
  getFoodKey,
  type MealEntry,
  type OwnFood,
} from '../meals';
import { matchesProductSearch, type Product } from '../products';
import { createSearchIndex } from '../search';
import { buildFoodResult, type FoodResult } from './foodResult';

export const FOOD_FILTERS = ['all', 'recent', 'own', 'products'] as const;
export type FoodFilter = (typeof FOOD_FILTERS)[number];

const GENERIC_RESULT_COUNT = 30;
const MAX_MIXED_RESULT_COUNT = 80;
/** Shared products arrive late. They go below this many generic foods, so the top rows stay put. */
const LEADING_GENERIC_COUNT = 4;
/** Common foods fill the first list of a user who has fewer foods than this. */
const MIN_SUGGESTION_COUNT = 15;

/** The foods that one user's device holds. */
interface PersonalFoods {
  /** One entry for each food, in rank order. */
  recentEntries: readonly MealEntry[];
  ownFoods: readonly OwnFood[];
  cachedProducts: readonly Product[];
}

export interface FoodSearch {
  /** Returns one result for each food. `sharedProducts` are the server's matches for `query`. */
  searchFoods(query: string, filter: FoodFilter, sharedProducts: readonly Product[]): FoodResult[];
  getResult(food: Food): FoodResult;
}

/** A food keeps the position of its first version and the content of its last. */
function mergeFoods(foods: readonly Food[]): Food[] {
  return [...new Map(foods.map((food) => [getFoodKey(food), food])).values()];
}

function toFoods(genericFoods: readonly GenericFood[]): Food[] {
  return genericFoods.map((genericFood) => convertGenericFood(genericFood));
}

export function createFoodSearch({
  recentEntries,
  ownFoods,
  cachedProducts,
}: PersonalFoods): FoodSearch {
  const lastEntries = new Map(recentEntries.map((entry) => [getFoodKey(entry), entry]));
  const personalFoods = mergeFoods([
    ...recentEntries,
    ...ownFoods.map(convertOwnFood),
    ...cachedProducts.map(convertProduct),
  ]);
  const personalIndex = createSearchIndex(personalFoods, { getKeywords: ({ brand }) => brand });
  const filters: Record<FoodFilter, (food: Food) => boolean> = {
    all: () => true,
    recent: (food) => lastEntries.has(getFoodKey(food)),
    own: ({ ownFoodId }) => ownFoods.some(({ id }) => id === ownFoodId),
    products: ({ productId }) => productId !== null,
  };

  function getResult(food: Food): FoodResult {
    const lastEntry = lastEntries.get(getFoodKey(food)) ?? null;
    // The last amount of a generic food is a count of the serving in its entry.
    return buildFoodResult(lastEntry?.genericFoodId ? lastEntry : food, lastEntry);
  }

  function listSuggestions(): Food[] {
    if (personalFoods.length >= MIN_SUGGESTION_COUNT) return personalFoods;
    return [...personalFoods, ...toFoods(listCommonFoods(MIN_SUGGESTION_COUNT))];
  }

  function listMatches(query: string, sharedProducts: readonly Product[]): Food[] {
    const personalMatches = personalIndex.search(query, Infinity);
    const genericMatches = toFoods(searchGenericFoods(query, GENERIC_RESULT_COUNT));
    return [
      // A small index reads `beer` as a typo of `beef`, so only its literal matches come first.
      ...personalMatches.filter((food) => matchesProductSearch(food, query)),
      ...genericMatches.slice(0, LEADING_GENERIC_COUNT),
      ...personalMatches,
      ...sharedProducts.map(convertProduct),
      ...genericMatches,
    ];
  }

  return {
    getResult,
    searchFoods: (query, filter, sharedProducts) =>
      mergeFoods(query.trim() === '' ? listSuggestions() : listMatches(query, sharedProducts))
        .filter(filters[filter])
        .slice(0, filter === 'all' ? MAX_MIXED_RESULT_COUNT : Infinity)
        .map(getResult),
  };
}
