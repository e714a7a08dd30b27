import { getFirestore } from 'firebase-admin/firestore';

const BATCH_SIZE = 400;

export async function seedCollection(
  path: string,
  documents: readonly { id: string }[],
): Promise<void> {
  const firestore = getFirestore();
  for (let start = 0; start < documents.length; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const document of documents.slice(start, start + BATCH_SIZE)) {
      batch.set(firestore.doc(`${path}/${document.id}`), document);
    }
    await batch.commit();
  }
}
