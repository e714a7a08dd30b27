import { toLocalDate } from '../dates';
import { AppError } from '../errors';
import { DISTANCE_UNITS } from '../workoutDrafts';
import {
  buildLogExerciseFields,
  type CustomExercise,
  type LoadUnit,
  type LoggedSet,
} from '../workouts';
import type { ImportPage } from './contracts';
import { groupRows } from './groupRows';
import { createExerciseMatcher } from './matchExercises';
import { hasLoadUnit } from './sets';
import { readRows } from './table';

export const IMPORT_SOURCES = ['strong', 'hevy'] as const;

/** `logs` are newest first. `customExercises` are the ones that the import would create. */
export interface WorkoutHistory extends ImportPage {
  source: (typeof IMPORT_SOURCES)[number];
  /** The file names no unit: ask the user, and call assignUnit. */
  needsUnit: boolean;
}

/** Parses a Strong or Hevy export. Throws an AppError for the first row that cannot be read. */
export function parseWorkoutHistory(
  csvText: string,
  ownExercises: readonly CustomExercise[] = [],
): WorkoutHistory {
  const rows = readRows(csvText);
  const [firstRow] = rows;
  if (!firstRow) throw new AppError('importEmpty', 'The file has no row below its header.');
  const { matchExercise, createdExercises } = createExerciseMatcher(ownExercises);
  const logs = groupRows(rows)
    .sort((first, second) => second.startedAt - first.startedAt)
    .map(({ exerciseByKey, ...workout }) => ({
      ...workout,
      date: toLocalDate(workout.startedAt),
      workoutId: null,
      ...buildLogExerciseFields(
        [...exerciseByKey.values()].map((exercise) => ({
          ...matchExercise(exercise),
          sets: exercise.sets,
        })),
      ),
    }));
  return {
    source: firstRow.getCell('end').header === '' ? 'strong' : 'hevy',
    needsUnit: !hasLoadUnit(firstRow),
    logs,
    customExercises: createdExercises,
  };
}

/** Labels every load with `unit`, and every distance with the unit that goes with it. */
export function assignUnit(history: WorkoutHistory, unit: LoadUnit): WorkoutHistory {
  const assignSetUnit = ({ load, distance, ...set }: LoggedSet): LoggedSet => ({
    ...set,
    load: load && { ...load, unit },
    distance: distance && { ...distance, unit: DISTANCE_UNITS[unit] },
  });
  const logs = history.logs.map((log) => ({
    ...log,
    exercises: log.exercises.map((exercise) => ({
      ...exercise,
      sets: exercise.sets.map(assignSetUnit),
    })),
  }));
  return { ...history, logs, needsUnit: false };
}
