import { scanEventsCollection, type ScanEvent } from '@fuelmark/domain/products';
import { type SyncedRecords, useSyncedRecords } from '../sync/useSyncedRecords';

export function useScanHistory(): SyncedRecords<ScanEvent> {
  return useSyncedRecords(scanEventsCollection, { pageSize: 15 });
}
