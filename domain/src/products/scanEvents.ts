import { z } from 'zod';
import { idSchema, timestampSchema } from '../contracts';
import { type SyncedCollection, syncedRecordSchema } from '../sync';
import { type Product, productSchema } from './product';

/** Copies the product as it was when scanned, so that a history list reads no products. */
export const scanEventSchema = syncedRecordSchema.extend({
  productId: idSchema,
  at: timestampSchema,
  createdProduct: z.boolean(),
  ...productSchema.pick({ name: true, brand: true, kind: true, tier: true }).shape,
  flagCount: z.int().min(0).max(1000),
});
export type ScanEvent = z.infer<typeof scanEventSchema>;

export const scanEventsCollection: SyncedCollection<ScanEvent> = {
  name: 'scanEvents',
  schema: scanEventSchema,
  sortField: 'at',
  maxCacheBytes: 100_000,
};

export function buildScanEvent(
  product: Product,
  { id, at, createdProduct }: Pick<ScanEvent, 'id' | 'at' | 'createdProduct'>,
): ScanEvent {
  return {
    id,
    editedAt: at,
    productId: product.id,
    at,
    createdProduct,
    name: product.name,
    brand: product.brand,
    kind: product.kind,
    tier: product.tier,
    flagCount: product.flaggedIngredientIds.length,
  };
}
