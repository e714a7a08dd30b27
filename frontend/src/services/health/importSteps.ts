import { addLocalDays, listLocalDates, parseLocalDate, toLocalDate } from '@fuelmark/domain/dates';
import { type DailySteps, dailyStepsCollection, MAX_DAILY_STEPS } from '@fuelmark/domain/steps';
import type { Session } from '../accounts/session';
import type { HealthStore } from './healthStore';

const IMPORT_DAY_COUNT = 7;

/** `denied` also stands for no steps in IMPORT_DAY_COUNT days, which is how iOS reports a denial. */
export type HealthAccess = 'connected' | 'denied' | 'unavailable';

/** Queues each recent day whose count in `health` is higher than the last synced one. */
export async function importSteps(
  health: HealthStore,
  { sync, userId }: Pick<Session, 'sync' | 'userId'>,
): Promise<HealthAccess> {
  if (!(await health.isAvailable())) return 'unavailable';
  const firstDate = addLocalDays(toLocalDate(Date.now()), 1 - IMPORT_DAY_COUNT);
  const dates = listLocalDates(firstDate, IMPORT_DAY_COUNT);
  const stepCounts = await health.readStepCounts(
    dates.map((date) => ({
      start: parseLocalDate(date),
      end: parseLocalDate(addLocalDays(date, 1)),
    })),
  );
  const syncedRecords = sync.cache.getStore(dailyStepsCollection.name).getState();
  for (const [index, date] of dates.entries()) {
    const steps = Math.min(stepCounts[index] ?? 0, MAX_DAILY_STEPS);
    const syncedSteps = (syncedRecords.get(date) as DailySteps | undefined)?.steps ?? 0;
    if (steps > syncedSteps) {
      await sync.saveRecord(dailyStepsCollection, { id: date, userId, date, steps });
    }
  }
  return stepCounts.some((steps) => steps > 0) ? 'connected' : 'denied';
}
