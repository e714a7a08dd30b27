import { createProductFunctions } from '@fuelmark/backend/src/products';
import { createInvoker, readDocument } from '../../support/functions';
import { buildTestProduct } from '../../support/products';
import { seedCollection } from '../../support/seedCollection';

export const productFunctions = createProductFunctions();
export const invokeCallable = createInvoker(productFunctions);

export async function seedProducts(productCount, overrides = {}) {
  const products = Array.from({ length: productCount }, () => buildTestProduct(overrides));
  await seedCollection('products', products);
  return products;
}

export function readProduct({ id }) {
  return readDocument(`products/${id}`);
}
