import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStore } from '../files/fileStore';
import type { Photo } from '../media/photoPicker';

/** Label photos that stay on the device until their draft is confirmed. */
interface DraftPhotos {
  writePhoto(photo: Photo): Promise<unknown>;
  readPhoto(photoId: string | null): Promise<Photo | null>;
  deletePhoto(photoId: string): Promise<void>;
}

export function createDraftPhotos(files: FileStore, userId: string): DraftPhotos {
  const getPath = (photoId: string): string => `${userId}/drafts/${photoId}.jpg`;
  return {
    writePhoto: (photo) => files.writeFile(getPath(photo.id), toByteArray(photo.base64)),
    async readPhoto(photoId) {
      if (photoId === null) return null;
      const bytes = await files.readFile(getPath(photoId));
      const uri = await files.findFileUri(getPath(photoId));
      return bytes && uri ? { id: photoId, uri, base64: fromByteArray(bytes) } : null;
    },
    deletePhoto: (photoId) => files.deleteFile(getPath(photoId)),
  };
}
