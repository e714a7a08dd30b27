import {
  resolveConflict,
  type SyncedCollection,
  type SyncedCollectionName,
  type SyncedRecord,
} from '@fuelmark/domain/sync';
import {
  doc,
  documentId,
  type Firestore,
  orderBy,
  query,
  runTransaction,
  startAfter,
  where,
} from 'firebase/firestore';
import { fetchDocument, fetchDocuments, getCollection } from '../firebase/firestore';
import { sendRequest } from '../firebase/sendRequest';
import { getSortValue, type RecordPageRequest } from './recordRange';

/** The server side of one user's synced collections. */
export interface RecordServer {
  /** Writes `record` unless the server's version wins. Returns the version that the server keeps. */
  writeRecord(collectionName: SyncedCollectionName, record: SyncedRecord): Promise<SyncedRecord>;
  fetchRecord(collectionName: SyncedCollectionName, id: string): Promise<SyncedRecord | null>;
  fetchRecords<Item extends SyncedRecord>(
    collection: SyncedCollection<Item>,
    request: RecordPageRequest<Item>,
  ): Promise<Item[]>;
}

export function createRecordServer(firestore: Firestore, userId: string): RecordServer {
  const getPath = (collectionName: string): string => `users/${userId}/${collectionName}`;
  return {
    writeRecord(collectionName, record) {
      const reference = doc(firestore, getPath(collectionName), record.id);
      // A transaction fails offline, whereas setDoc would stay pending inside the SDK.
      return sendRequest(() =>
        runTransaction(firestore, async (transaction) => {
          const stored = (await transaction.get(reference)).data() as SyncedRecord | undefined;
          const resolved = resolveConflict(collectionName, stored, record);
          if (resolved !== stored) transaction.set(reference, resolved);
          return resolved;
        }),
      );
    },
    fetchRecord: (collectionName, id) =>
      fetchDocument(firestore, `${getPath(collectionName)}/${id}`),
    fetchRecords<Item extends SyncedRecord>(
      collection: SyncedCollection<Item>,
      { from, to, after, pageSize }: RecordPageRequest<Item>,
    ) {
      const { name, sortField } = collection;
      const rangeQuery = query(
        getCollection<Item>(firestore, getPath(name)),
        ...(from === undefined ? [] : [where(sortField, '>=', from)]),
        ...(to === undefined ? [] : [where(sortField, '<=', to)]),
        orderBy(sortField, 'desc'),
        orderBy(documentId(), 'desc'),
        ...(after ? [startAfter(getSortValue(collection, after), after.id)] : []),
      );
      return fetchDocuments(rangeQuery, pageSize);
    },
  };
}
