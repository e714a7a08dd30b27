// Sync engines against an in-memory server whose failures a test controls.
import { AppError } from '@fuelmark/domain/errors';
import { resolveConflict, syncedRecordSchema } from '@fuelmark/domain/sync';
import { AccountStorage } from '@fuelmark/frontend/src/services/storage/AccountStorage';
import { overlayQueuedRecords } from '@fuelmark/frontend/src/services/sync/overlayQueuedRecords';
import { selectRecords } from '@fuelmark/frontend/src/services/sync/recordRange';
import { SyncEngine } from '@fuelmark/frontend/src/services/sync/SyncEngine';
import { z } from 'zod';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createStorageFileStore } from '../../dev/fakes/storageFileStore';

export const COLLECTION = {
  name: 'foods',
  schema: syncedRecordSchema.extend({ name: z.string() }),
  sortField: 'name',
  maxCacheBytes: 1000,
};

const engines = [];
afterEach(() => engines.splice(0).forEach((engine) => engine.queue.stop()));

export function createSyncServer() {
  return { records: new Map(), photos: new Map(), refusedIds: new Set() };
}

export class SyncDevice {
  /** `lossy` delivers each request and loses its response. */
  connection: 'online' | 'offline' | 'lossy' = 'online';
  /** Each response waits for it. */
  responseGate = Promise.resolve();
  storage = createMemoryStorage();
  documentFiles = createStorageFileStore(createMemoryStorage());
  engine;
  server;

  constructor(server) {
    this.server = server;
  }

  async startApp(userId = 'owner') {
    this.engine?.queue.stop();
    const { records, photos, refusedIds } = this.server;
    this.engine = new SyncEngine({
      storage: await AccountStorage.open(this.storage, userId),
      documentFiles: this.documentFiles,
      media: {
        putMedia: (bytes, key) => this.sendRequest(() => photos.set(key, bytes)),
        deleteMedia: (key) => this.sendRequest(() => photos.delete(key)),
      },
      server: {
        fetchRecords: (collection, request) =>
          this.sendRequest(() =>
            selectRecords(collection, records.values(), request).slice(0, request.pageSize),
          ),
        writeRecord: (collectionName, record) =>
          this.sendRequest(() => {
            if (refusedIds.has(record.id)) throw new AppError('permissionDenied', 'Refused.');
            records.set(record.id, resolveConflict(collectionName, records.get(record.id), record));
            return records.get(record.id);
          }),
      },
    });
    engines.push(this.engine);
    return this;
  }

  async sendRequest(handleRequest) {
    if (this.connection === 'offline') throw new AppError('offline', 'No connection.');
    const response = handleRequest();
    await this.responseGate;
    if (this.connection === 'lossy') throw new AppError('timeout', 'No response.');
    return response;
  }

  /** Returns the function that releases the responses. */
  delayResponses() {
    let releaseResponses;
    this.responseGate = new Promise((resolve) => (releaseResponses = resolve));
    return releaseResponses;
  }

  saveRecord(id, name = id) {
    return this.engine.saveRecord(COLLECTION, { id, name });
  }

  deleteRecord(id) {
    return this.engine.deleteRecord(COLLECTION, id);
  }

  async synchronize() {
    this.connection = 'online';
    await this.engine.queue.flush();
    await this.engine.refreshPage(COLLECTION, { pageSize: 100 });
  }

  listQueueItems() {
    return this.engine.queue.store.getState().items;
  }

  listVisibleNames() {
    const cached = this.engine.cache.getStore(COLLECTION.name).getState();
    return listNames(overlayQueuedRecords(COLLECTION.name, cached, this.listQueueItems()));
  }
}

export function listNames(records) {
  return selectRecords(COLLECTION, records.values())
    .map(({ name }) => name)
    .sort();
}
