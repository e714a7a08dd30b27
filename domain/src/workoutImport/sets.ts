import {
  type Distance,
  distanceValueSchema,
  type LoadUnit,
  loadValueSchema,
  type LoggedSet,
  repsSchema,
  setSecondsSchema,
  type SetType,
} from '../workouts';
import { readKeyword, readNumber, validateCell } from './cells';
import type { Cell, Row } from './table';

/** null marks a row that is not a set. */
const SET_TYPE_KEYWORDS = new Map<string, SetType | null>([
  ['normal', 'normal'],
  ['w', 'warmUp'],
  ['warmup', 'warmUp'],
  ['warm up', 'warmUp'],
  ['d', 'drop'],
  ['dropset', 'drop'],
  ['drop set', 'drop'],
  ['f', 'failure'],
  ['failure', 'failure'],
  ['note', null],
  ['rest timer', null],
]);
const LOAD_UNIT_KEYWORDS = new Map<string, LoadUnit>([
  ['kg', 'kg'],
  ['lb', 'lb'],
  ['lbs', 'lb'],
]);
const DISTANCE_UNIT_KEYWORDS = new Map<string, Distance['unit']>([
  ['m', 'm'],
  ['meters', 'm'],
  ['km', 'km'],
  ['mi', 'mi'],
  ['miles', 'mi'],
]);

/** The unit is in a column of its own, or in the header: `Weight (kg)`, `weight_lbs`. */
function findUnitCell(row: Row, column: 'load' | 'distance'): Cell | null {
  const unitCell = row.getCell(`${column}Unit`);
  if (unitCell.header !== '') return unitCell;
  const valueCell = row.getCell(column);
  const headerUnit = /[\W_]([a-z]+)/i.exec(valueCell.header)?.[1];
  return headerUnit ? { ...valueCell, text: headerUnit } : null;
}

export function hasLoadUnit(row: Row): boolean {
  return findUnitCell(row, 'load') !== null;
}

function readLoad(row: Row): LoggedSet['load'] {
  const cell = row.getCell('load');
  // An assisted exercise's counterweight can be negative.
  const value = validateCell(cell, loadValueSchema, Math.abs(readNumber(cell)));
  if (value === 0) return null;
  const unitCell = findUnitCell(row, 'load');
  return { value, unit: unitCell ? readKeyword(unitCell, LOAD_UNIT_KEYWORDS) : 'kg' };
}

function readDistance(row: Row): LoggedSet['distance'] {
  const cell = row.getCell('distance');
  const value = validateCell(cell, distanceValueSchema, readNumber(cell));
  if (value === 0) return null;
  const unitCell = findUnitCell(row, 'distance');
  return { value, unit: unitCell ? readKeyword(unitCell, DISTANCE_UNIT_KEYWORDS) : 'km' };
}

/** Returns null for a note or rest row. Values without a unit are read as kg and km. */
export function readSet(row: Row): LoggedSet | null {
  const typeCell = row.getCell('setType');
  const type = /^[\d.]*$/.test(typeCell.text) ? 'normal' : readKeyword(typeCell, SET_TYPE_KEYWORDS);
  if (type === null) return null;
  const repsCell = row.getCell('reps');
  const secondsCell = row.getCell('seconds');
  const reps = validateCell(repsCell, repsSchema, readNumber(repsCell));
  const seconds = validateCell(secondsCell, setSecondsSchema, Math.round(readNumber(secondsCell)));
  const load = readLoad(row);
  const distance = readDistance(row);
  // Strong writes 0 for an unused field. Beside a load alone, 0 reps is a failed attempt.
  const isLoadOnly = load !== null && seconds === 0 && distance === null;
  return { type, load, distance, seconds: seconds || null, reps: isLoadOnly ? reps : reps || null };
}
