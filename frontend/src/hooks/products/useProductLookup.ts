import { parseBarcode } from '@fuelmark/domain/barcodes';
import type { Product } from '@fuelmark/domain/products';
import { skipToken, useQuery } from '@tanstack/react-query';
import { findProductByBarcode } from '../../services/products/productQueries';
import { useSession } from '../app/useSession';
import type { Loadable } from '../data/loadable';
import { productKeys, useProductSearch } from './useProducts';

/** Finds products by barcode if `searchText` is a valid one, and otherwise by name. */
export function useProductLookup(searchText: string): Loadable<Product[]> {
  const { firestore } = useSession();
  const barcode = parseBarcode(searchText);
  const nameSearch = useProductSearch(barcode.isValid ? '' : searchText);
  const barcodeQuery = useQuery({
    queryKey: [...productKeys.searches, 'barcode', searchText],
    queryFn: barcode.isValid ? () => findProductByBarcode(firestore, barcode.keys) : skipToken,
    select: (product) => (product ? [product] : []),
  });
  if (barcode.isValid) return barcodeQuery;
  const isAwaitingResults = nameSearch.isSearching && nameSearch.data?.length === 0;
  return isAwaitingResults ? { ...nameSearch, data: undefined } : nameSearch;
}
