import { useApplyPendingInvite } from '../hooks/invites/useApplyPendingInvite';
import { usePurchaseSync } from '../hooks/pro/usePurchases';
import { useNutritionSender } from '../hooks/products/usePendingNutrition';
import { useFlaggedListQuery } from '../hooks/products/useProducts';
import { useDraftResolver } from '../hooks/scan/useDraftResolver';
import { useSummaryListener } from '../hooks/workouts/useExerciseSummaries';
import { useWorkoutTimer } from '../hooks/workouts/useWorkoutTimer';

/** Runs the background work of a signed-in account, whichever screen is open. */
export function SessionTasks(): null {
  // Keeps the flagged list on the device, for scoring offline.
  useFlaggedListQuery();
  useDraftResolver();
  useNutritionSender();
  usePurchaseSync();
  useSummaryListener();
  useWorkoutTimer();
  useApplyPendingInvite();
  return null;
}
