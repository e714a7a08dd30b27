import { DAY_MS } from '../dates';
import type { MealSlot } from '../nutrition';
import { getFoodKey } from './food';
import type { MealEntry } from './mealEntry';

const WEIGHT_HALF_LIFE_MS = 7 * DAY_MS;
const OTHER_SLOT_WEIGHT = 0.1;

/**
 * Returns the latest entry of each food, likeliest for `slot` first. Every entry adds to its food's
 * rank: more when it is recent, and more when it is in `slot`.
 */
export function listRecentEntries(entries: readonly MealEntry[], slot: MealSlot): MealEntry[] {
  const newestFirst = [...entries].sort((first, second) => second.loggedAt - first.loggedAt);
  const newestTime = newestFirst[0]?.loggedAt ?? 0;
  const ranksByFood = new Map<string, { latestEntry: MealEntry; weight: number }>();
  for (const entry of newestFirst) {
    const foodKey = getFoodKey(entry);
    const rank = ranksByFood.get(foodKey) ?? { latestEntry: entry, weight: 0 };
    const recency = 0.5 ** ((newestTime - entry.loggedAt) / WEIGHT_HALF_LIFE_MS);
    rank.weight += recency * (entry.slot === slot ? 1 : OTHER_SLOT_WEIGHT);
    ranksByFood.set(foodKey, rank);
  }
  return [...ranksByFood.values()]
    .sort((first, second) => second.weight - first.weight)
    .map(({ latestEntry }) => latestEntry);
}
