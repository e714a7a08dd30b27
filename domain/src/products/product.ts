import { z } from 'zod';
import { barcodeKeySchema } from '../barcodes';
import { idSchema, timestampSchema } from '../contracts';
import { hasKnownMacros, nutritionFactsSchema } from '../nutrition';
import { tierEvidenceSchema, TIERS } from './tiers';

export const MAX_INGREDIENTS_LENGTH = 10_000;
export const MAX_PRODUCT_NAME_LENGTH = 120;
export const MAX_BRAND_LENGTH = 80;

export const PRODUCT_KINDS = ['food', 'supplement'] as const;
export type ProductKind = (typeof PRODUCT_KINDS)[number];

export const PROCESSING_LEVELS = [1, 2, 3, 4] as const;
export const processingLevelSchema = z.literal(PROCESSING_LEVELS);
export type ProcessingLevel = z.infer<typeof processingLevelSchema>;

export const knownNutritionSchema = nutritionFactsSchema.refine(
  (facts) => hasKnownMacros(facts.macrosPerServing),
  'nutritionEmpty',
);

/** What the package says. The server derives the rest of a Product. */
export const productLabelSchema = z.object({
  name: z.string().trim().min(1).max(MAX_PRODUCT_NAME_LENGTH),
  /** Empty when unknown. */
  brand: z.string().trim().max(MAX_BRAND_LENGTH),
  kind: z.enum(PRODUCT_KINDS),
  /** Forms use `readableIngredientsSchema` of the ingredients subject, which checks the content. */
  ingredientsText: z.string().trim().max(MAX_INGREDIENTS_LENGTH),
  nutrition: nutritionFactsSchema.nullable(),
});
export type ProductLabel = z.infer<typeof productLabelSchema>;

/** The document `products/{id}`. Every member reads it, so it names no user. */
export const productSchema = z.object({
  /** The barcode, or a generated id when there is none. */
  id: idSchema,
  barcode: barcodeKeySchema.nullable(),
  ...productLabelSchema.omit({ nutrition: true }).shape,
  ...nutritionFactsSchema.shape,
  origin: z.enum(['member', 'admin', 'openFoodFacts']),
  /** True once a member or an admin has changed the product. An import then leaves it alone. */
  isEdited: z.boolean(),
  ingredients: z.array(z.string()),
  processingLevel: processingLevelSchema,
  /** Includes `flaggedIngredientIds`. */
  additiveIds: z.array(idSchema),
  additiveCount: z.int(),
  flaggedIngredientIds: z.array(idSchema),
  tier: z.enum(TIERS),
  /** Kept while the product is flagged, so that removing the flag restores the tier. */
  tierEvidence: tierEvidenceSchema.nullable(),
  matchKeys: z.array(z.string()),
  analyzerVersion: z.int(),
  /** A cached flagged list with a lower version may lack this product's flags. */
  flaggedListVersion: z.int(),
  namePrefixes: z.array(z.string()),
  nameLength: z.int(),
  updatedAt: timestampSchema,
});
export type Product = z.infer<typeof productSchema>;
