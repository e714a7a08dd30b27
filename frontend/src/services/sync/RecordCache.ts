import type { CollectionLayout, SyncedCollectionName, SyncedRecord } from '@fuelmark/domain/sync';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountStorage } from '../storage/AccountStorage';
import { selectRecords } from './recordRange';

export type RecordMap = ReadonlyMap<string, SyncedRecord>;

/** The last known server version of each record. Unsent changes are in the SyncQueue. */
export class RecordCache {
  private readonly stores = new Map<SyncedCollectionName, StoreApi<RecordMap>>();

  constructor(private readonly storage: AccountStorage) {}

  getStore(collectionName: SyncedCollectionName): StoreApi<RecordMap> {
    let store = this.stores.get(collectionName);
    if (!store) {
      const records = this.storage.readCache<SyncedRecord>(collectionName);
      store = createStore<RecordMap>(() => new Map(records.map((record) => [record.id, record])));
      this.stores.set(collectionName, store);
    }
    return store;
  }

  /**
   * Merges a server reply. Replies can arrive out of order, so a `received` record replaces only
   * an older version, and a `missing` record is dropped only if it has not changed since.
   */
  async mergeRecords(
    collection: CollectionLayout,
    received: readonly SyncedRecord[],
    missing: readonly SyncedRecord[] = [],
  ): Promise<void> {
    const store = this.getStore(collection.name);
    const records = new Map(store.getState());
    const newer = received.filter(
      ({ id, editedAt }) => editedAt > (records.get(id)?.editedAt ?? -1),
    );
    const dropped = missing.filter((record) => records.get(record.id) === record);
    if (newer.length === 0 && dropped.length === 0) return;
    for (const record of newer) records.set(record.id, record);
    for (const record of dropped) records.delete(record.id);
    store.setState(records, true);
    await this.storage.writeCache(
      collection.name,
      selectRecords(collection, records.values()),
      collection.maxCacheBytes,
    );
  }
}
