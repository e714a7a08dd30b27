import type { LocalDate } from '@fuelmark/domain/dates';
import { useWorkoutLogsOn } from './useWorkoutLogs';

/** Counts unsent logs too. */
export function useHasWorkoutOn(date: LocalDate): boolean {
  const { data: logs = [] } = useWorkoutLogsOn(date);
  return logs.length > 0;
}
