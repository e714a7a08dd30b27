import { getPortionMacros, type MealEntry } from '../meals';
import { roundTo } from '../numbers';
import { MACRO_KEYS } from '../nutrition';
import { getLogTotals } from '../workoutProgress';
import type { WorkoutLog } from '../workouts';

export type CsvRow = (string | number | null | undefined)[];

export const MEAL_COLUMNS = [
  'date',
  'meal',
  'food',
  'brand',
  'servings',
  'serving_size',
  'grams',
  'kcal',
  'protein_g',
  'carbs_g',
  'fat_g',
  'fiber_g',
  'additives',
  'flagged',
  'tier',
];

export function listMealRows(entry: MealEntry): CsvRow[] {
  const macros = getPortionMacros(entry);
  return [
    [
      entry.date,
      entry.slot,
      entry.name,
      entry.brand,
      roundTo(entry.servings, 3),
      entry.servingSize,
      entry.grams,
      ...MACRO_KEYS.map((key) => macros[key] && roundTo(macros[key], 1)),
      entry.additiveIds.length,
      entry.flaggedIngredientIds.length,
      entry.tier,
    ],
  ];
}

const LOG_COLUMNS = ['date', 'started_at', 'workout', 'minutes', 'notes'];
const SET_COLUMNS = [
  'exercise',
  'set',
  'set_type',
  'reps',
  'load',
  'load_unit',
  'seconds',
  'distance',
  'distance_unit',
];
export const WORKOUT_COLUMNS = [...LOG_COLUMNS, ...SET_COLUMNS];

/** One row a set. A duration-only log has one row with empty set columns. */
export function listWorkoutRows(log: WorkoutLog): CsvRow[] {
  const logCells = [
    log.date,
    new Date(log.startedAt).toISOString(),
    log.title,
    getLogTotals(log).minutes,
    log.notes,
  ];
  const setRows = log.exercises.flatMap(({ name, sets }) =>
    sets.map(({ type, reps, load, seconds, distance }, index) => [
      name,
      index + 1,
      type,
      reps,
      load?.value,
      load?.unit,
      seconds,
      distance?.value,
      distance?.unit,
    ]),
  );
  return (setRows.length > 0 ? setRows : [SET_COLUMNS.map(() => null)]).map((setCells) => [
    ...logCells,
    ...setCells,
  ]);
}
