import { HOUR_MS, SECOND_MS } from '@fuelmark/domain/dates';
import {
  type FlaggedList,
  getProductSearchPrefix,
  matchesProductSearch,
  type Product,
} from '@fuelmark/domain/products';
import {
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import {
  fetchFlaggedList,
  fetchProduct,
  fetchProductsByPrefix,
} from '../../services/products/productQueries';
import { PERSISTED } from '../../services/storage/persistQueries';
import { useDebouncedValue } from '../app/useDebouncedValue';
import { useSession } from '../app/useSession';
import type { Loadable } from '../data/loadable';

/** Long enough that the screen after a scan reuses the scan's read. */
const PRODUCT_STALE_TIME_MS = 15 * SECOND_MS;
const FLAGGED_LIST_STALE_TIME_MS = 12 * HOUR_MS;

export const productKeys = {
  all: [PERSISTED, 'products'],
  getProduct: (productId: string): QueryKey => [PERSISTED, 'products', productId],
  searches: ['productSearch'],
  flaggedList: [PERSISTED, 'flaggedList'],
};

export function cacheProduct(queryClient: QueryClient, product: Product): void {
  queryClient.setQueryData(productKeys.getProduct(product.id), product);
}

/** null means that the product was removed. With `enabled` false it reads only the device's copy. */
export function useProductQuery(
  productId: string,
  { enabled = true } = {},
): UseQueryResult<Product | null> {
  const { firestore } = useSession();
  return useQuery({
    queryKey: productKeys.getProduct(productId),
    queryFn: () => fetchProduct(firestore, productId),
    staleTime: PRODUCT_STALE_TIME_MS,
    enabled,
  });
}

/** Refetches a cached list that is older than `minVersion`, a product's `flaggedListVersion`. */
export function useFlaggedListQuery(minVersion = 0): UseQueryResult<FlaggedList> {
  const { firestore } = useSession();
  const flaggedListQuery = useQuery({
    queryKey: productKeys.flaggedList,
    queryFn: () => fetchFlaggedList(firestore),
    staleTime: FLAGGED_LIST_STALE_TIME_MS,
  });
  const { data, refetch } = flaggedListQuery;
  const isOutdated = data !== undefined && data.version < minVersion;
  useEffect(() => {
    if (isOutdated) void refetch({ cancelRefetch: false });
  }, [isOutdated, refetch]);
  return flaggedListQuery;
}

/** Searches the shared products, debounced. Text that is too short gives no products. */
export function useProductSearch(
  searchText: string,
): Loadable<Product[]> & { isSearching: boolean } {
  const { firestore } = useSession();
  const typedPrefix = getProductSearchPrefix(searchText);
  const prefix = useDebouncedValue(typedPrefix);
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: [...productKeys.searches, prefix],
    queryFn: prefix === null ? skipToken : () => fetchProductsByPrefix(firestore, prefix),
    placeholderData: keepPreviousData,
  });
  const products = useMemo(
    () =>
      typedPrefix === null
        ? []
        : data?.filter((product) => matchesProductSearch(product, searchText)),
    [data, searchText, typedPrefix],
  );
  return {
    data: products,
    error,
    refetch,
    isSearching: typedPrefix !== null && (isFetching || prefix !== typedPrefix),
  };
}
