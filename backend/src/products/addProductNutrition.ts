import { AppError } from '@fuelmark/domain/errors';
import { hasKnownMacros, MACRO_KEYS, type NutritionFacts } from '@fuelmark/domain/nutrition';
import type { Product } from '@fuelmark/domain/products';
import { requireData } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getProducts } from './collections';

export function addProductNutrition(
  productId: string,
  nutrition: NutritionFacts,
  now: number,
): Promise<Product> {
  const reference = getProducts().doc(productId);
  return runSerializedTransaction(reference, async (transaction) => {
    const stored = requireData(await transaction.get(reference));
    const isRetry = MACRO_KEYS.every(
      (key) => stored.macrosPerServing[key] === nutrition.macrosPerServing[key],
    );
    if (isRetry) return stored;
    if (hasKnownMacros(stored.macrosPerServing)) {
      throw new AppError('nutritionAlreadyKnown', `productId=${productId} already has nutrition.`);
    }
    const product = { ...stored, ...nutrition, isEdited: true, updatedAt: now };
    transaction.set(reference, product);
    return product;
  });
}
