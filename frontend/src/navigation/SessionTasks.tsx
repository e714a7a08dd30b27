import { useFlaggedListQuery } from '../hooks/products/useProducts';
import { useDraftResolver } from '../hooks/scan/useDraftResolver';

/** Runs the background work of a signed-in account, whichever screen is open. */
export function SessionTasks(): null {
  // Keeps the flagged list on the device, for scoring offline.
  useFlaggedListQuery();
  useDraftResolver();
import { usePurchaseSync } from '../hooks/pro/usePurchases';

/** Runs the background work of a signed-in account, whichever screen is open. */
export function SessionTasks(): null {
  usePurchaseSync();
  return null;
}
