import type { LocalDate } from '@fuelmark/domain/dates';
import { dailyStepsCollection } from '@fuelmark/domain/steps';
import { useSyncedRecords } from '../sync/useSyncedRecords';

/** Returns the highest count that any of the user's devices stored for `date`, or null. */
export function useSteps(date: LocalDate): number | null {
  const { data } = useSyncedRecords(dailyStepsCollection, { from: date, to: date, pageSize: 1 });
  return data?.[0]?.steps ?? null;
}
