import type { LocalLogs, LogVersion } from '@fuelmark/domain/workoutProgress';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../app/useSession';

/** Returns the logs and tombstones on this device, without a request. */
export function useLocalLogs(): LocalLogs {
  const { sync } = useSession();
  const cachedLogs = useStore(sync.cache.getStore('workoutLogs'));
  const queuedLogs = useStore(
    sync.queue.store,
    useShallow(({ items }) =>
      items.flatMap((item) =>
        item.kind === 'record' && item.collection.name === 'workoutLogs' ? item.record : [],
      ),
    ),
  );
  return useMemo(() => {
    const queuedIds = new Set(queuedLogs.map(({ id }) => id));
    const sentLogs = [...cachedLogs.values()].filter(({ id }) => !queuedIds.has(id));
    return { sent: sentLogs as LogVersion[], queued: queuedLogs as LogVersion[] };
  }, [cachedLogs, queuedLogs]);
}
