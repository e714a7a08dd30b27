import { AppError } from '@fuelmark/domain/errors';
import { getMediaDocumentPath, isMediaOwner, type MediaAudience } from '@fuelmark/domain/media';
import { getFirestore } from 'firebase-admin/firestore';
import type { DocumentWriter } from './firestore';

/** Throws unless `userId` has uploaded `mediaKey`. Call it on every key that a request names. */
export async function assertOwnMedia(userId: string, mediaKey: string): Promise<void> {
  if (!isMediaOwner(mediaKey, userId)) {
    throw new AppError('permissionDenied', 'mediaKey belongs to another user.');
  }
  const reference = getFirestore().doc(getMediaDocumentPath(mediaKey));
  const [snapshot] = await getFirestore().getAll(reference, { fieldMask: ['audience'] });
  if (!snapshot?.exists) throw new AppError('photoMissing', 'mediaKey has no media document.');
}

/** The commit fails if the media document does not exist. */
export function setMediaAudience(
  writer: DocumentWriter,
  mediaKey: string,
  audience: MediaAudience,
): void {
  writer.update(getFirestore().doc(getMediaDocumentPath(mediaKey)), { audience });
}
