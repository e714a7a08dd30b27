import type { FileStore } from '@fuelmark/frontend/src/services/files/fileStore';
import type { MediaStore } from '@fuelmark/frontend/src/services/media/mediaStore';

/**
 * Keeps this phone's photos as files. It mirrors them to `emulatorMedia`, because the functions
 * check that a shared photo exists, and reads other members' photos from there.
 */
export function createFileMediaStore(files: FileStore, emulatorMedia: MediaStore): MediaStore {
  const getPath = (key: string): string => `fake-media/${key}.jpg`;
  return {
    async putMedia(bytes, key) {
      await files.writeFile(getPath(key), bytes);
      return emulatorMedia.putMedia(bytes, key);
    },
    getMediaUrl: async (key) =>
      (await files.findFileUri(getPath(key))) ?? emulatorMedia.getMediaUrl(key),
    async deleteMedia(key) {
      await files.deleteFile(getPath(key));
      await emulatorMedia.deleteMedia(key);
    },
    clearCache: emulatorMedia.clearCache,
  };
}
