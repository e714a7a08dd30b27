import { roundTo } from '../numbers';
import {
  estimateOneRepMax,
  type ExerciseRecord,
  type ExerciseSummary,
  type LoggedExercise,
  type LoggedSet,
  RECORD_TYPES,
  type RecordType,
  toKilograms,
  toMeters,
  type TrackingType,
} from '../workouts';
import type { ExerciseSession } from './sessions';

/** The records that each tracking type keeps. The first one is its main measure of progress. */
export const TRACKED_RECORDS: Record<TrackingType, readonly [RecordType, ...RecordType[]]> = {
  loadAndReps: ['oneRepMax', 'load', 'setVolume'],
  reps: ['reps'],
  assistedReps: ['reps'],
  time: ['seconds'],
  loadAndTime: ['load', 'seconds'],
  distanceAndTime: ['distance', 'seconds'],
};

/** A load with 0 reps is a failed attempt. */
function getLiftedKilograms({ load, reps }: LoggedSet): number {
  return load && reps !== 0 ? toKilograms(load) : 0;
}

const MEASURES: Record<RecordType, (set: LoggedSet) => number> = {
  oneRepMax: (set) => estimateOneRepMax(getLiftedKilograms(set), set.reps ?? 0),
  load: getLiftedKilograms,
  setVolume: (set) => getLiftedKilograms(set) * (set.reps ?? 0),
  reps: (set) => set.reps ?? 0,
  seconds: (set) => set.seconds ?? 0,
  distance: (set) => (set.distance ? toMeters(set.distance) : 0),
};

/** Returns 0 for a warm-up set, and for a `recordType` that `tracking` does not keep. */
export function measureSet(set: LoggedSet, tracking: TrackingType, recordType: RecordType): number {
  if (set.type === 'warmUp' || !TRACKED_RECORDS[tracking].includes(recordType)) return 0;
  // Rounded, so that a floating-point difference between equal results is not a record.
  return roundTo(MEASURES[recordType](set), 6);
}

export function findBestSet(
  { sets, tracking, logId, startedAt }: ExerciseSession,
  recordType: RecordType,
): ExerciseRecord | null {
  const values = sets.map((set) => measureSet(set, tracking, recordType));
  const value = Math.max(...values);
  const set = sets[values.indexOf(value)];
  return set && value > 0 ? { value, set, logId, achievedAt: startedAt } : null;
}

/** One log's best value for one record type. */
export type SessionResult = Omit<ExerciseRecord, 'set'>;

/** Highest first. Of equal results, the earliest ranks first. */
export function compareResults(first: SessionResult, second: SessionResult): number {
  if (first.value !== second.value) return second.value - first.value;
  if (first.achievedAt !== second.achievedAt) return first.achievedAt - second.achievedAt;
  if (first.logId === second.logId) return 0;
  return first.logId < second.logId ? -1 : 1;
}

/** Returns each session's best set, in the order of compareResults. */
export function rankBestSets(
  sessions: readonly ExerciseSession[],
  recordType: RecordType,
): ExerciseRecord[] {
  return sessions.flatMap((session) => findBestSet(session, recordType) ?? []).sort(compareResults);
}

/** Tells whether a set of `exercise` exceeds one of `records`. A first result exceeds nothing. */
export function exceedsRecord(
  { sets, tracking }: LoggedExercise,
  records: ExerciseSummary['records'],
): boolean {
  return RECORD_TYPES.some((recordType) => {
    const record = records[recordType];
    return record && sets.some((set) => measureSet(set, tracking, recordType) > record.value);
  });
}
