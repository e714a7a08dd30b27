import {
  type Listing,
  removeListingContract,
  saveListingContract,
  type SaveListingRequest,
} from '@fuelmark/domain/listings';
import { createAdminProductContract, type Product } from '@fuelmark/domain/products';
import { useFocusEffect } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { callFunction } from '../../services/firebase/callFunction';
import {
  buildListingsQuery,
  buildRecentListingsQuery,
  fetchListing,
  type ListingFilter,
} from '../../services/market/listingQueries';
import { fetchProduct } from '../../services/products/productQueries';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import type { Loadable, Paged } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { usePagedQuery } from '../data/usePagedQuery';
import { type PhotoValue, usePhotoStore } from '../media/usePhotos';
import { productKeys } from '../products/useProducts';

const LISTINGS_KEY = ['listings'];

export function useListingsQuery(filter: ListingFilter): Paged<Listing> {
  const queryClient = useQueryClient();
  // A tab stays mounted, so returning to it does not refetch by itself.
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: LISTINGS_KEY, type: 'active', stale: true } as const;
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient]),
  );
  return usePagedQuery({
    queryKey: [...LISTINGS_KEY, filter],
    buildQuery: (firestore) => buildListingsQuery(firestore, filter),
  });
}

export function useRecentListingsQuery(): Paged<Listing> {
  return usePagedQuery({
    queryKey: [...LISTINGS_KEY, 'recent'],
    buildQuery: buildRecentListingsQuery,
  });
}

/** Null means that the product was removed. Uncached, because price and stock must be current. */
export function useMarketItemQuery(
  productId: string,
): Loadable<{ product: Product; listing: Listing | null } | null> {
  const { firestore } = useSession();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['marketItem', productId],
    queryFn: async () => {
      const [product, listing] = await Promise.all([
        fetchProduct(firestore, productId),
        fetchListing(firestore, productId),
      ]);
      // A cached page may still show the removed listing.
      if (!listing) void queryClient.invalidateQueries({ queryKey: LISTINGS_KEY });
      return product && { product, listing };
    },
    staleTime: 0,
    gcTime: 0,
  });
}

type ListingDraft = Omit<SaveListingRequest, 'photoKey'> & { photo: PhotoValue };

export function useSaveListingMutation(): UseMutationResult<void, Error, ListingDraft> {
  const { functions } = useSession();
  const { uploadPhoto } = usePhotoStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ photo, ...request }) => {
      const photoKey = photo && (await uploadPhoto(photo));
      await callFunction(functions, saveListingContract, { ...request, photoKey });
      await queryClient.invalidateQueries({ queryKey: LISTINGS_KEY });
    },
  });
}

export function useRemoveListingMutation(): CallableMutation<typeof removeListingContract> {
  return useCallableMutation(removeListingContract, { invalidatedKeys: [LISTINGS_KEY] });
}

export function useCreateAdminProductMutation(): CallableMutation<
  typeof createAdminProductContract
> {
  return useCallableMutation(createAdminProductContract, {
    meta: INLINE_ERROR,
    invalidatedKeys: [productKeys.searches],
  });
}
