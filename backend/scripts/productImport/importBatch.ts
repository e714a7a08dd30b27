import { DEFAULT_FLAGGED_ADDITIVES } from '@fuelmark/domain/flaggedAdditives';
import { buildProduct, type NewProduct } from '@fuelmark/domain/ingredients';
import type { Product } from '@fuelmark/domain/products';
import { getFirestore } from 'firebase-admin/firestore';
import { getProducts, getRemovedProducts } from '../../src/products/collections';
import { hasSameContent } from '../../src/products/hasSameContent';
import { readFlaggedList } from '../../src/products/readFlaggedList';
import type { WriteOutcome } from './outcomes';

function decideOutcome(
  product: Product,
  stored: Product | undefined,
  isRemoved: boolean,
): WriteOutcome {
  if (!stored) return isRemoved ? 'removed' : 'created';
  if (stored.origin !== 'openFoodFacts' || stored.isEdited) return 'protected';
  return hasSameContent(stored, product) ? 'unchanged' : 'updated';
}

/** Writes `newProducts` in one transaction, so that it cannot overwrite a concurrent edit. */
export function importBatch(newProducts: NewProduct[]): Promise<WriteOutcome[]> {
  return getFirestore().runTransaction(async (transaction) => {
    const context = { flaggedList: await readFlaggedList(transaction), now: Date.now() };
    const [storedProducts, removals] = await Promise.all([
      transaction.getAll(...newProducts.map(({ id }) => getProducts().doc(id))),
      transaction.getAll(...newProducts.map(({ id }) => getRemovedProducts().doc(id))),
    ]);
    return newProducts.map((newProduct, index) => {
      const product = buildProduct(newProduct, context);
      const isRemoved = removals[index]?.exists ?? false;
      const outcome = decideOutcome(product, storedProducts[index]?.data(), isRemoved);
      if (outcome === 'created' || outcome === 'updated') {
        transaction.set(getProducts().doc(product.id), product);
      }
      return outcome;
    });
  });
}

/** Scores `newProducts` against the default flagged list, without the database. */
export function previewBatch(newProducts: NewProduct[]): WriteOutcome[] {
  const context = {
    flaggedList: { version: 0, additives: DEFAULT_FLAGGED_ADDITIVES },
    now: Date.now(),
  };
  return newProducts.map((newProduct) =>
    buildProduct(newProduct, context).tier === 'bronze'
      ? 'importableBronze'
      : 'importableUnverified',
  );
}
