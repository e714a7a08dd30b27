import type { LocalDate } from '@fuelmark/domain/dates';
import type { WorkoutPlan } from '@fuelmark/domain/workoutDrafts';
import type { ExerciseReference, Workout, WorkoutLog } from '@fuelmark/domain/workouts';

export type WorkoutsParams = {
  /** Edits `log`, or else creates a log on `date`. */
  LogWorkout: { log?: WorkoutLog; date?: LocalDate } | undefined;
  /** `nextPlan` is a workout that the user started while another was active. */
  ActiveWorkout: { nextPlan: WorkoutPlan | null } | undefined;
  WorkoutSummary: { logId: string };
  WorkoutLog: { logId: string };
  WorkoutCalendar: undefined;
  SavedWorkouts: undefined;
  SavedWorkout: { workoutId: string };
  EditSavedWorkout: { workout: Workout } | undefined;
  Progress: undefined;
  ExerciseProgress: ExerciseReference;
  ImportWorkouts: undefined;
};
