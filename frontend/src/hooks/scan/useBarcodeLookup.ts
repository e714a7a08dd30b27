import type { BarcodeKeys } from '@fuelmark/domain/barcodes';
import { buildScanEvent, type Product, scanEventsCollection } from '@fuelmark/domain/products';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { findProductByBarcode } from '../../services/products/productQueries';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import { cacheProduct, productKeys } from '../products/useProducts';
import { useSyncedWriter } from '../sync/useSyncedWriter';

/** Finds a barcode's product and records the scan. null means that the server has none. */
export function useBarcodeLookupMutation(): UseMutationResult<Product | null, Error, BarcodeKeys> {
  const { firestore } = useSession();
  const queryClient = useQueryClient();
  const { saveRecord } = useSyncedWriter(scanEventsCollection);

  async function findProduct(barcodeKeys: BarcodeKeys): Promise<Product | null> {
    const cached = barcodeKeys
      .map((key) => queryClient.getQueryData<Product | null>(productKeys.getProduct(key)))
      .find(Boolean);
    if (cached) return cached;
    const fetched = await findProductByBarcode(firestore, barcodeKeys);
    if (fetched) cacheProduct(queryClient, fetched);
    return fetched;
  }

  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: async (barcodeKeys) => {
      const product = await findProduct(barcodeKeys);
      if (product)
        await saveRecord(
          buildScanEvent(product, { id: randomUUID(), at: Date.now(), createdProduct: false }),
        );
      return product;
    },
  });
}
