import { isTombstone, type CollectionLayout, type SyncedRecord } from '@fuelmark/domain/sync';

type SortValue = string | number;

/** Inclusive bounds on a collection's `sortField`. */
export interface RecordRange {
  from?: SortValue;
  to?: SortValue;
}

export interface RecordPageRequest<Item> extends RecordRange {
  pageSize: number;
  /** The last record of the previous page. */
  after?: Item | null;
}

export function getSortValue(
  { sortField }: CollectionLayout,
  record: Record<string, unknown>,
): SortValue {
  return record[sortField] as SortValue;
}

/** Orders as the Firestore query does: by `sortField`, then by id, both descending. */
export function compareRecords(
  collection: CollectionLayout,
  first: SyncedRecord,
  second: SyncedRecord,
): number {
  const firstValue = getSortValue(collection, first);
  const secondValue = getSortValue(collection, second);
  if (firstValue !== secondValue) return firstValue > secondValue ? -1 : 1;
  if (first.id === second.id) return 0;
  return first.id > second.id ? -1 : 1;
}

/** Returns the records in `range`, without tombstones, in query order. */
export function selectRecords(
  collection: CollectionLayout,
  records: Iterable<SyncedRecord>,
  { from, to }: RecordRange = {},
): SyncedRecord[] {
  return [...records]
    .filter((record) => !isTombstone(record))
    .filter((record) => {
      const value = getSortValue(collection, record);
      return (from === undefined || value >= from) && (to === undefined || value <= to);
    })
    .sort((first, second) => compareRecords(collection, first, second));
}
