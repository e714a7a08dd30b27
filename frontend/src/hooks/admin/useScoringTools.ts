import {
  type FlaggedList,
  type Product,
  removeFlaggedAdditiveContract,
  type RescoringJob,
  saveFlaggedAdditiveContract,
  setTierEvidenceContract,
} from '@fuelmark/domain/products';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  buildProductsWithEvidenceQuery,
  watchRecentRescoringJobs,
} from '../../services/admin/adminQueries';
import { fetchFlaggedList } from '../../services/products/productQueries';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import type { Loadable, Paged } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { type Subscribe, useListener } from '../data/useListener';
import { usePagedQuery } from '../data/usePagedQuery';
import { cacheProduct, productKeys } from '../products/useProducts';
import { ADMIN_KEY } from './useAdminHome';

const CURRENT_LIST_KEY = [...ADMIN_KEY, 'flaggedList'];
const EVIDENCE_KEY = [...ADMIN_KEY, 'evidence'];
const FLAGGED_LIST_KEYS = [CURRENT_LIST_KEY, productKeys.flaggedList, productKeys.searches];

/** Skips the device's copy: it can be hours old, and saving from it would undo newer edits. */
export function useCurrentFlaggedListQuery(): Loadable<FlaggedList> {
  const { firestore } = useSession();
  return useQuery({
    queryKey: CURRENT_LIST_KEY,
    queryFn: () => fetchFlaggedList(firestore),
    gcTime: 0,
  });
}

export function useSaveAdditiveMutation(): CallableMutation<typeof saveFlaggedAdditiveContract> {
  return useCallableMutation(saveFlaggedAdditiveContract, {
    meta: INLINE_ERROR,
    invalidatedKeys: FLAGGED_LIST_KEYS,
  });
}

export function useRemoveAdditiveMutation(): CallableMutation<
  typeof removeFlaggedAdditiveContract
> {
  return useCallableMutation(removeFlaggedAdditiveContract, { invalidatedKeys: FLAGGED_LIST_KEYS });
}

/** The latest jobs, newest first. Live while the screen is focused. */
export function useRecentRescoringJobs(): Loadable<RescoringJob[]> {
  const { firestore } = useSession();
  const subscribe = useCallback<Subscribe<RescoringJob[]>>(
    (observer) => watchRecentRescoringJobs(firestore, observer),
    [firestore],
  );
  return useListener(subscribe, useIsFocused());
}

export function useProductsWithEvidenceQuery(): Paged<Product> {
  return usePagedQuery({ queryKey: EVIDENCE_KEY, buildQuery: buildProductsWithEvidenceQuery });
}

export function useSetEvidenceMutation(): CallableMutation<typeof setTierEvidenceContract> {
  const queryClient = useQueryClient();
  return useCallableMutation(setTierEvidenceContract, {
    invalidatedKeys: [EVIDENCE_KEY, productKeys.searches],
    onSuccess: ({ product }) => cacheProduct(queryClient, product),
  });
}
