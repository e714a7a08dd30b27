import { z } from 'zod';
import { idSchema } from '../contracts';
import type { FoodPortion, GenericFood } from '../genericFoods';
import { macrosSchema, type NutritionFacts, nutritionFactsSchema, scaleMacros } from '../nutrition';
import { processingLevelSchema, type Product, productLabelSchema, TIERS } from '../products';
import { normalizeSearchText } from '../text';

const MAX_ADDITIVE_COUNT = 500;
const HUNDRED_GRAMS: FoodPortion = { label: '100 g', grams: 100 };

/** Anything that can be logged. At most one of the three ids is set. */
export const foodSchema = z.object({
  productId: idSchema.nullable(),
  genericFoodId: idSchema.nullable(),
  ownFoodId: idSchema.nullable(),
  ...productLabelSchema.pick({ name: true, brand: true }).shape,
  ...nutritionFactsSchema.pick({ servingSize: true, servingGrams: true }).shape,
  /** For one serving. */
  macros: macrosSchema,
  /** Only a product has a label, and with it a tier, a processing level and additives. */
  tier: z.enum(TIERS).nullable(),
  processingLevel: processingLevelSchema.nullable(),
  additiveIds: z.array(idSchema).max(MAX_ADDITIVE_COUNT),
  flaggedIngredientIds: z.array(idSchema).max(MAX_ADDITIVE_COUNT),
});
export type Food = z.infer<typeof foodSchema>;

/** Returns a food with `fields`, and by default without a label or a serving size. */
export function buildFood(fields: Pick<Food, 'name' | 'macros'> & Partial<Food>): Food {
  return {
    productId: null,
    genericFoodId: null,
    ownFoodId: null,
    brand: '',
    servingSize: '',
    servingGrams: null,
    tier: null,
    processingLevel: null,
    additiveIds: [],
    flaggedIngredientIds: [],
    ...fields,
  };
}

export function toServing({
  servingSize,
  servingGrams,
  macrosPerServing,
}: NutritionFacts): Pick<Food, 'servingSize' | 'servingGrams' | 'macros'> {
  return { servingSize, servingGrams, macros: macrosPerServing };
}

export function convertProduct(product: Product): Food {
  return buildFood({
    ...toServing(product),
    productId: product.id,
    name: product.name,
    brand: product.brand,
    tier: product.tier,
    processingLevel: product.processingLevel,
    additiveIds: product.additiveIds,
    flaggedIngredientIds: product.flaggedIngredientIds,
  });
}

/** Returns `genericFood` with `measure` as its serving. */
export function convertGenericFood(
  genericFood: GenericFood,
  measure: FoodPortion = genericFood.portions[0] ?? HUNDRED_GRAMS,
): Food {
  return buildFood({
    genericFoodId: genericFood.id,
    name: genericFood.name,
    servingSize: measure.label,
    servingGrams: measure.grams,
    macros: scaleMacros(genericFood.macrosPer100Grams, measure.grams / HUNDRED_GRAMS.grams),
  });
}

/** Equal for every portion of one food. A food without an id is identified by its name. */
export function getFoodKey(food: Food): string {
  return (
    food.productId ??
    food.genericFoodId ??
    food.ownFoodId ??
    `name:${normalizeSearchText(food.name)}`
  );
}
