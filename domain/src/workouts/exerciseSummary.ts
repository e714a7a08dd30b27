import type { TrackingType } from './exerciseReference';
import type { LoggedSet } from './workoutLog';

/** `oneRepMax`, `load` and `setVolume` are in kilograms, and `distance` is in meters. */
export const RECORD_TYPES = [
  'oneRepMax',
  'load',
  'setVolume',
  'reps',
  'seconds',
  'distance',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export interface ExerciseRecord {
  value: number;
  set: LoggedSet;
  logId: string;
  /** The `startedAt` of the log. */
  achievedAt: number;
}

/** The document `users/{uid}/exerciseSummaries/{id}`, where `id` is the exercise id. */
export interface ExerciseSummary {
  id: string;
  name: string;
  tracking: TrackingType;
  lastLogId: string;
  /** The `startedAt` of the log `lastLogId`. */
  lastPerformedAt: number;
  lastSets: LoggedSet[];
  records: Record<RecordType, ExerciseRecord | null>;
}
