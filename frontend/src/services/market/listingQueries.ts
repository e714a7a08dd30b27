import type { Listing, ListingSort } from '@fuelmark/domain/listings';
import { getTierRank, type Tier } from '@fuelmark/domain/products';
import { orderBy, query, where } from 'firebase/firestore';
import { fetchDocument, type Firestore, getCollection, type Query } from '../firebase/firestore';

export interface ListingFilter {
  sort: ListingSort;
  tier: Tier | 'all';
}

/** Within a tier, the lowest price comes first. */
export function buildListingsQuery(
  firestore: Firestore,
  { sort, tier }: ListingFilter,
): Query<Listing> {
  const listings = getCollection<Listing>(firestore, 'listings');
  const priceOrder = orderBy('price', sort === 'priceDescending' ? 'desc' : 'asc');
  if (tier !== 'all')
    return query(listings, where('tierRank', '==', getTierRank(tier)), priceOrder);
  if (sort === 'tier') return query(listings, orderBy('tierRank'), priceOrder);
  return query(listings, priceOrder);
}

export function buildRecentListingsQuery(firestore: Firestore): Query<Listing> {
  return query(getCollection<Listing>(firestore, 'listings'), orderBy('updatedAt', 'desc'));
}

export function fetchListing(firestore: Firestore, listingId: string): Promise<Listing | null> {
  return fetchDocument(firestore, `listings/${listingId}`);
}
