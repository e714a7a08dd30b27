import type { Product } from '@fuelmark/domain/products';
import { isDeepStrictEqual } from 'node:util';

/** Compares two versions of a product, ignoring when and against which list each was scored. */
export function hasSameContent(stored: Product, next: Product): boolean {
  const { flaggedListVersion, updatedAt } = stored;
  return isDeepStrictEqual(stored, { ...next, flaggedListVersion, updatedAt });
}
