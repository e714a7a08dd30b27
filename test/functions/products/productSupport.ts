import { createProductFunctions } from '@fuelmark/backend/src/products';
import { getFirestore } from 'firebase-admin/firestore';
import { createInvoker, readDocument } from '../../support/functions';
import { buildTestProduct } from '../../support/products';

export const productFunctions = createProductFunctions();
export const invokeCallable = createInvoker(productFunctions);

export async function seedProducts(productCount, overrides = {}) {
  const products = Array.from({ length: productCount }, () => buildTestProduct(overrides));
  const batch = getFirestore().batch();
  for (const product of products) batch.set(getFirestore().doc(`products/${product.id}`), product);
  await batch.commit();
  return products;
}

export function readProduct({ id }) {
  return readDocument(`products/${id}`);
}
