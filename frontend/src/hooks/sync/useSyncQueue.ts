import type { SyncedCollectionName } from '@fuelmark/domain/sync';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { getRecordKey, type QueueItem } from '../../services/sync/queueItem';
import { useSession } from '../app/useSession';

export function useQueueItems(): readonly QueueItem[] {
  return useStore(useSession().sync.queue.store, ({ items }) => items);
}

/** Returns the record's unsent change, if it has one. */
export function useQueueItem(
  collectionName: SyncedCollectionName,
  recordId: string,
): QueueItem | undefined {
  const { queue } = useSession().sync;
  return useStore(queue.store, () => queue.findItem(getRecordKey(collectionName, recordId)));
}

type QueueAction = { type: 'flush' } | { type: 'retry' | 'discard'; item: QueueItem };

export function useQueueActionMutation(): UseMutationResult<void, Error, QueueAction> {
  const { sync } = useSession();
  return useMutation({
    mutationFn: (action) => {
      if (action.type === 'flush') return sync.queue.flush();
      return action.type === 'retry'
        ? sync.queue.retryItem(action.item)
        : sync.discardItem(action.item);
    },
  });
}
