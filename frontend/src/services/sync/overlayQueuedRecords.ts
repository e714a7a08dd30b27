import { resolveConflict, type SyncedCollectionName } from '@fuelmark/domain/sync';
import type { QueueItem } from './queueItem';
import type { RecordMap } from './RecordCache';

/** Returns the records as the server will have them once `items` are sent. */
export function overlayQueuedRecords(
  collectionName: SyncedCollectionName,
  cachedRecords: RecordMap,
  items: readonly QueueItem[],
): RecordMap {
  const records = new Map(cachedRecords);
  for (const item of items) {
    if (item.kind !== 'record' || item.collection.name !== collectionName) continue;
    const { id } = item.record;
    records.set(id, resolveConflict(collectionName, records.get(id), item.record));
  }
  return records;
}
