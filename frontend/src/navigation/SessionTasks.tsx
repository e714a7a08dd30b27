import { useApplyPendingInvite } from '../hooks/invites/useApplyPendingInvite';
import { usePurchaseSync } from '../hooks/pro/usePurchases';
import { useFlaggedListQuery } from '../hooks/products/useProducts';
import { useDraftResolver } from '../hooks/scan/useDraftResolver';
import { useWorkoutTasks } from '../hooks/workouts/useWorkoutTasks';

/** Runs the background work of a signed-in account, whichever screen is open. */
export function SessionTasks(): null {
  // Keeps the flagged list on the device, for scoring offline.
  useFlaggedListQuery();
  useDraftResolver();
  usePurchaseSync();
  useWorkoutTasks();
  useApplyPendingInvite();
  return null;
}
