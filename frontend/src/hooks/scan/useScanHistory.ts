import { SCAN_EVENTS, type ScanEvent } from '@fuelmark/domain/products';
import { type SyncedRecords, useSyncedRecords } from '../sync/useSyncedRecords';

export function useScanHistory(): SyncedRecords<ScanEvent> {
  return useSyncedRecords(SCAN_EVENTS, { pageSize: 15 });
}
