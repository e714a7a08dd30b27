import { addLocalDays, listLocalDates, type LocalDate } from '@fuelmark/domain/dates';
import { getDayTotals, type MealEntry } from '@fuelmark/domain/meals';
import type { DailySteps } from '@fuelmark/domain/steps';
import {
  type ActiveClientLink,
  type ClientActivity,
  type MealDay,
  RECENT_DAY_COUNT,
  RECENT_LOG_COUNT,
  type StepDay,
} from '@fuelmark/domain/trainers';
import type { WorkoutLog } from '@fuelmark/domain/workouts';
import type { CallContext } from '../platform/callable';
import { parseLogs } from '../workouts/readHistory';
import { getLinkReference, requireActiveLink } from './collections';
import { buildSharedQuery, readDocuments } from './sharedRecords';

const MAX_MEAL_ENTRY_COUNT = 50 * RECENT_DAY_COUNT;

async function readRecentLogs(link: ActiveClientLink): Promise<WorkoutLog[]> {
  const query = buildSharedQuery(link, 'workoutLogs').orderBy('startedAt', 'desc');
  return parseLogs(await readDocuments(query, RECENT_LOG_COUNT));
}

/** Returns those of `dates` that have entries, newest first. Photos are never shared. */
async function readMealDays(link: ActiveClientLink, dates: LocalDate[]): Promise<MealDay[]> {
  const query = buildSharedQuery<MealEntry>(link, 'mealEntries', dates[0]).startAt(dates.at(-1));
  const entries = await readDocuments(query, MAX_MEAL_ENTRY_COUNT);
  entries.sort((first, second) => first.loggedAt - second.loggedAt);
  return dates
    .map((date) => {
      const dayEntries = entries.filter((entry) => entry.date === date);
      const foods = dayEntries.map(({ id, slot, name }) => ({ id, slot, name }));
      return { date, macros: getDayTotals(dayEntries).macros, foods };
    })
    .filter(({ foods }) => foods.length > 0)
    .reverse();
}

async function readStepDays(link: ActiveClientLink, dates: LocalDate[]): Promise<StepDay[]> {
  const query = buildSharedQuery<DailySteps>(link, 'dailySteps', dates[0]).startAt(dates.at(-1));
  const records = await readDocuments(query, dates.length);
  return dates.map((date) => ({
    date,
    steps: records.find((record) => record.date === date)?.steps ?? null,
  }));
}

export async function readClientActivity({
  user,
  input: { clientId, today },
}: CallContext<{ clientId: string; today: LocalDate }>): Promise<ClientActivity> {
  const link = requireActiveLink(await getLinkReference({ trainerId: user.id, clientId }).get());
  const dates = listLocalDates(addLocalDays(today, 1 - RECENT_DAY_COUNT), RECENT_DAY_COUNT);
  const [logs, mealDays, stepDays] = await Promise.all([
    readRecentLogs(link),
    link.sharing.includesMeals ? readMealDays(link, dates) : null,
    link.sharing.includesSteps ? readStepDays(link, dates) : null,
  ]);
  return { logs, mealDays, stepDays };
}
