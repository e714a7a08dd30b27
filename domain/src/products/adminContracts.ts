import { z } from 'zod';
import { barcodeKeySchema } from '../barcodes';
import { defineContract, emptySchema, idSchema } from '../contracts';
import { mediaKeySchema } from '../media';
import { productChangesSchema } from './corrections';
import { flaggedAdditiveSchema } from './flaggedAdditive';
import { productLabelSchema, productSchema } from './product';
import { tierEvidenceSchema } from './tiers';

const productResponseSchema = z.object({ product: productSchema });

/** `jobId` is null when the change cannot affect a score. */
const rescoringResponseSchema = z.object({ jobId: idSchema.nullable() });

/** Adds an entry, or replaces the one with the same id. */
export const saveFlaggedAdditiveContract = defineContract({
  name: 'saveFlaggedAdditive',
  request: flaggedAdditiveSchema,
  response: rescoringResponseSchema,
});

export const removeFlaggedAdditiveContract = defineContract({
  name: 'removeFlaggedAdditive',
  request: z.object({ additiveId: idSchema }),
  response: rescoringResponseSchema,
});

/** Applies `changes`, or the reporter's proposal when it is null. */
export const approveCorrectionContract = defineContract({
  name: 'approveCorrection',
  request: z.object({ correctionId: idSchema, changes: productChangesSchema.nullable() }),
  response: productResponseSchema,
});

export const rejectCorrectionContract = defineContract({
  name: 'rejectCorrection',
  request: z.object({ correctionId: idSchema }),
  response: emptySchema,
});

/** Makes the creator's and the reporter's photos readable by admins. A missing photo is null. */
export const shareLabelPhotosContract = defineContract({
  name: 'shareLabelPhotos',
  request: z.object({ correctionId: idSchema }),
  response: z.object({
    creatorPhotoKey: mediaKeySchema.nullable(),
    reporterPhotoKey: mediaKeySchema.nullable(),
  }),
});

const memberSchema = z.object({ id: idSchema, username: z.string() }).nullable();

/** `creator` is null unless a member added the product and still has an account. */
export const getCorrectionMembersContract = defineContract({
  name: 'getCorrectionMembers',
  request: z.object({ correctionId: idSchema }),
  response: z.object({ creator: memberSchema, reporter: memberSchema }),
});
export type CorrectionMembers = z.infer<typeof getCorrectionMembersContract.response>;

/** Attaches Gold or Silver evidence; null removes it. */
export const setTierEvidenceContract = defineContract({
  name: 'setTierEvidence',
  request: z.object({ productId: idSchema, evidence: tierEvidenceSchema.nullable() }),
  response: productResponseSchema,
});

export const removeProductContract = defineContract({
  name: 'removeProduct',
  request: z.object({ productId: idSchema }),
  response: emptySchema,
});

/** Creates a product without a scan. An existing barcode is refused with `productExists`. */
export const createAdminProductContract = defineContract({
  name: 'createAdminProduct',
  request: productLabelSchema.extend({ barcode: barcodeKeySchema.nullable() }),
  response: productResponseSchema,
});
export type CreateAdminProductRequest = z.infer<typeof createAdminProductContract.request>;
