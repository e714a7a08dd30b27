import { AppError } from '@fuelmark/domain/errors';
import {
  type CollectionLayout,
  getNextEditedAt,
  type RecordDraft,
  type SyncedCollection,
  type SyncedRecord,
} from '@fuelmark/domain/sync';
import type { FileStore } from '../files/fileStore';
import type { MediaStore } from '../media/mediaStore';
import type { AccountStorage } from '../storage/AccountStorage';
import {
  getPhotoKey,
  getQueuedPhotoPath,
  getRecordKey,
  type QueuedChange,
  type QueueItem,
} from './queueItem';
import { RecordCache } from './RecordCache';
import { compareRecords, type RecordPageRequest, selectRecords } from './recordRange';
import type { RecordServer } from './recordServer';
import { SyncQueue } from './SyncQueue';

interface SyncDependencies {
  storage: AccountStorage;
  server: RecordServer;
  media: MediaStore;
  documentFiles: FileStore;
}

/** Offline-first access to one account's records and photos. */
export class SyncEngine {
  readonly queue: SyncQueue;
  readonly cache: RecordCache;

  constructor(private readonly dependencies: SyncDependencies) {
    this.cache = new RecordCache(dependencies.storage);
    this.queue = new SyncQueue(dependencies.storage, (change) => this.sendChange(change));
  }

  /** Resolves once the record is stored on the device. */
  async saveRecord<Item extends SyncedRecord>(
    collection: SyncedCollection<Item>,
    draft: RecordDraft<Item>,
  ): Promise<void> {
    const { data, error } = collection.schema.safeParse({ ...draft, editedAt: 0 });
    if (error)
      throw new AppError('invalidInput', `Invalid ${collection.name} record: ${error.message}`);
    await this.enqueueRecord(collection, data);
  }

  deleteRecord(collection: CollectionLayout, id: string): Promise<void> {
    return this.enqueueRecord(collection, { id, isDeleted: true });
  }

  async savePhoto(bytes: Uint8Array, mediaKey: string): Promise<void> {
    await this.dependencies.documentFiles.writeFile(getQueuedPhotoPath(mediaKey), bytes);
    await this.queue.enqueueChange(getPhotoKey(mediaKey), () => ({
      kind: 'photoUpload',
      mediaKey,
    }));
  }

  deletePhoto(mediaKey: string): Promise<void> {
    return this.queue.enqueueChange(getPhotoKey(mediaKey), () => ({
      kind: 'photoDeletion',
      mediaKey,
    }));
  }

  async getPhotoUrl(mediaKey: string): Promise<string> {
    const { documentFiles, media } = this.dependencies;
    return (
      (await documentFiles.findFileUri(getQueuedPhotoPath(mediaKey))) ?? media.getMediaUrl(mediaKey)
    );
  }

  async discardItem(item: QueueItem): Promise<void> {
    await this.queue.removeItem(item);
    if (item.kind !== 'record') {
      await this.dependencies.documentFiles.deleteFile(getQueuedPhotoPath(item.mediaKey));
    }
  }

  /** Fetches one page into the cache, and drops the cached records that it shows to be deleted. */
  async refreshPage<Item extends SyncedRecord>(
    collection: SyncedCollection<Item>,
    request: RecordPageRequest<Item>,
  ): Promise<Item[]> {
    const cachedRecords = this.cache.getStore(collection.name).getState();
    const received = await this.dependencies.server.fetchRecords(collection, request);
    const receivedIds = new Set(received.map(({ id }) => id));
    const lastOfFullPage = received[request.pageSize - 1];
    const missing = selectRecords(collection, cachedRecords.values(), request).filter(
      (record) =>
        !receivedIds.has(record.id) &&
        (!request.after || compareRecords(collection, record, request.after) > 0) &&
        (!lastOfFullPage || compareRecords(collection, record, lastOfFullPage) < 0),
    );
    await this.cache.mergeRecords(collection, received, missing);
    return received;
  }

  async refreshRecord(collection: CollectionLayout, id: string): Promise<SyncedRecord | null> {
    const cached = this.cache.getStore(collection.name).getState().get(id);
    const received = await this.dependencies.server.fetchRecord(collection.name, id);
    if (received) await this.cache.mergeRecords(collection, [received]);
    else if (cached) await this.cache.mergeRecords(collection, [], [cached]);
    return received;
  }

  private enqueueRecord(
    { name, sortField, maxCacheBytes }: CollectionLayout,
    content: { id: string; isDeleted?: true },
  ): Promise<void> {
    return this.queue.enqueueChange(getRecordKey(name, content.id), (replaced) => {
      const previousEditedAt = Math.max(
        replaced?.kind === 'record' ? replaced.record.editedAt : 0,
        this.cache.getStore(name).getState().get(content.id)?.editedAt ?? 0,
      );
      const record = { ...content, editedAt: getNextEditedAt(Date.now(), previousEditedAt) };
      return { kind: 'record', collection: { name, sortField, maxCacheBytes }, record };
    });
  }

  private async sendChange(change: QueuedChange): Promise<void> {
    const { server, media, documentFiles } = this.dependencies;
    if (change.kind === 'record') {
      const stored = await server.writeRecord(change.collection.name, change.record);
      return this.cache.mergeRecords(change.collection, [stored]);
    }
    const path = getQueuedPhotoPath(change.mediaKey);
    if (change.kind === 'photoDeletion') {
      await media.deleteMedia(change.mediaKey);
    } else {
      // The file is gone when the app was killed between a finished upload and its dequeuing.
      const bytes = await documentFiles.readFile(path);
      await (bytes ? media.putMedia(bytes, change.mediaKey) : media.getMediaUrl(change.mediaKey));
    }
    await documentFiles.deleteFile(path);
  }
}
