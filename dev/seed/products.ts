import { getCollection, getUserCollection } from '@fuelmark/backend/src/platform/firestore';
import { publishDefaultFlaggedList } from '@fuelmark/backend/src/products/editFlaggedList';
import { HOUR_MS, MINUTE_MS } from '@fuelmark/domain/dates';
import { DEFAULT_FLAGGED_ADDITIVES } from '@fuelmark/domain/flaggedAdditives';
import { buildProduct, scoreProduct } from '@fuelmark/domain/ingredients';
import { buildScanEvent, type Product } from '@fuelmark/domain/products';
import { buildBarcodeKey } from '../../test/support/products';
import type { SeedUsers } from './accounts';
import { SAMPLE_PRODUCTS, type SampleProduct } from './sampleProducts';

/** Scores a sample against the default flagged list, as first published. */
export function buildSampleProduct({
  serialNumber,
  tierEvidence = null,
  ...label
}: SampleProduct): Product {
  const barcode = buildBarcodeKey(serialNumber);
  const context = {
    flaggedList: { version: 1, additives: DEFAULT_FLAGGED_ADDITIVES },
    now: Date.now(),
  };
  return scoreProduct(
    {
      ...buildProduct({ ...label, id: barcode, barcode, origin: 'member' }, context),
      tierEvidence,
    },
    context,
  );
}

export async function seedProduct(sample: SampleProduct): Promise<Product> {
  const product = buildSampleProduct(sample);
  await getCollection<Product>('products').doc(product.id).set(product);
  return product;
}

export async function seedProducts({ member, pro }: SeedUsers): Promise<void> {
  await publishDefaultFlaggedList(Date.now());
  const products = await Promise.all(Object.values(SAMPLE_PRODUCTS).map(seedProduct));
  for (const [index, product] of products.entries()) {
    const at = Date.now() - 2 * MINUTE_MS - index ** 2 * 3 * HOUR_MS;
    const scanEvent = buildScanEvent(product, { id: `scan-${index}`, at, createdProduct: false });
    await Promise.all(
      [member, pro].map(({ id }) =>
        getUserCollection(id, 'scanEvents').doc(scanEvent.id).set(scanEvent),
      ),
    );
  }
}
