import { randomInt } from 'node:crypto';
import { LAB_REPORT } from '../../support/products';
import { readDocument, updateDocument } from '../../support/server';
import { createProduct, publishFlaggedList } from '../../support/serverProducts';

beforeAll(publishFlaggedList);

/** Letters only, so that it is one word of an ingredient list. */
export const buildUniqueWord = () =>
  Array.from({ length: 10 }, () => 'bcdfghjklm'[randomInt(10)]).join('');

export const readProduct = ({ id }) => readDocument(`products/${id}`);

export async function createGoldProduct(overrides = {}) {
  const product = await createProduct({ name: buildUniqueWord(), ...overrides });
  await updateDocument(`products/${product.id}`, { tier: 'gold', tierEvidence: LAB_REPORT });
  return product;
}
