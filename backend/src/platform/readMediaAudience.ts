import { getMediaDocumentPath, type MediaAudience } from '@fuelmark/domain/media';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

/** Reads without the photo's bytes. Returns null if the media document does not exist. */
export async function readMediaAudience(
  transaction: Transaction,
  mediaKey: string,
): Promise<MediaAudience | null> {
  const reference = getFirestore().doc(getMediaDocumentPath(mediaKey));
  const [snapshot] = await transaction.getAll(reference, { fieldMask: ['audience'] });
  return snapshot?.get('audience') ?? null;
}
