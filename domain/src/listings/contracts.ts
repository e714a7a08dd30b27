import { z } from 'zod';
import { defineContract, emptySchema, idSchema } from '../contracts';
import { mediaKeySchema } from '../media';
import { offerSchema } from './listing';

/** Creates or replaces the product's listing. */
export const saveListingContract = defineContract({
  name: 'saveListing',
  request: offerSchema.extend({
    productId: idSchema,
    /** Null keeps the stored count, which orders may have lowered during the edit. */
    stock: offerSchema.shape.stock.nullable(),
    /** The listing's current photo, or one that the caller uploaded. */
    photoKey: mediaKeySchema.nullable(),
  }),
  response: emptySchema,
});
export type SaveListingRequest = z.infer<typeof saveListingContract.request>;

export const removeListingContract = defineContract({
  name: 'removeListing',
  request: z.object({ listingId: idSchema }),
  response: emptySchema,
});
