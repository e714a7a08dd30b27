import { z } from 'zod';
import { knownNutritionSchema, productLabelSchema } from './product';

export const PRODUCT_ERROR_REASONS = [
  'wrongIngredients',
  'wrongNutrition',
  'wrongName',
  'inappropriate',
  'other',
] as const;
export type ProductErrorReason = (typeof PRODUCT_ERROR_REASONS)[number];

/** New values for a product. A null field stays as it is. */
export const productChangesSchema = z.object({
  name: productLabelSchema.shape.name.nullable(),
  brand: productLabelSchema.shape.brand.nullable(),
  ingredientsText: productLabelSchema.shape.ingredientsText.nullable(),
  nutrition: knownNutritionSchema.nullable(),
});
export type ProductChanges = z.infer<typeof productChangesSchema>;

export const NO_PRODUCT_CHANGES: ProductChanges = {
  name: null,
  brand: null,
  ingredientsText: null,
  nutrition: null,
};

/** The document `productCorrections/{id}`: a member's error report, which only admins read. */
export interface ProductCorrection {
  id: string;
  productId: string;
  productName: string;
  reporterId: string;
  reason: ProductErrorReason;
  details: string;
  changes: ProductChanges | null;
  labelPhotoKey: string | null;
  status: 'open' | 'approved' | 'rejected' | 'productRemoved';
  createdAt: number;
}
