import { toLocalDate } from '@fuelmark/domain/dates';
import { buildFood, buildMealEntry, buildPortion, type MealEntry } from '@fuelmark/domain/meals';
import { randomUUID } from 'node:crypto';

export const TEST_FOOD = buildFood({
  name: 'Lentil soup',
  servingSize: '1 bowl',
  servingGrams: 250,
  macros: { kcal: 300, protein: 18, carbs: 40, fat: 6, fiber: 12 },
});

/** Returns one serving of TEST_FOOD, logged for today's lunch. */
export function buildTestEntry(overrides: Partial<MealEntry> = {}): MealEntry {
  const loggedAt = overrides.loggedAt ?? Date.now();
  const entry = buildMealEntry(buildPortion(TEST_FOOD, 'manual'), {
    id: randomUUID(),
    userId: 'user',
    date: toLocalDate(Date.now()),
    slot: 'lunch',
    loggedAt,
    photoKey: null,
  });
  return { ...entry, ...overrides };
}
