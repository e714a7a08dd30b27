import { addLocalDays, HOUR_MS, type LocalDate, parseLocalDate } from '@fuelmark/domain/dates';
import { type WorkoutLog, workoutLogsCollection } from '@fuelmark/domain/workouts';
import { useMemo } from 'react';
import { HISTORY_PAGE_SIZE } from '../../services/workouts/workoutQueries';
import type { Loadable } from '../data/loadable';
import { type SyncedRecords, useSyncedRecords } from '../sync/useSyncedRecords';
import { useFetchPagesWhile } from '../data/useFetchPagesWhile';

/** From UTC-12 to UTC+14. A log keeps the date of the time zone in which it was logged. */
const MAX_ZONE_DIFFERENCE_MS = 26 * HOUR_MS;

/** Returns all logs, newest first, in pages. Pages are loaded back to `startDate` unprompted. */
export function useWorkoutHistory(startDate: LocalDate): SyncedRecords<WorkoutLog> {
  const query = useSyncedRecords(workoutLogsCollection, { pageSize: HISTORY_PAGE_SIZE });
  const oldestLog = query.data?.at(-1);
  useFetchPagesWhile(query, oldestLog !== undefined && oldestLog.date >= startDate);
  return query;
}

/** Returns the logs from `startDate` through `endDate`, newest first. */
export function useWorkoutLogsBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): Loadable<WorkoutLog[]> {
  const query = useSyncedRecords(workoutLogsCollection, {
    from: parseLocalDate(startDate).getTime() - MAX_ZONE_DIFFERENCE_MS,
    to: parseLocalDate(addLocalDays(endDate, 1)).getTime() + MAX_ZONE_DIFFERENCE_MS,
    pageSize: HISTORY_PAGE_SIZE,
  });
  useFetchPagesWhile(query, true);
  const logs = useMemo(
    () => query.data?.filter(({ date }) => date >= startDate && date <= endDate),
    [query.data, startDate, endDate],
  );
  return { data: logs, error: query.error, refetch: query.refetch };
}

export function useWorkoutLogsOn(date: LocalDate): Loadable<WorkoutLog[]> {
  return useWorkoutLogsBetween(date, date);
}
