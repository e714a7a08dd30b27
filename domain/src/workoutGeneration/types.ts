import type { Goal } from '../accounts';
import type {
  CustomExercise,
  ExerciseSummary,
  GeneratedWorkout,
  WorkoutLog,
  WorkoutRequest,
} from '../workouts';

export type ExerciseHistory = Pick<ExerciseSummary, 'id' | 'lastPerformedAt' | 'lastSets'>;

export interface GenerationInput {
  request: WorkoutRequest;
  goals: readonly Goal[];
  age: number | null;
  /** Logs that started more than RECOVERY_PERIOD_MS before `now` are ignored. */
  recentLogs: readonly Pick<WorkoutLog, 'startedAt' | 'exerciseIds'>[];
  /** The custom exercises that `recentLogs` refer to. */
  customExercises: readonly Pick<CustomExercise, 'id' | 'primaryMuscles'>[];
  summaries: readonly ExerciseHistory[];
  /** The exercises of the workout that Regenerate replaces, or those that swaps have removed. */
  previousExerciseIds: readonly string[];
  seed: number;
  now: number;
}

export type GenerationFailure =
  /** The sore areas leave no warm-up, or too few main exercises for the shortest workout. */
  | { cause: 'tooFewExercises' }
  /** Every exercise of the requested finish loads a sore area. */
  | { cause: 'finishUnavailable' }
  /** The remaining exercises cannot fill the requested time, but can fill `maxMinutes`. */
  | { cause: 'durationTooLong'; maxMinutes: number }
  /** Regenerate or a swap found no different result within the constraints. */
  | { cause: 'noAlternative' };

export type GenerationResult =
  { workout: GeneratedWorkout; failure: null } | { workout: null; failure: GenerationFailure };
