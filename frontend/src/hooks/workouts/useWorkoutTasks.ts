import { useSummaryListener } from './useExerciseSummaries';

/** The background work that workouts need while an account is signed in. */
export function useWorkoutTasks(): void {
  useSummaryListener();
}
