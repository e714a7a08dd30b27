import { z } from 'zod';

/** `document` is for labels and evidence, whose text must stay legible. */
export type PhotoKind = 'picture' | 'document';

export const PHOTO_LIMITS: Record<PhotoKind, { maxSidePixels: number; maxBytes: number }> = {
  picture: { maxSidePixels: 960, maxBytes: 120_000 },
  document: { maxSidePixels: 1800, maxBytes: 500_000 },
};

/** Who may read a media document besides its owner. Only the server changes it. */
export type MediaAudience = 'owner' | 'admins' | 'members';

/** `{ownerId}/{mediaId}`. */
export const mediaKeySchema = z.string().regex(/^(?!__)[\w-]{1,128}\/(?!__)[\w-]{1,128}$/);

export function buildMediaKey(ownerId: string, mediaId: string): string {
  return `${ownerId}/${mediaId}`;
}

export function isMediaOwner(mediaKey: string, userId: string): boolean {
  return mediaKey.startsWith(`${userId}/`);
}

export function getMediaDocumentPath(mediaKey: string): string {
  return `users/${mediaKey.replace('/', '/media/')}`;
}
