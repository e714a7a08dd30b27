import { assertReadableIngredients, buildProduct } from '@fuelmark/domain/ingredients';
import {
  buildScanEvent,
  type CreateProductRequest,
  type CreateProductResponse,
  type Product,
  scanEventsCollection,
  type ScanEvent,
} from '@fuelmark/domain/products';
import { isTombstone, type Tombstone } from '@fuelmark/domain/sync';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallContext } from '../platform/callable';
import { getUserCollection } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getProductCreators, getProducts } from './collections';
import { assertOwnPhotoKey } from './labelPhotos';
import { readFlaggedList } from './readFlaggedList';

async function writeNewProduct(
  transaction: Transaction,
  { input, user, now }: CallContext<CreateProductRequest>,
): Promise<Product> {
  assertReadableIngredients(input.ingredientsText);
  const flaggedList = await readFlaggedList(transaction);
  const { barcode: id, labelPhotoKey } = input;
  const product = buildProduct({ ...input, id, origin: 'member' }, { flaggedList, now });
  transaction.create(getProducts().doc(id), product);
  transaction.set(getProductCreators().doc(id), {
    id,
    createdBy: user.id,
    labelPhotoKey,
    createdAt: now,
  });
  return product;
}

export async function createProduct(
  context: CallContext<CreateProductRequest>,
): Promise<CreateProductResponse> {
  const { input, user, now } = context;
  assertOwnPhotoKey(user.id, input.labelPhotoKey);
  const productReference = getProducts().doc(input.barcode);
  const scanEvents = getUserCollection<ScanEvent | Tombstone>(user.id, scanEventsCollection.name);
  const eventReference = scanEvents.doc(input.scanEventId);
  return runSerializedTransaction(productReference, async (transaction) => {
    const storedProduct = (await transaction.get(productReference)).data();
    const storedEvent = (await transaction.get(eventReference)).data();
    const product = storedProduct ?? (await writeNewProduct(transaction, context));
    const isRetry = storedEvent !== undefined && !isTombstone(storedEvent);
    const scanEvent = isRetry
      ? storedEvent
      : buildScanEvent(product, { id: input.scanEventId, at: now, createdProduct: !storedProduct });
    if (!storedEvent) transaction.create(eventReference, scanEvent);
    return { product, createdProduct: scanEvent.createdProduct, scanEvent };
  });
}
