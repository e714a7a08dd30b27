import { toLocalDate } from '@fuelmark/domain/dates';
import { createPostContract } from '@fuelmark/domain/feed';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callFunction } from '../../services/firebase/callFunction';
import { useClientId } from '../app/useClientId';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import { type Photo, usePhotoStore } from '../media/usePhotos';

interface PostDraft {
  text: string;
  photo: Photo | null;
  workoutLogId: string | null;
}

export function useCreatePostMutation(): UseMutationResult<unknown, Error, PostDraft> {
  const { functions, sync } = useSession();
  const { uploadPhoto } = usePhotoStore();
  const id = useClientId();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: async ({ text, photo, workoutLogId }: PostDraft) => {
      // The server must have today's log before it accepts the post.
      await sync.queue.flush();
      return callFunction(functions, createPostContract, {
        id,
        text,
        photoKey: photo && (await uploadPhoto(photo)),
        workoutLogId,
        localDate: toLocalDate(Date.now()),
      });
    },
  });
}
