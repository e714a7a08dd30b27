import {
  reviewVerificationContract,
  type VerificationRequest,
  type VerificationState,
} from '@fuelmark/domain/directory';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  buildVerificationRequestsQuery,
  fetchVerification,
  type Verification,
} from '../../services/directory/verificationQueries';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import type { Loadable, Paged } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { usePagedQuery } from '../data/usePagedQuery';
import { DIRECTORY_KEY } from '../directory/useDirectory';
import { ADMIN_KEY } from './useAdminHome';

const VERIFICATIONS_KEY = [...ADMIN_KEY, 'verifications'];
const LISTS_KEY = [...VERIFICATIONS_KEY, 'list'];

export function useVerificationRequestsQuery(state: VerificationState): Paged<VerificationRequest> {
  return usePagedQuery({
    queryKey: [...LISTS_KEY, state],
    buildQuery: (firestore) => buildVerificationRequestsQuery(firestore, state),
  });
}

/** Not cached after its screen closes, so that a review starts from the current application. */
export function useVerificationQuery(userId: string): Loadable<Verification | null> {
  const { firestore } = useSession();
  return useQuery({
    queryKey: [...VERIFICATIONS_KEY, 'review', userId],
    queryFn: () => fetchVerification(firestore, userId),
    gcTime: 0,
  });
}

export function useReviewMutation(): CallableMutation<typeof reviewVerificationContract> {
  const queryClient = useQueryClient();
  return useCallableMutation(reviewVerificationContract, {
    meta: INLINE_ERROR,
    invalidatedKeys: [LISTS_KEY, DIRECTORY_KEY],
    // The applicant or another admin may have changed the request.
    onError: () => void queryClient.invalidateQueries({ queryKey: VERIFICATIONS_KEY }),
  });
}
