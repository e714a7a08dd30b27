import { countDaysBetween, type LocalDate } from '@fuelmark/domain/dates';
import {
  getEndDate,
  getWeekIndex,
  listScheduledWorkoutIds,
  type ProgramDay,
  type ProgramWeek,
  type ProgramWorkout,
  type Schedule,
  type ScheduledWorkout,
} from '@fuelmark/domain/programs';
import { countWorkouts } from '@fuelmark/domain/trainers';
import { estimateWorkoutMinutes } from '@fuelmark/domain/workouts';
import { i18n } from '.';
import { formatDate, joinDetails } from './format';
import { formatMinutes } from './formatWorkout';

const t = i18n.getFixedT(null, 'trainers');

/** "5 exercises · 40 min". */
export function formatWorkoutSize({ blocks }: ProgramWorkout): string {
  return joinDetails(
    t('exerciseCount', { count: blocks.length }),
    blocks.length > 0 && formatMinutes(estimateWorkoutMinutes(blocks)),
  );
}

/** "6 weeks · 18 workouts". */
export function formatProgramSize(weeks: readonly ProgramWeek[]): string {
  return joinDetails(
    t('weekCount', { count: weeks.length }),
    t('workoutCount', { count: listScheduledWorkoutIds(weeks).length }),
  );
}

export function formatProgramDay({ weekIndex, dayIndex }: ProgramDay): string {
  return t('weekAndDay', { week: weekIndex + 1, day: dayIndex + 1 });
}

/** "starts Jan 11", "week 2" or "finished". */
export function formatSchedulePosition(schedule: Schedule, today: LocalDate): string {
  const weekIndex = getWeekIndex(schedule, today);
  if (weekIndex < 0)
    return t('position.upcoming', { date: formatDate(schedule.startDate, 'monthDay') });
  return weekIndex < schedule.weeks.length
    ? t('position.running', { number: weekIndex + 1 })
    : t('position.finished');
}

/** "Jan 4 to Feb 14". */
export function formatScheduleRange(schedule: Schedule): string {
  return t('dateRange', {
    start: formatDate(schedule.startDate, 'monthDay'),
    end: formatDate(getEndDate(schedule), 'monthDay'),
  });
}

/** "2 of 3 done". */
export function formatWeekProgress(workouts: readonly ScheduledWorkout[]): string {
  return t('weekProgress', {
    doneCount: countWorkouts(workouts, 'done'),
    totalCount: workouts.length,
  });
}

export function formatLastWorkout(date: LocalDate | null, today: LocalDate): string {
  if (date === null) return t('clients.neverTrained');
  const dayCount = countDaysBetween(date, today);
  // A client in a later time zone logs on the trainer's tomorrow.
  if (dayCount <= 0) return t('clients.trainedToday');
  return dayCount === 1
    ? t('clients.trainedYesterday')
    : t('clients.trainedDaysAgo', { count: dayCount });
}
