import { getNextEditedAt } from '@fuelmark/domain/sync';
import {
  type StoredSummary,
  SUMMARIES_COLLECTION_NAME,
  summarizeSessions,
} from '@fuelmark/domain/workoutProgress';
import type { Transaction } from 'firebase-admin/firestore';
import { getUserCollection, type TypedDocument } from '../platform/firestore';
import { deriveRankings, type Rankings } from './rankings';

export interface RankedSummary extends StoredSummary {
  rankings: Rankings;
}

/** A summary that version 1.0.0 stored has no `rankings`. */
type SummaryDocument = StoredSummary & Partial<RankedSummary>;

function getSummaryReference(userId: string, exerciseId: string): TypedDocument<SummaryDocument> {
  return getUserCollection<SummaryDocument>(userId, SUMMARIES_COLLECTION_NAME).doc(exerciseId);
}

/** Returns one summary for each distinct id; an empty one where no document exists. */
export async function readSummaries(
  transaction: Transaction,
  userId: string,
  exerciseIds: readonly string[],
): Promise<RankedSummary[]> {
  if (exerciseIds.length === 0) return [];
  const references = [...new Set(exerciseIds)].map((id) => getSummaryReference(userId, id));
  return (await transaction.getAll(...references)).map((snapshot) => {
    const { editedAt = 0, keySessions = [], rankings } = snapshot.data() ?? {};
    return {
      id: snapshot.id,
      editedAt,
      keySessions,
      rankings: rankings ?? deriveRankings(keySessions),
    };
  });
}

/**
 * Drops the sessions of `keySessions` that are no longer key sessions, and advances `editedAt`.
 * A summary without sessions is emptied, not deleted, so that devices see it in their listener.
 */
export function writeSummary(
  transaction: Transaction,
  userId: string,
  { id, editedAt, keySessions, rankings }: RankedSummary,
): void {
  transaction.set(getSummaryReference(userId, id), {
    ...(summarizeSessions(keySessions) ?? { id, keySessions: [] }),
    rankings,
    editedAt: getNextEditedAt(Date.now(), editedAt),
  });
}
