import { SECOND_MS } from '@fuelmark/domain/dates';
import { isConnectionError } from '@fuelmark/domain/errors';
import { addProductNutritionContract } from '@fuelmark/domain/products';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { callFunction } from '../../services/firebase/callFunction';
import { getPendingNutritionStore, type PendingNutrition } from '../../store/pendingNutrition';
import { showErrorToast } from '../../store/toast';
import { useAccountState, useAccountStore } from '../app/useAccountStore';
import { useSession } from '../app/useSession';
import { cacheProduct, productKeys } from './useProducts';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Returns a function that queues an item, in place of an earlier one for the same product. */
export function useQueueNutrition(): (item: PendingNutrition) => void {
  const store = useAccountStore(getPendingNutritionStore);
  return (item) =>
    store.setState(({ items }) => ({
      items: [...items.filter(({ productId }) => productId !== item.productId), item],
    }));
}

/** Sends the queued items in order: at once, on reconnection, on foreground and at intervals. */
export function useNutritionSender(): void {
  const { functions } = useSession();
  const queryClient = useQueryClient();
  const store = useAccountStore(getPendingNutritionStore);
  const nextItem = useAccountState(getPendingNutritionStore, ({ items }) => items[0]);

  async function sendItem(item: PendingNutrition): Promise<null> {
    try {
      const { product } = await callFunction(functions, addProductNutritionContract, item);
      cacheProduct(queryClient, product);
    } catch (error) {
      if (isConnectionError(error)) throw error;
      // Another member may have added the values first.
      void queryClient.invalidateQueries({ queryKey: productKeys.getProduct(item.productId) });
      showErrorToast(error);
    }
    store.setState(({ items }) => ({ items: items.filter((other) => other !== item) }));
    return null;
  }

  useQuery({
    queryKey: ['pendingNutrition', nextItem],
    queryFn: nextItem ? () => sendItem(nextItem) : skipToken,
    staleTime: 0,
    refetchInterval: RETRY_INTERVAL_MS,
  });
}
