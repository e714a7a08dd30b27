import {
  approveCorrectionContract,
  type ProductCorrection,
  rejectCorrectionContract,
  removeProductContract,
} from '@fuelmark/domain/products';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  buildOpenCorrectionsQuery,
  type CorrectionReview,
  fetchCorrectionReview,
} from '../../services/admin/adminQueries';
import { useSession } from '../app/useSession';
import type { Loadable, Paged } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { usePagedQuery } from '../data/usePagedQuery';
import { cacheProduct, productKeys } from '../products/useProducts';
import { ADMIN_KEY } from './useAdminHome';

export type { CorrectionReview };

const CORRECTIONS_KEY = [...ADMIN_KEY, 'corrections'];
const QUEUE_KEY = [...CORRECTIONS_KEY, 'queue'];

export function useOpenCorrectionsQuery(): Paged<ProductCorrection> {
  return usePagedQuery({ queryKey: QUEUE_KEY, buildQuery: buildOpenCorrectionsQuery });
}

/** Not cached after its screens close, so that a review starts from the current product. */
export function useCorrectionReviewQuery(correctionId: string): Loadable<CorrectionReview | null> {
  const { firestore } = useSession();
  return useQuery({
    queryKey: [...CORRECTIONS_KEY, 'review', correctionId],
    queryFn: () => fetchCorrectionReview(firestore, correctionId),
    gcTime: 0,
  });
}

/** For a failed decision: another admin may have closed the correction. */
function useRefetchCorrections(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: CORRECTIONS_KEY });
}

export function useApproveCorrectionMutation(): CallableMutation<typeof approveCorrectionContract> {
  const queryClient = useQueryClient();
  return useCallableMutation(approveCorrectionContract, {
    invalidatedKeys: [QUEUE_KEY, productKeys.searches],
    onSuccess: ({ product }) => cacheProduct(queryClient, product),
    onError: useRefetchCorrections(),
  });
}

export function useRejectCorrectionMutation(): CallableMutation<typeof rejectCorrectionContract> {
  return useCallableMutation(rejectCorrectionContract, {
    invalidatedKeys: [QUEUE_KEY],
    onError: useRefetchCorrections(),
  });
}

export function useRemoveProductMutation(): CallableMutation<typeof removeProductContract> {
  return useCallableMutation(removeProductContract, {
    invalidatedKeys: [QUEUE_KEY, productKeys.all, productKeys.searches],
    onError: useRefetchCorrections(),
  });
}
