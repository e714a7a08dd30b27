import { z } from 'zod';
import { idSchema } from '../contracts';
import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
  type LocalDate,
  localDateSchema,
} from '../dates';
import { workoutLogSchema } from '../workouts';
import type { ProgramWeek } from './program';

/** Day 1 of the first week falls on `startDate`. */
export interface Schedule {
  weeks: readonly ProgramWeek[];
  startDate: LocalDate;
}

interface TrainingDay {
  date: LocalDate;
  workoutId: string;
}

export const scheduledWorkoutSchema = z.object({
  date: localDateSchema,
  workoutId: idSchema,
  status: z.enum(['done', 'missed', 'due', 'upcoming']),
});
export type ScheduledWorkout = z.infer<typeof scheduledWorkoutSchema>;

/** The fields of a log that decide which training day it completes. */
export const logReferenceSchema = workoutLogSchema.pick({ date: true, workoutId: true });
export type LogReference = z.infer<typeof logReferenceSchema>;

export function getEndDate({ weeks, startDate }: Schedule): LocalDate {
  return addLocalDays(startDate, weeks.length * DAYS_PER_WEEK - 1);
}

/** Negative before the program starts, and `weeks.length` or more after it ends. */
export function getWeekIndex({ startDate }: Schedule, date: LocalDate): number {
  return Math.floor(countDaysBetween(startDate, date) / DAYS_PER_WEEK);
}

function listTrainingDays(
  { weeks, startDate }: Schedule,
  firstDate: LocalDate,
  dayCount: number,
): TrainingDay[] {
  const firstIndex = countDaysBetween(startDate, firstDate);
  return weeks
    .flatMap(({ workoutIds }) => workoutIds)
    .flatMap((workoutId, index) =>
      workoutId !== null && index >= firstIndex && index < firstIndex + dayCount
        ? { date: addLocalDays(startDate, index), workoutId }
        : [],
    );
}

function getOpenStatus(date: LocalDate, today: LocalDate): ScheduledWorkout['status'] {
  if (date === today) return 'due';
  return date < today ? 'missed' : 'upcoming';
}

/**
 * Returns the workouts of the calendar week that contains `today`. A log completes one day that has
 * its workout: the day of its own date or, failing that, the week's earliest open one.
 */
export function listWeekWorkouts(
  schedule: Schedule,
  logs: readonly LogReference[],
  today: LocalDate,
): ScheduledWorkout[] {
  const weekStart = getWeekStart(today);
  const weekEnd = addLocalDays(weekStart, DAYS_PER_WEEK - 1);
  const days = listTrainingDays(schedule, weekStart, DAYS_PER_WEEK);
  const doneDays = new Set<TrainingDay>();
  const listOpenDays = (log: LogReference): TrainingDay[] =>
    days.filter((day) => day.workoutId === log.workoutId && !doneDays.has(day));

  const unmatchedLogs: LogReference[] = [];
  for (const log of logs.filter(({ date }) => date >= weekStart && date <= weekEnd)) {
    const sameDay = listOpenDays(log).find(({ date }) => date === log.date);
    if (sameDay) doneDays.add(sameDay);
    else unmatchedLogs.push(log);
  }
  for (const log of unmatchedLogs) {
    const [earliestDay] = listOpenDays(log);
    if (earliestDay) doneDays.add(earliestDay);
  }
  return days.map((day) => ({
    ...day,
    status: doneDays.has(day) ? 'done' : getOpenStatus(day.date, today),
  }));
}

/** Returns today's workout or, on a rest day, the next one that is not done. */
export function findCurrentWorkout(
  schedule: Schedule,
  logs: readonly LogReference[],
  today: LocalDate,
): ScheduledWorkout | null {
  const inThisWeek = listWeekWorkouts(schedule, logs, today).find(
    ({ date, status }) => date === today || status === 'upcoming',
  );
  if (inThisWeek) return inThisWeek;
  const nextWeekStart = addLocalDays(getWeekStart(today), DAYS_PER_WEEK);
  const [nextDay] = listTrainingDays(schedule, nextWeekStart, Infinity);
  return nextDay ? { ...nextDay, status: 'upcoming' } : null;
}
