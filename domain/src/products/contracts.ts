import { z } from 'zod';
import { barcodeKeySchema } from '../barcodes';
import { defineContract, emptySchema, idSchema } from '../contracts';
import { mediaKeySchema } from '../media';
import { PRODUCT_ERROR_REASONS, productChangesSchema } from './corrections';
import { knownNutritionSchema, productLabelSchema, productSchema } from './product';
import { scanEventSchema } from './scanEvents';

/**
 * Creates and scores a product, or returns the one that has the barcode, and writes the ScanEvent.
 * A retry with the same `scanEventId` gets the same answer. The photo may be uploaded later.
 */
export const createProductContract = defineContract({
  name: 'createProduct',
  request: productLabelSchema.extend({
    barcode: barcodeKeySchema,
    labelPhotoKey: mediaKeySchema.nullable(),
    scanEventId: idSchema,
  }),
  response: z.object({
    product: productSchema,
    createdProduct: z.boolean(),
    scanEvent: scanEventSchema,
  }),
});
export type CreateProductRequest = z.infer<typeof createProductContract.request>;
export type CreateProductResponse = z.infer<typeof createProductContract.response>;

/** Fills in nutrition while it is unknown. Known values change only through a correction. */
export const addProductNutritionContract = defineContract({
  name: 'addProductNutrition',
  request: z.object({ productId: idSchema, nutrition: knownNutritionSchema }),
  response: z.object({ product: productSchema }),
});

export const reportProductErrorContract = defineContract({
  name: 'reportProductError',
  request: z.object({
    productId: idSchema,
    reason: z.enum(PRODUCT_ERROR_REASONS),
    details: z.string().trim().max(500),
    changes: productChangesSchema.nullable(),
    labelPhotoKey: mediaKeySchema.nullable(),
  }),
  response: emptySchema,
});
export type ProductErrorReport = z.infer<typeof reportProductErrorContract.request>;
