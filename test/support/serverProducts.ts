// For app tests: products in the project of the Functions emulator.
import { DEFAULT_FLAGGED_ADDITIVES } from '@fuelmark/domain/flaggedAdditives';
import { ANALYZER_VERSION } from '@fuelmark/domain/ingredients';
import { FLAGGED_LIST_PATH } from '@fuelmark/domain/products';
import { buildTestProduct } from './products';
import { readDocument, writeDocument } from './server';

export async function publishFlaggedList() {
  if (await readDocument(FLAGGED_LIST_PATH)) return;
  await writeDocument(FLAGGED_LIST_PATH, {
    version: 1,
    additives: DEFAULT_FLAGGED_ADDITIVES,
    editedIds: [],
    analyzerVersion: ANALYZER_VERSION,
    updatedAt: Date.now(),
  });
}

export async function createProduct(overrides = {}) {
  const product = buildTestProduct(overrides);
  await writeDocument(`products/${product.id}`, product);
  return product;
}
