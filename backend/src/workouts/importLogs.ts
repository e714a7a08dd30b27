import type { SyncedCollectionName } from '@fuelmark/domain/sync';
import type { ImportPage } from '@fuelmark/domain/workoutImport';
import { listExerciseSessions } from '@fuelmark/domain/workoutProgress';
import type { Transaction } from 'firebase-admin/firestore';
import { getUserCollection, getUserReference } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { addSessions } from './rankings';
import { readSummaries, writeSummary } from './summaryDocuments';

/** Marks a record that is unchanged since its import. Any edit on a device is newer. */
export const IMPORTED_EDITED_AT = 0;

/** Returns the distinct `records` without a document. A tombstone counts, so a deletion stands. */
async function selectNewRecords<Item extends { id: string }>(
  transaction: Transaction,
  userId: string,
  collectionName: SyncedCollectionName,
  records: readonly Item[],
): Promise<(Item & { editedAt: number })[]> {
  if (records.length === 0) return [];
  const collection = getUserCollection(userId, collectionName);
  const distinctRecords = [...new Map(records.map((record) => [record.id, record])).values()];
  const snapshots = await transaction.getAll(
    ...distinctRecords.map(({ id }) => collection.doc(id)),
  );
  return distinctRecords
    .filter((_, index) => !snapshots[index]?.exists)
    .map((record) => ({ ...record, editedAt: IMPORTED_EDITED_AT }));
}

/** Updates the summaries in the same transaction, once for each exercise instead of for each log. */
export function storeImportedLogs(
  userId: string,
  page: ImportPage,
): Promise<{ addedCount: number }> {
  return runSerializedTransaction(getUserReference(userId), async (transaction) => {
    const logs = await selectNewRecords(transaction, userId, 'workoutLogs', page.logs);
    const exercises = await selectNewRecords(
      transaction,
      userId,
      'customExercises',
      page.customExercises,
    );
    const summaries = await readSummaries(
      transaction,
      userId,
      logs.flatMap((log) => log.exerciseIds),
    );

    for (const log of logs) {
      transaction.create(getUserCollection(userId, 'workoutLogs').doc(log.id), log);
    }
    for (const exercise of exercises) {
      transaction.create(getUserCollection(userId, 'customExercises').doc(exercise.id), exercise);
    }
    for (const stored of summaries) {
      const sessions = listExerciseSessions(logs, stored.id);
      writeSummary(transaction, userId, {
        ...stored,
        keySessions: [...stored.keySessions, ...sessions],
        rankings: addSessions(stored.rankings, sessions),
      });
    }
    return { addedCount: logs.length };
  });
}
