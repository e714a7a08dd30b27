import {
  type Application,
  applyForVerificationContract,
  updateDirectoryProfileContract,
} from '@fuelmark/domain/directory';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { fetchVerification, type Verification } from '../../services/directory/verificationQueries';
import { callFunction } from '../../services/firebase/callFunction';
import { useUser } from '../accounts/useUser';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import type { Loadable } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { type Photo, usePhotoStore } from '../media/usePhotos';
import { DIRECTORY_KEY } from './useDirectory';

export type { Verification };

interface ApplicationWithEvidence extends Application {
  /** A new photo, or the media key of the one sent before. */
  evidence: Photo | string;
}

/** null means that the user has never applied. */
export function useOwnVerificationQuery(): Loadable<Verification | null> {
  const { firestore, userId } = useSession();
  const { role } = useUser();
  return useQuery({
    // `role` follows the server live, so an approval or a revocation refetches at once.
    queryKey: [...DIRECTORY_KEY, 'verification', role],
    queryFn: () => fetchVerification(firestore, userId),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useApplyMutation(): UseMutationResult<unknown, Error, ApplicationWithEvidence> {
  const { functions } = useSession();
  const queryClient = useQueryClient();
  const { uploadPhoto } = usePhotoStore();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: async ({ evidence, ...application }: ApplicationWithEvidence) =>
      callFunction(functions, applyForVerificationContract, {
        ...application,
        evidencePhotoKey: await uploadPhoto(evidence),
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DIRECTORY_KEY }),
  });
}

export function useUpdateDetailsMutation(): CallableMutation<
  typeof updateDirectoryProfileContract
> {
  return useCallableMutation(updateDirectoryProfileContract, {
    meta: INLINE_ERROR,
    invalidatedKeys: [DIRECTORY_KEY],
  });
}
