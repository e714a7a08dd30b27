import { AppError } from '@fuelmark/domain/errors';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createDeviceFileStore } from './files/fileStore';

const SHARED_DIRECTORY_NAME = 'shared';

interface TextFile {
  name: string;
  text: string;
}

/** Exchanges files with other apps. */
export interface Documents {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickTextFile(maxBytes: number): Promise<TextFile | null>;
  /** Writes `chunks` to a file, one at a time, and opens the system's share sheet. */
  shareTextFile(fileName: string, chunks: AsyncIterable<string>, mimeType: string): Promise<void>;
  /** Deletes the files that shareTextFile has written. */
  clearSharedFiles(): Promise<void>;
}

export const deviceDocuments: Documents = {
  async pickTextFile(maxBytes) {
    // No type filter: Android's providers report a CSV file under many MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > maxBytes) {
        throw new AppError(
          'fileTooLarge',
          `size=${cachedCopy.size} exceeds maxBytes=${maxBytes}.`,
          {
            megabytes: maxBytes / 1_000_000,
          },
        );
      }
      return { name: asset.name, text: await cachedCopy.text() };
    } finally {
      cachedCopy.delete();
    }
  },

  async shareTextFile(fileName, chunks, mimeType) {
    // It is not deleted afterwards: on Android the receiving app reads it after shareAsync resolves.
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    for await (const chunk of chunks) file.write(chunk, { append: true });
    await shareAsync(file.uri, { mimeType });
  },

  clearSharedFiles: () => createDeviceFileStore('cache').deleteDirectory(SHARED_DIRECTORY_NAME),
};
