import { z } from 'zod';
import { createDecimalTextSchema, roundTo } from '../numbers';
import {
  convertLoad,
  type Distance,
  distanceValueSchema,
  type LoadUnit,
  loadValueSchema,
  type LoggedSet,
  repsSchema,
  type SetField,
  setSecondsSchema,
  toMeters,
  TRACKED_FIELDS,
  type TrackingType,
} from '../workouts';
import { formatClock, parseClock } from './clockText';

type SetTexts = Partial<Record<SetField, string>>;

/** A set while it is edited. Input stays text until it is saved, so that `62.` can become `62.5`. */
export interface DraftSet {
  /** Unique within its exercise. */
  key: number;
  isCompleted: boolean;
  /** The prefilled or stored values. A field that is not typed over keeps its original unit. */
  initial: LoggedSet;
  /** Valid texts that were typed in an earlier set and carried down to this one. */
  carriedTexts: SetTexts;
  typedTexts: SetTexts;
}

export const EMPTY_SET: LoggedSet = {
  type: 'normal',
  reps: null,
  seconds: null,
  distance: null,
  load: null,
};

/** The distance unit that goes with each load unit. */
export const DISTANCE_UNITS = { kg: 'km', lb: 'mi' } as const;

export const SET_TEXT_SCHEMAS: Record<SetField, z.ZodType<number | null, string>> = {
  load: createDecimalTextSchema(loadValueSchema.nullable()),
  reps: createDecimalTextSchema(repsSchema.nullable()),
  distance: createDecimalTextSchema(distanceValueSchema.nullable()),
  seconds: z.string().transform(parseClock).pipe(setSecondsSchema.nullable()),
};
const SET_FIELDS = Object.keys(SET_TEXT_SCHEMAS) as SetField[];

export function createDraftSet(initial: LoggedSet, key: number): DraftSet {
  return { key, isCompleted: false, initial, carriedTexts: {}, typedTexts: {} };
}

/** Drops the values that `tracking` has no column for, so that a prefill holds nothing unseen. */
export function selectTrackedValues(set: LoggedSet, tracking: TrackingType): LoggedSet {
  const values = TRACKED_FIELDS[tracking].map((field) => [field, set[field]]);
  return { ...EMPTY_SET, type: set.type, ...Object.fromEntries(values) };
}

/** Returns `distance` in the distance unit that goes with `unit`, rounded to 0.01. */
export function convertDistance(distance: Distance, unit: LoadUnit): number {
  return roundTo(toMeters(distance) / toMeters({ value: 1, unit: DISTANCE_UNITS[unit] }), 2);
}

/** Returns a field of `set` as input text in `unit`; empty when it has no value. */
export function formatSetField(set: LoggedSet, field: SetField, unit: LoadUnit): string {
  switch (field) {
    case 'load':
      return set.load ? String(convertLoad(set.load, unit).value) : '';
    case 'distance':
      return set.distance ? String(convertDistance(set.distance, unit)) : '';
    case 'reps':
      return String(set.reps ?? '');
    case 'seconds':
      return set.seconds === null ? '' : formatClock(set.seconds);
  }
}

function findEnteredText(set: DraftSet, field: SetField): string | undefined {
  return set.typedTexts[field] ?? set.carriedTexts[field];
}

export function getSetText(set: DraftSet, field: SetField, unit: LoadUnit): string {
  return findEnteredText(set, field) ?? formatSetField(set.initial, field, unit);
}

/** Returns the first invalid field, with the translation key of its error. */
export function findSetError(set: DraftSet): { field: SetField; message: string } | null {
  for (const field of SET_FIELDS) {
    const text = set.typedTexts[field];
    const issue = text && SET_TEXT_SCHEMAS[field].safeParse(text).error?.issues[0];
    if (issue) return { field, message: issue.message };
  }
  return null;
}

/** Returns the values of `set`. An invalid text counts as empty; findSetError reports it. */
export function resolveSet(set: DraftSet, unit: LoadUnit): LoggedSet {
  const values = { ...set.initial };
  for (const field of SET_FIELDS) {
    const text = findEnteredText(set, field);
    if (text === undefined) continue;
    const value = SET_TEXT_SCHEMAS[field].safeParse(text).data ?? null;
    if (value === null) values[field] = null;
    else if (field === 'load') values.load = { value, unit };
    else if (field === 'distance') values.distance = { value, unit: DISTANCE_UNITS[unit] };
    else values[field] = value;
  }
  return values;
}
