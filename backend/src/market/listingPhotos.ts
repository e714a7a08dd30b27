// A listing outlives the admin who made it, so its photo moves out of that admin's account.
import { AppError } from '@fuelmark/domain/errors';
import { buildMediaKey, getMediaDocumentPath, isMediaOwner } from '@fuelmark/domain/media';
import { type DocumentReference, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

/** The owner segment of a listing's media key. No account has this id. */
export const LISTING_PHOTO_OWNER_ID = 'market';

function getMediaReference(mediaKey: string): DocumentReference {
  return getFirestore().doc(getMediaDocumentPath(mediaKey));
}

/** Returns the photo's new media key. It reads, so call it before the transaction's writes. */
export async function moveUploadToMarket(
  transaction: Transaction,
  uploadKey: string,
  adminId: string,
): Promise<string> {
  const upload = await transaction.get(getMediaReference(uploadKey));
  if (!upload.exists || !isMediaOwner(uploadKey, adminId)) {
    throw new AppError('photoMissing', 'photoKey is not an upload of the caller.');
  }
  const photoKey = buildMediaKey(LISTING_PHOTO_OWNER_ID, randomUUID());
  transaction.create(getMediaReference(photoKey), { ...upload.data(), audience: 'members' });
  transaction.delete(upload.ref);
  return photoKey;
}

export function deleteListingPhoto(transaction: Transaction, photoKey: string | null): void {
  if (photoKey) transaction.delete(getMediaReference(photoKey));
}
