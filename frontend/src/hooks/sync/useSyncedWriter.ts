import type { RecordDraft, SyncedCollection, SyncedRecord } from '@fuelmark/domain/sync';
import { useMemo } from 'react';
import { playHaptic } from '../../services/haptics';
import { showErrorToast, showUndoToast } from '../../store/toast';
import { useSession } from '../app/useSession';

/** Each function resolves to true once the change is on the device. A failure shows a toast. */
interface SyncedWriter<Item extends SyncedRecord> {
  saveRecord: (draft: RecordDraft<Item>) => Promise<boolean>;
  deleteRecord: (id: string) => Promise<boolean>;
  /** Deletes `record` and shows `message` in a toast with Undo. */
  deleteWithUndo: (record: Item, message: string, onUndoExpire?: () => void) => Promise<boolean>;
}

async function reportFailure(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

export function useSyncedWriter<Item extends SyncedRecord>(
  collection: SyncedCollection<Item>,
): SyncedWriter<Item> {
  const { sync } = useSession();
  return useMemo(() => {
    const saveRecord = (draft: RecordDraft<Item>): Promise<boolean> =>
      reportFailure(sync.saveRecord(collection, draft));
    const deleteRecord = (id: string): Promise<boolean> =>
      reportFailure(sync.deleteRecord(collection, id));
    return {
      saveRecord,
      deleteRecord,
      async deleteWithUndo(record, message, onUndoExpire) {
        if (!(await deleteRecord(record.id))) return false;
        playHaptic('warning');
        showUndoToast(message, () => saveRecord(record), onUndoExpire);
        return true;
      },
    };
  }, [collection, sync]);
}
