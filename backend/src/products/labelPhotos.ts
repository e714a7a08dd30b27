import { AppError } from '@fuelmark/domain/errors';
import { isMediaOwner } from '@fuelmark/domain/media';
import { getFirestore } from 'firebase-admin/firestore';
import { requireData } from '../platform/firestore';
import { readMediaAudience, setMediaAudience } from '../platform/media';
import { getCorrections, getProductCreators } from './collections';

/** Checks the key only: the offline queue may upload the photo after the request that names it. */
export function assertOwnPhotoKey(userId: string, labelPhotoKey: string | null): void {
  if (labelPhotoKey && !isMediaOwner(labelPhotoKey, userId)) {
    throw new AppError('permissionDenied', 'labelPhotoKey belongs to another user.');
  }
}

/** Returns `mediaKey`, or null if its photo has not been uploaded. */
async function shareWithAdmins(mediaKey: string | null): Promise<string | null> {
  if (!mediaKey) return null;
  return getFirestore().runTransaction(async (transaction) => {
    const audience = await readMediaAudience(transaction, mediaKey);
    if (!audience) return null;
    if (audience === 'owner') setMediaAudience(transaction, mediaKey, 'admins');
    return mediaKey;
  });
}

export async function shareLabelPhotos(
  correctionId: string,
): Promise<{ creatorPhotoKey: string | null; reporterPhotoKey: string | null }> {
  const correction = requireData(await getCorrections().doc(correctionId).get());
  const creator = (await getProductCreators().doc(correction.productId).get()).data();
  return {
    creatorPhotoKey: await shareWithAdmins(creator?.labelPhotoKey ?? null),
    reporterPhotoKey: await shareWithAdmins(correction.labelPhotoKey),
  };
}
