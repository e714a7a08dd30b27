import { getNextEditedAt } from '@fuelmark/domain/sync';
import {
  type ExerciseSession,
  type StoredSummary,
  SUMMARIES_COLLECTION_NAME,
  summarizeSessions,
} from '@fuelmark/domain/workoutProgress';
import type { Transaction } from 'firebase-admin/firestore';
import { getUserCollection, type TypedDocument } from '../platform/firestore';

function getSummaryReference(userId: string, exerciseId: string): TypedDocument<StoredSummary> {
  return getUserCollection<StoredSummary>(userId, SUMMARIES_COLLECTION_NAME).doc(exerciseId);
}

/** Returns one summary for each distinct id; an empty one where no document exists. */
export async function readSummaries(
  transaction: Transaction,
  userId: string,
  exerciseIds: readonly string[],
): Promise<StoredSummary[]> {
  if (exerciseIds.length === 0) return [];
  const references = [...new Set(exerciseIds)].map((id) => getSummaryReference(userId, id));
  const snapshots = await transaction.getAll(...references);
  return snapshots.map(
    (snapshot) => snapshot.data() ?? { id: snapshot.id, editedAt: 0, keySessions: [] },
  );
}

/** A summary without `sessions` is emptied, not deleted, so that devices see it in their listener. */
export function writeSummary(
  transaction: Transaction,
  userId: string,
  stored: StoredSummary,
  sessions: readonly ExerciseSession[],
): void {
  transaction.set(getSummaryReference(userId, stored.id), {
    ...(summarizeSessions(sessions) ?? { id: stored.id, keySessions: [] }),
    editedAt: getNextEditedAt(Date.now(), stored.editedAt),
  });
}
