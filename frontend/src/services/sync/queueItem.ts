import type { ErrorReason } from '@fuelmark/domain/errors';
import type { CollectionLayout, SyncedCollectionName, SyncedRecord } from '@fuelmark/domain/sync';

export type QueuedChange =
  | { kind: 'record'; collection: CollectionLayout; record: SyncedRecord }
  | { kind: 'photoUpload' | 'photoDeletion'; mediaKey: string };

export type QueueItem = QueuedChange & {
  /** Identifies the record or photo. A newer change with the same key replaces the item. */
  key: string;
  /** Items are sent in ascending order. */
  sequence: number;
  /** Why the server refused the item. It is not sent again until the user retries. */
  refusal: ErrorReason | null;
};

export function getRecordKey(collectionName: SyncedCollectionName, recordId: string): string {
  return `${collectionName}/${recordId}`;
}

export function getPhotoKey(mediaKey: string): string {
  return `photos/${mediaKey}`;
}

/** A media key starts with its owner's id, so each account's photos share a directory. */
export function getQueuedPhotoPath(mediaKey: string): string {
  return `${mediaKey}.jpg`;
}
