import { toLocalDate } from '@fuelmark/domain/dates';
import type { ErrorReason } from '@fuelmark/domain/errors';
import { createPostContract } from '@fuelmark/domain/feed';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getErrorReason } from '../../i18n/messages';
import { callFunction } from '../../services/firebase/callFunction';
import { useClientId } from '../app/useClientId';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import { type Photo, usePhotoStore } from '../media/usePhotos';

/** After these failures the post may exist, so its photo must stay. */
const INCONCLUSIVE_REASONS: readonly ErrorReason[] = ['offline', 'timeout', 'internal'];

interface PostDraft {
  text: string;
  photo: Photo | null;
  workoutLogId: string | null;
}

export function useCreatePostMutation(): UseMutationResult<void, Error, PostDraft> {
  const { functions, sync } = useSession();
  const { uploadPhoto, deletePhoto } = usePhotoStore();
  const id = useClientId();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: async ({ photo, ...content }: PostDraft) => {
      // The server must have today's log before it accepts the post.
      await sync.queue.flush();
      const photoKey = photo && (await uploadPhoto(photo));
      const localDate = toLocalDate(Date.now());
      try {
        await callFunction(functions, createPostContract, { ...content, id, photoKey, localDate });
      } catch (error) {
        const isRefused = !INCONCLUSIVE_REASONS.includes(getErrorReason(error));
        if (photoKey && isRefused) await deletePhoto(photoKey);
        throw error;
      }
    },
  });
}
