// A listing outlives the admin who made it, so its photo moves out of that admin's account.
import { buildMediaKey } from '@fuelmark/domain/media';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { assertUnsharedUpload, getMediaReference } from '../platform/media';

/** The owner segment of a listing's media key. No account has this id. */
export const LISTING_PHOTO_OWNER_ID = 'market';

/** Returns the photo's new media key. It reads, so call it before the transaction's writes. */
export async function moveUploadToMarket(
  transaction: Transaction,
  uploadKey: string,
  adminId: string,
): Promise<string> {
  await assertUnsharedUpload(transaction, adminId, uploadKey);
  const upload = await transaction.get(getMediaReference(uploadKey));
  const photoKey = buildMediaKey(LISTING_PHOTO_OWNER_ID, randomUUID());
  transaction.create(getMediaReference(photoKey), { ...upload.data(), audience: 'members' });
  transaction.delete(upload.ref);
  return photoKey;
}

export function deleteListingPhoto(transaction: Transaction, photoKey: string | null): void {
  if (photoKey) transaction.delete(getMediaReference(photoKey));
}
