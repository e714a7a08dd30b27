import { AppError } from '@fuelmark/domain/errors';
import { getMediaDocumentPath, isMediaOwner, type MediaAudience } from '@fuelmark/domain/media';
import { type DocumentReference, getFirestore, type Transaction } from 'firebase-admin/firestore';

export function getMediaReference(mediaKey: string): DocumentReference {
  return getFirestore().doc(getMediaDocumentPath(mediaKey));
}

/** Reads without the photo's bytes. Returns null if the media document does not exist. */
export async function readMediaAudience(
  transaction: Transaction,
  mediaKey: string,
): Promise<MediaAudience | null> {
  const [snapshot] = await transaction.getAll(getMediaReference(mediaKey), {
    fieldMask: ['audience'],
  });
  return snapshot?.get('audience') ?? null;
}

/**
 * Throws unless `userId` has uploaded `mediaKey` and no document shares it yet. A second document
 * could expose the photo of a hidden post, or delete it.
 */
export async function assertUnsharedUpload(
  transaction: Transaction,
  userId: string,
  mediaKey: string,
): Promise<void> {
  if (!isMediaOwner(mediaKey, userId)) {
    throw new AppError('permissionDenied', 'mediaKey belongs to another user.');
  }
  const audience = await readMediaAudience(transaction, mediaKey);
  if (!audience) throw new AppError('photoMissing', 'mediaKey has no media document.');
  if (audience !== 'owner') {
    throw new AppError('invalidInput', `mediaKey is already shared with audience=${audience}.`);
  }
}

/** The commit fails if the media document does not exist. */
export function setMediaAudience(
  transaction: Transaction,
  mediaKey: string,
  audience: MediaAudience,
): void {
  transaction.update(getMediaReference(mediaKey), { audience });
}
