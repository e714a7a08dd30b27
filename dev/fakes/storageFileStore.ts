import type { FileStore } from '@fuelmark/frontend/src/services/files/fileStore';
import type { KeyValueStorage } from '@fuelmark/frontend/src/services/storage/keyValueStorage';
import { fromByteArray, toByteArray } from 'base64-js';

/** Stands in where expo-file-system cannot run. Its URIs are JPEG data URIs. */
export function createStorageFileStore(storage: KeyValueStorage): FileStore {
  const getKey = (path: string): string => `files/${path}`;
  const toDataUri = (base64: string): string => `data:image/jpeg;base64,${base64}`;
  return {
    async writeFile(path, bytes) {
      const base64 = fromByteArray(bytes);
      await storage.setItem(getKey(path), base64);
      return toDataUri(base64);
    },
    async readFile(path) {
      const base64 = await storage.getItem(getKey(path));
      return base64 === null ? null : toByteArray(base64);
    },
    async findFileUri(path) {
      const base64 = await storage.getItem(getKey(path));
      return base64 === null ? null : toDataUri(base64);
    },
    deleteFile: (path) => storage.removeItem(getKey(path)),
    async deleteDirectory(path) {
      for (const key of await storage.getAllKeys()) {
        if (key.startsWith(getKey(`${path}/`))) await storage.removeItem(key);
      }
    },
  };
}
