import { addLocalDays, DAYS_PER_WEEK, getWeekStart, type LocalDate, MINUTE_MS } from '../dates';
import { sumBy } from '../numbers';
import type { LoggedExercise, WorkoutLog } from '../workouts';
import { measureSet } from './records';

export interface LogTotals {
  minutes: number;
  setCount: number;
  volumeKilograms: number;
}

export interface PeriodTotals extends LogTotals {
  workoutCount: number;
}

type MeasuredLog = Pick<WorkoutLog, 'startedAt' | 'endedAt' | 'exercises'>;

/** The sum of load × reps. Warm-up sets and assisted loads do not count. */
export function getVolumeKilograms(exercises: readonly LoggedExercise[]): number {
  return sumBy(exercises, ({ sets, tracking }) =>
    sumBy(sets, (set) => measureSet(set, tracking, 'setVolume')),
  );
}

export function getLogTotals({ startedAt, endedAt, exercises }: MeasuredLog): LogTotals {
  return {
    minutes: Math.ceil((endedAt - startedAt) / MINUTE_MS),
    setCount: sumBy(exercises, ({ sets }) => sets.length),
    volumeKilograms: getVolumeKilograms(exercises),
  };
}

export function getPeriodTotals(logs: readonly MeasuredLog[]): PeriodTotals {
  const totals = logs.map(getLogTotals);
  return {
    workoutCount: logs.length,
    minutes: sumBy(totals, ({ minutes }) => minutes),
    setCount: sumBy(totals, ({ setCount }) => setCount),
    volumeKilograms: sumBy(totals, ({ volumeKilograms }) => volumeKilograms),
  };
}

/** Returns the Monday on which a period of `weekCount` weeks that includes `today` starts. */
export function getFirstWeekStart(today: LocalDate, weekCount: number): LocalDate {
  return addLocalDays(getWeekStart(today), -DAYS_PER_WEEK * (weekCount - 1));
}

/** Returns `weekCount` weeks, oldest first. The last one contains `today`. */
export function listWeeklyTotals(
  logs: readonly WorkoutLog[],
  today: LocalDate,
  weekCount: number,
): (PeriodTotals & { weekStart: LocalDate })[] {
  const firstWeekStart = getFirstWeekStart(today, weekCount);
  return Array.from({ length: weekCount }, (_, index) => {
    const weekStart = addLocalDays(firstWeekStart, DAYS_PER_WEEK * index);
    const weekEnd = addLocalDays(weekStart, DAYS_PER_WEEK - 1);
    const weekLogs = logs.filter(({ date }) => date >= weekStart && date <= weekEnd);
    return { weekStart, ...getPeriodTotals(weekLogs) };
  });
}
