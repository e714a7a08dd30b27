import type { BarcodeKeys } from '@fuelmark/domain/barcodes';
import type { ProductLabel } from '@fuelmark/domain/products';
import { randomUUID } from 'expo-crypto';
import { defineAccountStore } from './accountStore';

/** A scan that the server has not turned into a product yet. */
export interface ProductDraft {
  barcodeKeys: BarcodeKeys;
  scanEventId: string;
  scannedAt: number;
  /**
   * `unchecked`: the barcode has not been looked up. `unknown`: it has no product, so the user must
   * confirm a label. `confirmed`: `label` is ready to send.
   */
  status: 'unchecked' | 'unknown' | 'confirmed';
  label: ProductLabel | null;
  photoId: string | null;
}

export const getProductDraftsStore = defineAccountStore<{ drafts: ProductDraft[] }>(
  'productDrafts',
  () => ({ drafts: [] }),
);

export function buildProductDraft(
  barcodeKeys: BarcodeKeys,
  status: ProductDraft['status'],
): ProductDraft {
  return {
    barcodeKeys,
    status,
    scanEventId: randomUUID(),
    scannedAt: Date.now(),
    label: null,
    photoId: null,
  };
}
