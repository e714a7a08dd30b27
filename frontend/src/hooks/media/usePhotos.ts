import { buildMediaKey, type PhotoKind } from '@fuelmark/domain/media';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import { openSettings } from 'expo-linking';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getErrorMessage, getErrorReason } from '../../i18n/messages';
import type { Photo, PhotoSource } from '../../services/media/photoPicker';
import { getPhotoKey } from '../../services/sync/queueItem';
import { showToast } from '../../store/toast';
import { useServices } from '../app/useServices';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';

export type { Photo, PhotoSource };

/** A newly picked photo, or the media key of a stored one. */
export type PhotoValue = Photo | string | null;

/** A `photo` that is a media key is stored already, and is returned as it is. */
interface PhotoStore {
  /** Stores the photo on the device for the sync queue to upload. Returns its media key. */
  queuePhoto: (photo: Photo | string) => Promise<string>;
  /** Uploads the photo now, for a callable that names it. Returns its media key. */
  uploadPhoto: (photo: Photo | string) => Promise<string>;
  /** Queues the deletion of a photo that only its owner can read. */
  deletePhoto: (mediaKey: string) => Promise<void>;
}

export function usePhotoStore(): PhotoStore {
  const { media } = useServices();
  const { userId, sync } = useSession();
  return useMemo(
    () => ({
      async queuePhoto(photo) {
        if (typeof photo === 'string') return photo;
        const mediaKey = buildMediaKey(userId, photo.id);
        await sync.savePhoto(toByteArray(photo.base64), mediaKey);
        return mediaKey;
      },
      async uploadPhoto(photo) {
        if (typeof photo === 'string') return photo;
        return media.putMedia(toByteArray(photo.base64), buildMediaKey(userId, photo.id));
      },
      deletePhoto: (mediaKey) => sync.deletePhoto(mediaKey),
    }),
    [media, sync, userId],
  );
}

/** Resolves to null when the user cancels. A denied camera shows a toast that links to Settings. */
export function usePickPhotoMutation(
  kind: PhotoKind,
): UseMutationResult<Photo | null, Error, PhotoSource> {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: (source: PhotoSource) => photoPicker.pickPhoto(source, kind),
    onError: (error) => {
      const isDenied = getErrorReason(error) === 'cameraPermissionDenied';
      const action = isDenied ? { label: t('openSettings'), onPress: openSettings } : undefined;
      showToast({ message: getErrorMessage(error), isError: true, action });
    },
  });
}

export function usePhotoUrlQuery(mediaKey: string): UseQueryResult<string> {
  const { sync } = useSession();
  // The URL changes when the upload moves the file from the queue to the cache.
  const isQueued = useStore(
    sync.queue.store,
    () => sync.queue.findItem(getPhotoKey(mediaKey)) !== undefined,
  );
  return useQuery({
    queryKey: ['photoUrl', mediaKey, isQueued],
    queryFn: () => sync.getPhotoUrl(mediaKey),
    networkMode: 'offlineFirst',
  });
}
