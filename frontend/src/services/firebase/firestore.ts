// Reads go to the server: offline, the SDK's memory cache answers with empty or partial results.
import { AppError } from '@fuelmark/domain/errors';
import {
  collection,
  type CollectionReference,
  doc,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  type Query,
  query,
  type QueryDocumentSnapshot,
  startAfter,
} from 'firebase/firestore';
import { sendRequest } from './sendRequest';
import { toAppError } from './toAppError';

export type { Firestore, Query };

const SERVER_SNAPSHOT_TIMEOUT_MS = 10_000;

export type PageCursor = QueryDocumentSnapshot<unknown> | null;

export interface Page<Item> {
  items: Item[];
  /** null on the last page. */
  nextCursor: PageCursor;
}

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: AppError) => void;
}

export function getCollection<Item>(firestore: Firestore, path: string): CollectionReference<Item> {
  return collection(firestore, path) as CollectionReference<Item>;
}

export async function fetchDocument<Item>(
  firestore: Firestore,
  path: string,
  timeoutMs?: number,
): Promise<Item | null> {
  const snapshot = await sendRequest(() => getDocFromServer(doc(firestore, path)), timeoutMs);
  return (snapshot.data() as Item | undefined) ?? null;
}

export async function fetchPage<Item>(
  orderedQuery: Query<Item>,
  pageSize: number,
  cursor: PageCursor = null,
): Promise<Page<Item>> {
  const pageQuery = query(orderedQuery, ...(cursor ? [startAfter(cursor)] : []), limit(pageSize));
  const { docs } = await sendRequest(() => getDocsFromServer(pageQuery));
  return { items: docs.map((snapshot) => snapshot.data()), nextCursor: docs[pageSize - 1] ?? null };
}

export async function fetchDocuments<Item>(
  orderedQuery: Query<Item>,
  maxCount: number,
): Promise<Item[]> {
  return (await fetchPage(orderedQuery, maxCount)).items;
}

function createCacheOnlyError(): AppError {
  return new AppError('offline', 'The listener has only a snapshot with fromCache true.');
}

/** Listens to the first `maxCount` results. Returns the unsubscribe function. */
export function watchDocuments<Item>(
  orderedQuery: Query<Item>,
  maxCount: number,
  { onData, onError }: Observer<Item[]>,
): () => void {
  let offlineTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = onSnapshot(
    query(orderedQuery, limit(maxCount)),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      clearTimeout(offlineTimer);
      // A cached snapshot may be partial. Online, it precedes the server's for a repeated query.
      if (metadata.fromCache) {
        offlineTimer = setTimeout(
          () => onError(createCacheOnlyError()),
          SERVER_SNAPSHOT_TIMEOUT_MS,
        );
      } else {
        onData(docs.map((snapshot) => snapshot.data()));
      }
    },
    (error) => {
      clearTimeout(offlineTimer);
      onError(toAppError(error));
    },
  );
  return () => {
    clearTimeout(offlineTimer);
    unsubscribe();
  };
}

/** Listens to one document; null means that the server has none. Returns the unsubscribe function. */
export function watchDocument<Item>(
  firestore: Firestore,
  path: string,
  { onData, onError }: Observer<Item | null>,
): () => void {
  return onSnapshot(
    doc(firestore, path),
    { includeMetadataChanges: true },
    (snapshot) => {
      const data = snapshot.data() as Item | undefined;
      if (!data && snapshot.metadata.fromCache) onError(createCacheOnlyError());
      else onData(data ?? null);
    },
    (error) => onError(toAppError(error)),
  );
}
