import { AppError } from '@fuelmark/domain/errors';
import {
  FLAGGED_LIST_PATH,
  type FlaggedList,
  type Product,
  PRODUCT_SEARCH_LIMIT,
} from '@fuelmark/domain/products';
import { orderBy, query, where } from 'firebase/firestore';
import {
  fetchDocument,
  fetchDocuments,
  type Firestore,
  getCollection,
} from '../firebase/firestore';

/** After this long the scanner offers a draft, so that a poor signal does not hold the user up. */
const LOOKUP_TIMEOUT_MS = 3000;

export function fetchProduct(
  firestore: Firestore,
  productId: string,
  timeoutMs?: number,
): Promise<Product | null> {
  return fetchDocument(firestore, `products/${productId}`, timeoutMs);
}

/** Returns null only when the server has answered that no key has a product. */
export async function findProductByBarcode(
  firestore: Firestore,
  barcodeKeys: readonly string[],
): Promise<Product | null> {
  for (const key of barcodeKeys) {
    const product = await fetchProduct(firestore, key, LOOKUP_TIMEOUT_MS);
    if (product) return product;
  }
  return null;
}

export function fetchProductsByPrefix(
  firestore: Firestore,
  namePrefix: string,
): Promise<Product[]> {
  const products = getCollection<Product>(firestore, 'products');
  return fetchDocuments(
    query(products, where('namePrefixes', 'array-contains', namePrefix), orderBy('nameLength')),
    PRODUCT_SEARCH_LIMIT,
  );
}

export async function fetchFlaggedList(firestore: Firestore): Promise<FlaggedList> {
  const flaggedList = await fetchDocument<FlaggedList>(firestore, FLAGGED_LIST_PATH);
  if (!flaggedList)
    throw new AppError('flaggedListUnpublished', `${FLAGGED_LIST_PATH} is missing.`);
  return flaggedList;
}
