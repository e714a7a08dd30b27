import { Directory, File, Paths } from 'expo-file-system';

/** Files by relative path. Store paths, not URIs: iOS moves the app's directories on an update. */
export interface FileStore {
  /** Returns the file's URI. */
  writeFile(path: string, bytes: Uint8Array): Promise<string>;
  readFile(path: string): Promise<Uint8Array | null>;
  findFileUri(path: string): Promise<string | null>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}

export function createDeviceFileStore(root: 'document' | 'cache'): FileStore {
  const getFile = (path: string): File => new File(Paths[root], path);
  return {
    async writeFile(path, bytes) {
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      return file.uri;
    },
    async readFile(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },
    async findFileUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(path) {
      const directory = new Directory(Paths[root], path);
      if (directory.exists) directory.delete();
    },
  };
}
