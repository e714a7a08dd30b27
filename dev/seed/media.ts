import { buildMediaKey, getMediaDocumentPath, type MediaAudience } from '@fuelmark/domain/media';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** Stores `svg` as a photo of `ownerId`, and returns its media key. */
export async function seedPhoto(
  ownerId: string,
  svg: string,
  audience: MediaAudience,
): Promise<string> {
  const mediaKey = buildMediaKey(ownerId, randomUUID());
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
  await getFirestore()
    .doc(getMediaDocumentPath(mediaKey))
    .set({ jpegBase64: jpeg.toString('base64'), audience });
  return mediaKey;
}
