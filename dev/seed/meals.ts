import { DAY_MS, HOUR_MS } from '@fuelmark/domain/dates';
import {
  addDate,
  buildMealEntry,
  type DateRange,
  getLoggedDatesPath,
  type MealEntry,
  type OwnFood,
} from '@fuelmark/domain/meals';
import { MEAL_SLOTS } from '@fuelmark/domain/nutrition';
import type { DailySteps } from '@fuelmark/domain/steps';
import type { SyncedCollectionName, SyncedRecord } from '@fuelmark/domain/sync';
import type { Targets, TargetsChange } from '@fuelmark/domain/targets';
import { getFirestore } from 'firebase-admin/firestore';
import { getPastDate } from '../../test/support/getPastDate';
import { seedCollection } from '../../test/support/seedCollection';
import type { SeedUsers } from './accounts';
import { LENTIL_SOUP, SAMPLE_DAYS, type SampleDay } from './sampleMeals';

function seedRecords<Item extends SyncedRecord>(
  userId: string,
  collectionName: SyncedCollectionName,
  records: readonly Item[],
): Promise<void> {
  return seedCollection(`users/${userId}/${collectionName}`, records);
}

/** Writes the logged dates first, so that each entry's trigger ends after one read. */
export async function seedMealEntries(
  userId: string,
  entries: readonly MealEntry[],
): Promise<void> {
  const ranges = entries.map(({ date }) => date).reduce<DateRange[]>(addDate, []);
  await getFirestore().doc(getLoggedDatesPath(userId)).set({ ranges });
  await seedRecords(userId, 'mealEntries', entries);
}

/** `days` starts with today and goes back in time. */
export function buildSampleEntries(userId: string, days: readonly SampleDay[]): MealEntry[] {
  return days.flatMap((day, dayIndex) =>
    MEAL_SLOTS.flatMap((slot) => (day[slot] ?? []).map((portion) => ({ portion, slot }))).map(
      ({ portion, slot }, index) =>
        buildMealEntry(portion, {
          id: `entry-${dayIndex}-${index}`,
          userId,
          date: getPastDate(dayIndex),
          slot,
          loggedAt: Date.now() - HOUR_MS - dayIndex * DAY_MS + index,
          photoKey: null,
        }),
    ),
  );
}

async function seedMealLog(
  userId: string,
  days: readonly SampleDay[],
  targets: Targets,
): Promise<void> {
  const firstDate = getPastDate(days.length);
  const editedAt = Date.now() - days.length * DAY_MS;
  await seedMealEntries(userId, buildSampleEntries(userId, days));
  await seedRecords<OwnFood>(userId, 'foods', [LENTIL_SOUP]);
  await seedRecords<TargetsChange>(userId, 'targets', [
    { id: firstDate, editedAt, date: firstDate, targets },
  ]);
  await seedRecords<DailySteps>(
    userId,
    'dailySteps',
    days.map((_, index) => {
      const date = getPastDate(index);
      return { id: date, editedAt, userId, date, steps: 6482 + ((index * 2731) % 5000) };
    }),
  );
}

export async function seedMeals({ member, pro }: SeedUsers): Promise<void> {
  const { unfinished, salmon, pasta, pizza } = SAMPLE_DAYS;
  await seedMealLog(
    member.id,
    [unfinished, salmon, pizza, pasta, {}, salmon, pizza, pasta, pizza],
    { kcal: 2000, protein: 120, carbs: 230, fat: 67, fiber: 28 },
  );
  await seedMealLog(pro.id, [{ breakfast: pasta.breakfast }, pasta], {
    kcal: 2400,
    protein: 130,
    carbs: 290,
    fat: 80,
    fiber: 34,
  });
}
