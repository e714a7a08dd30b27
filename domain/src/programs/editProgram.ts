import { DAYS_PER_WEEK } from '../dates';
import { moveItem } from '../workoutDrafts';
import { findWorkout, type ProgramContent, type ProgramWeek, type ProgramWorkout } from './program';

export const REST_WEEK: ProgramWeek = { workoutIds: Array(DAYS_PER_WEEK).fill(null) };

export interface ProgramDay {
  weekIndex: number;
  dayIndex: number;
}

/** Replaces the workout that has the id of `workout`, or else appends it. */
export function upsertWorkout(program: ProgramContent, workout: ProgramWorkout): ProgramContent {
  const workouts = findWorkout(program.workouts, workout.id)
    ? program.workouts.map((other) => (other.id === workout.id ? workout : other))
    : [...program.workouts, workout];
  return { ...program, workouts };
}

/** The workout's days become rest days. */
export function removeWorkout(program: ProgramContent, workoutId: string): ProgramContent {
  return {
    ...program,
    workouts: program.workouts.filter(({ id }) => id !== workoutId),
    weeks: program.weeks.map(({ workoutIds }) => ({
      workoutIds: workoutIds.map((id) => (id === workoutId ? null : id)),
    })),
  };
}

/** A null `workoutId` makes `days` rest days. */
export function scheduleWorkout(
  program: ProgramContent,
  workoutId: string | null,
  days: readonly ProgramDay[],
): ProgramContent {
  const weeks = program.weeks.map(({ workoutIds }, weekIndex) => ({
    workoutIds: workoutIds.map((id, dayIndex) =>
      days.some((day) => day.weekIndex === weekIndex && day.dayIndex === dayIndex) ? workoutId : id,
    ),
  }));
  return { ...program, weeks };
}

/** Moves `day` within its week. */
export function moveDay(
  program: ProgramContent,
  day: ProgramDay,
  toDayIndex: number,
): ProgramContent {
  const weeks = program.weeks.map((week, weekIndex) =>
    weekIndex === day.weekIndex
      ? { workoutIds: moveItem(week.workoutIds, day.dayIndex, toDayIndex) }
      : week,
  );
  return { ...program, weeks };
}

export function appendWeek(program: ProgramContent): ProgramContent {
  return { ...program, weeks: [...program.weeks, REST_WEEK] };
}

/** The copy follows the original. */
export function duplicateWeek(program: ProgramContent, weekIndex: number): ProgramContent {
  const weeks = program.weeks.flatMap((week, index) => (index === weekIndex ? [week, week] : week));
  return { ...program, weeks };
}

export function moveWeek(
  program: ProgramContent,
  fromIndex: number,
  toIndex: number,
): ProgramContent {
  return { ...program, weeks: moveItem(program.weeks, fromIndex, toIndex) };
}

export function removeWeek(program: ProgramContent, weekIndex: number): ProgramContent {
  return { ...program, weeks: program.weeks.filter((_, index) => index !== weekIndex) };
}
