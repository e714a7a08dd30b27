import { formatISO } from 'date-fns/formatISO';
import { MINUTE_MS, SECOND_MS } from '../dates';
import { AppError } from '../errors';
import { memoizeByText } from '../memoization';
import {
  exerciseNameSchema,
  MAX_EXERCISES_PER_WORKOUT,
  MAX_SETS_PER_EXERCISE,
  workoutLogSchema,
  workoutTitleSchema,
} from '../workouts';
import { createCellError, readDurationSeconds, validateCell } from './cells';
import { hashText } from './hashText';
import { getNameKey, type NamedSets } from './matchExercises';
import { readSet } from './sets';
import type { Cell, Row } from './table';
import { createTimeReader } from './times';

interface ImportedWorkout {
  id: string;
  title: string;
  startedAt: number;
  endedAt: number;
  notes: string;
  exerciseByKey: Map<string, NamedSets>;
}

/** Uses the local start minute, so that the id survives another time zone or a spreadsheet's save. */
function getLogId(startedAt: number, title: string): string {
  const localMinute = formatISO(startedAt, { format: 'basic' }).slice(0, 'yyyyMMddTHHmm'.length);
  return `imported-${localMinute}-${hashText(getNameKey(title))}`;
}

function readEndTime(row: Row, startedAt: number, readTime: (cell: Cell) => number): number {
  const endCell = row.getCell('end');
  if (endCell.text === '') {
    return startedAt + readDurationSeconds(row.getCell('duration')) * SECOND_MS;
  }
  const endedAt = readTime(endCell);
  if (endedAt < startedAt) throw createCellError(endCell);
  return endedAt;
}

/** Rows repeat their notes, so a note that `workout` has already is skipped. */
function addNote(workout: ImportedWorkout, cell: Cell, prefix = ''): void {
  const note = prefix + cell.text;
  if (cell.text === '' || workout.notes.includes(note)) return;
  workout.notes = validateCell(cell, workoutLogSchema.shape.notes, `${workout.notes}\n${note}`);
}

function addRow(workout: ImportedWorkout, row: Row, exerciseKey: string): void {
  const nameCell = row.getCell('exercise');
  addNote(workout, row.getCell('workoutNotes'));
  addNote(workout, row.getCell('exerciseNotes'), `${nameCell.text}: `);
  const set = readSet(row);
  if (!set) return;

  const exercise = workout.exerciseByKey.get(exerciseKey) ?? {
    name: validateCell(nameCell, exerciseNameSchema, nameCell.text),
    sets: [],
  };
  workout.exerciseByKey.set(exerciseKey, exercise);
  exercise.sets.push(set);
  if (
    exercise.sets.length > MAX_SETS_PER_EXERCISE ||
    workout.exerciseByKey.size > MAX_EXERCISES_PER_WORKOUT
  ) {
    const { rowNumber } = nameCell;
    throw new AppError('importWorkoutTooLarge', `row=${rowNumber} exceeds a log's limits.`, {
      row: rowNumber,
    });
  }
}

function createWorkout(row: Row, readTime: (cell: Cell) => number): ImportedWorkout {
  const startedAt = readTime(row.getCell('start'));
  const titleCell = row.getCell('title');
  const title = titleCell.text || row.getCell('exercise').text;
  return {
    id: getLogId(startedAt, titleCell.text),
    title: validateCell(titleCell, workoutTitleSchema, title),
    startedAt,
    endedAt: readEndTime(row, startedAt, readTime),
    notes: '',
    exerciseByKey: new Map(),
  };
}

/** Groups `rows`, which hold one set each, by start minute and workout name. */
export function groupRows(rows: readonly Row[]): ImportedWorkout[] {
  const readTime = createTimeReader(rows);
  const getKey = memoizeByText(getNameKey);
  const workoutByKey = new Map<string, ImportedWorkout>();
  for (const row of rows) {
    const startMinute = Math.floor(readTime(row.getCell('start')) / MINUTE_MS);
    const key = `${startMinute} ${getKey(row.getCell('title').text)}`;
    const workout = workoutByKey.get(key) ?? createWorkout(row, readTime);
    workoutByKey.set(key, workout);
    addRow(workout, row, getKey(row.getCell('exercise').text));
  }
  return [...workoutByKey.values()];
}
