import { AppError } from '@fuelmark/domain/errors';
import { getMediaDocumentPath } from '@fuelmark/domain/media';
import { fromByteArray, toByteArray } from 'base64-js';
import { doc, type Firestore, runTransaction } from 'firebase/firestore';
import type { FileStore } from '../files/fileStore';
import { fetchDocument } from '../firebase/firestore';
import { sendRequest } from '../firebase/sendRequest';

export interface MediaStore {
  /** Stores a JPEG and returns `key`. A key's content never changes, so a repeat does nothing. */
  putMedia(bytes: Uint8Array, key: string): Promise<string>;
  getMediaUrl(key: string): Promise<string>;
  deleteMedia(key: string): Promise<void>;
  /** Removes the copies on this device. */
  clearCache(): Promise<void>;
}

const TRANSFER_TIMEOUT_MS = 60_000;
const CACHE_DIRECTORY = 'media';

/**
 * Keeps each photo in a Firestore document, and caches it in `cacheFiles`. The field is a string:
 * the React Native SDK overflows the stack on a Bytes value above about 120 KB, and then stops.
 */
export function createFirestoreMediaStore(firestore: Firestore, cacheFiles: FileStore): MediaStore {
  const getCachePath = (key: string): string => `${CACHE_DIRECTORY}/${key}.jpg`;
  return {
    async putMedia(bytes, key) {
      const reference = doc(firestore, getMediaDocumentPath(key));
      await sendRequest(
        () =>
          runTransaction(firestore, async (transaction) => {
            if ((await transaction.get(reference)).exists()) return;
            transaction.set(reference, { jpegBase64: fromByteArray(bytes), audience: 'owner' });
          }),
        TRANSFER_TIMEOUT_MS,
      );
      await cacheFiles.writeFile(getCachePath(key), bytes);
      return key;
    },
    async getMediaUrl(key) {
      const cachedUri = await cacheFiles.findFileUri(getCachePath(key));
      if (cachedUri) return cachedUri;
      const media = await fetchDocument<{ jpegBase64: string }>(
        firestore,
        getMediaDocumentPath(key),
        TRANSFER_TIMEOUT_MS,
      );
      if (!media) throw new AppError('photoMissing', 'key has no media document.');
      return cacheFiles.writeFile(getCachePath(key), toByteArray(media.jpegBase64));
    },
    async deleteMedia(key) {
      const reference = doc(firestore, getMediaDocumentPath(key));
      await sendRequest(() =>
        runTransaction(firestore, async (transaction) => transaction.delete(reference)),
      );
      await cacheFiles.deleteFile(getCachePath(key));
    },
    clearCache: () => cacheFiles.deleteDirectory(CACHE_DIRECTORY),
  };
}
