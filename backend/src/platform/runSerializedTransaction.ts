import { type DocumentReference, getFirestore, type Transaction } from 'firebase-admin/firestore';

const lastTransactionByPath = new Map<string, Promise<unknown>>();

/**
 * Runs a transaction after this instance's earlier transactions on `contendedDocument`.
 * An instance serves many requests at once; unserialized, a burst on one document deadlocks and
 * exhausts the SDK's retries. Firestore still isolates transactions across instances.
 */
export async function runSerializedTransaction<Result>(
  contendedDocument: Pick<DocumentReference, 'path'>,
  updateDocuments: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { path } = contendedDocument;
  const runTransaction = (): Promise<Result> => getFirestore().runTransaction(updateDocuments);
  const previous = lastTransactionByPath.get(path) ?? Promise.resolve();
  const current = previous.then(runTransaction, runTransaction);
  lastTransactionByPath.set(path, current);
  try {
    return await current;
  } finally {
    if (lastTransactionByPath.get(path) === current) lastTransactionByPath.delete(path);
  }
}
