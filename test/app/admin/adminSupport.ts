import { buildUniqueWord, LAB_REPORT } from '../../support/products';
import { updateDocument } from '../../support/server';
import { createProduct, publishFlaggedList } from '../../support/serverProducts';

beforeAll(publishFlaggedList);

export async function createGoldProduct(overrides = {}) {
  const product = await createProduct({ name: buildUniqueWord(), ...overrides });
  await updateDocument(`products/${product.id}`, { tier: 'gold', tierEvidence: LAB_REPORT });
  return product;
}
