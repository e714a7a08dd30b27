import { useSummaryListener } from './useExerciseSummaries';
import { useWorkoutTimer } from './useWorkoutTimer';

/** The background work that workouts need while an account is signed in. */
export function useWorkoutTasks(): void {
  useSummaryListener();
  useWorkoutTimer();
}
