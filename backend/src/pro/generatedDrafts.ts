import { AppError } from '@fuelmark/domain/errors';
import type { GeneratedDraft } from '@fuelmark/domain/pro';
import type { GeneratedWorkout } from '@fuelmark/domain/workouts';
import { randomUUID } from 'node:crypto';
import { getUserCollection, type TypedDocument } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';

/** More than one, so that the draft on screen survives a lost response or a second device. */
const MAX_DRAFT_COUNT = 5;

interface StoredDraft {
  id: string;
  workout: GeneratedWorkout;
  swappedOutExerciseIds: string[];
}

interface RecentDrafts {
  /** Newest first. */
  drafts: StoredDraft[];
}

function getDraftsReference(userId: string): TypedDocument<RecentDrafts> {
  return getUserCollection<RecentDrafts>(userId, 'generatedDrafts').doc('recent');
}

export async function findDraft(userId: string, draftId: string): Promise<StoredDraft | null> {
  const snapshot = await getDraftsReference(userId).get();
  return snapshot.data()?.drafts.find(({ id }) => id === draftId) ?? null;
}

export async function requireDraft(userId: string, draftId: string): Promise<StoredDraft> {
  const draft = await findDraft(userId, draftId);
  if (!draft) {
    throw new AppError('workoutDraftExpired', `draftId is not among the last ${MAX_DRAFT_COUNT}.`);
  }
  return draft;
}

export async function addDraft(
  userId: string,
  content: Omit<StoredDraft, 'id'>,
): Promise<GeneratedDraft> {
  const draft = { id: randomUUID(), ...content };
  const reference = getDraftsReference(userId);
  await runSerializedTransaction(reference, async (transaction) => {
    const drafts = (await transaction.get(reference)).data()?.drafts ?? [];
    transaction.set(reference, { drafts: [draft, ...drafts].slice(0, MAX_DRAFT_COUNT) });
  });
  return { id: draft.id, ...draft.workout };
}
