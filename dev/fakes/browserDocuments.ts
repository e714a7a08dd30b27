import type { Documents } from '@fuelmark/frontend/src/services/documents';
import { getDocumentAsync } from 'expo-document-picker';

/** Reads through the browser's file dialog, and shares a file by downloading it. */
export const browserDocuments: Documents = {
  async pickTextFile() {
    const file = (await getDocumentAsync()).assets?.[0]?.file;
    return file ? { name: file.name, text: await file.text() } : null;
  },
  async shareTextFile(fileName, chunks, mimeType) {
    const parts = [];
    for await (const chunk of chunks) parts.push(chunk);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    link.download = fileName;
    link.click();
  },
  async clearSharedFiles() {},
};
