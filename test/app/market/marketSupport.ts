import { buildTestListing } from '../../support/market';
import { buildUniqueWord } from '../../support/products';
import { deleteDocument, writeDocument } from '../../support/server';
import { createProduct, publishFlaggedList } from '../../support/serverProducts';

const createdPaths = [];

beforeAll(publishFlaggedList);
// Every test sees the same Market, which must stay short enough to render without scrolling.
afterEach(() => Promise.all(createdPaths.splice(0).map((path) => deleteDocument(path))));

export async function createListing(offerOverrides = {}, productOverrides = {}) {
  const product = await createProduct({ name: buildUniqueWord(), ...productOverrides });
  const listing = buildTestListing(product, offerOverrides);
  createdPaths.push(`listings/${listing.id}`);
  await writeDocument(`listings/${listing.id}`, listing);
  return listing;
}
