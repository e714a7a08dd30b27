import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { getCollection, type TypedCollection, type TypedDocument } from './firestore';

/** The document `accountDeletions/{userId}`. Each write to it triggers one more page. */
interface DeletionJob {
  pageCount: number;
}

export function getDeletionJobs(): TypedCollection<DeletionJob> {
  return getCollection('accountDeletions');
}

export function getDeletionJobReference(userId: string): TypedDocument<DeletionJob> {
  return getDeletionJobs().doc(userId);
}

export function scheduleDeletionPage(transaction: Transaction, userId: string): void {
  transaction.set(
    getDeletionJobReference(userId),
    { pageCount: FieldValue.increment(1) },
    { merge: true },
  );
}

/** scheduleDeletionPage for a caller that has no transaction. */
export function triggerDeletionPage(userId: string): Promise<void> {
  return getFirestore().runTransaction(async (transaction) =>
    scheduleDeletionPage(transaction, userId),
  );
}
