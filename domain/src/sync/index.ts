import { z } from 'zod';
import { idSchema, timestampSchema } from '../contracts';

/** The fields of every document that the sync queue writes. Extend it for a collection's schema. */
export const syncedRecordSchema = z.object({ id: idSchema, editedAt: timestampSchema });
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** Replaces a deleted record, so that an older edit on another device cannot restore it. */
export interface Tombstone extends SyncedRecord {
  isDeleted: true;
}

export type SyncedCollectionName =
  | 'mealEntries'
  | 'foods'
  | 'targets'
  | 'dailySteps'
  | 'scanEvents'
  | 'workoutLogs'
  | 'workouts'
  | 'customExercises';

export interface CollectionLayout {
  name: SyncedCollectionName;
  /**
   * The string or number field that queries filter and sort by, in descending order.
   * It must not be `id` or `editedAt`: queries omit tombstones because they lack this field.
   */
  sortField: string;
  /** The device keeps the records with the highest `sortField` up to this JSON size. */
  maxCacheBytes: number;
}

/** A subcollection of `users/{uid}` that its owner writes through the sync queue. */
export interface SyncedCollection<Item extends SyncedRecord> extends CollectionLayout {
  schema: z.ZodType<Item>;
  sortField: Exclude<keyof Item & string, keyof SyncedRecord>;
}

/** A record before it is saved. The queue sets `editedAt`. */
export type RecordDraft<Item extends SyncedRecord> = Omit<Item, 'editedAt'> & { id: string };

export function isTombstone(record: SyncedRecord): record is Tombstone {
  return 'isDeleted' in record;
}

/** Keeps a record's versions in order when the device clock is behind `previousEditedAt`. */
export function getNextEditedAt(now: number, previousEditedAt = 0): number {
  return Math.max(now, previousEditedAt + 1);
}

function getStepCount(record: SyncedRecord): number {
  return 'steps' in record ? Number(record.steps) : 0;
}

/**
 * Returns the version to keep; `stored` itself when nothing needs writing.
 * The last write wins, except that a day's steps keep the maximum across devices.
 */
export function resolveConflict(
  collectionName: SyncedCollectionName,
  stored: SyncedRecord | undefined,
  incoming: SyncedRecord,
): SyncedRecord {
  if (!stored) return incoming;
  if (collectionName === 'dailySteps') {
    return getStepCount(incoming) > getStepCount(stored)
      ? { ...incoming, editedAt: getNextEditedAt(incoming.editedAt, stored.editedAt) }
      : stored;
  }
  return incoming.editedAt > stored.editedAt ? incoming : stored;
}
