import type { AuditTarget } from '@fuelmark/domain/audit';
import {
  buildListing,
  type Listing,
  type SaveListingRequest,
  toListedProduct,
} from '@fuelmark/domain/listings';
import type { Product } from '@fuelmark/domain/products';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { getReportReference } from '../community/collections';
import { recordAuditEntry } from '../platform/auditLog';
import type { CallContext } from '../platform/callable';
import { requireData } from '../platform/firestore';
import { getProducts } from '../products/collections';
import { getListings } from './collections';
import { deleteListingPhoto, moveUploadToMarket } from './listingPhotos';

function toAuditTarget({ id, name }: Listing): AuditTarget {
  return { type: 'listing', id, label: name };
}

export function saveListing({
  input: { productId, ...offer },
  user,
  now,
}: CallContext<SaveListingRequest>): Promise<void> {
  const reference = getListings().doc(productId);
  return getFirestore().runTransaction(async (transaction) => {
    const product = requireData(await transaction.get(getProducts().doc(productId)));
    const stored = (await transaction.get(reference)).data() ?? { stock: 0, photoKey: null };
    let { photoKey } = offer;
    if (photoKey !== stored.photoKey) {
      photoKey &&= await moveUploadToMarket(transaction, photoKey, user.id);
      deleteListingPhoto(transaction, stored.photoKey);
    }
    const stock = offer.stock ?? stored.stock;
    const listing = buildListing(product, { ...offer, stock, photoKey }, now);
    transaction.set(reference, listing);
    const target = toAuditTarget(listing);
    recordAuditEntry(transaction, { actor: user, action: 'saveListing', target, at: now });
  });
}

/** Deletes the listing and its photo. It only writes. */
export function deleteListing(transaction: Transaction, listing: Listing): void {
  transaction.delete(getListings().doc(listing.id));
  deleteListingPhoto(transaction, listing.photoKey);
}

function deleteListingAndReport(transaction: Transaction, listing: Listing): void {
  deleteListing(transaction, listing);
  transaction.delete(getReportReference({ targetType: 'listing', targetId: listing.id }));
}

export function removeListing({
  input: { listingId },
  user,
  now,
}: CallContext<{ listingId: string }>): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const listing = (await transaction.get(getListings().doc(listingId))).data();
    if (!listing) return;
    deleteListingAndReport(transaction, listing);
    const target = toAuditTarget(listing);
    recordAuditEntry(transaction, { actor: user, action: 'removeListing', target, at: now });
  });
}

export function hasListedFieldChanged(before: Product, after: Product): boolean {
  return !isDeepStrictEqual(toListedProduct(before), toListedProduct(after));
}

/** Copies the product's current state, so repeated and unordered triggers give the same result. */
export function syncListingWithProduct(productId: string): Promise<void> {
  const reference = getListings().doc(productId);
  return getFirestore().runTransaction(async (transaction) => {
    const listing = (await transaction.get(reference)).data();
    if (!listing) return;
    const product = (await transaction.get(getProducts().doc(productId))).data();
    if (product) transaction.set(reference, { ...listing, ...toListedProduct(product) });
    else deleteListingAndReport(transaction, listing);
  });
}
