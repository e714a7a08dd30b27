import { z } from 'zod';
import { isMinor, type User } from '../accounts';
import { amountSchema, currencySchema } from '../money';
import { getTierRank, type Product } from '../products';
import { websiteAddressSchema } from '../website';

/** The terms of sale, which an admin sets. */
export const offerSchema = z.object({
  price: amountSchema.positive(),
  currency: currencySchema,
  stock: z.int().min(0).max(1_000_000),
  checkoutUrl: websiteAddressSchema,
});
export type Offer = z.infer<typeof offerSchema>;

/** Copied from the product, so that one query sorts, filters and shows a page of listings. */
interface ListedProduct extends Pick<Product, 'name' | 'brand' | 'kind' | 'tier'> {
  productId: string;
  tierRank: number;
}

/** The document `listings/{productId}`. Every member reads it, so it names no user. */
export interface Listing extends Offer, ListedProduct {
  id: string;
  photoKey: string | null;
  /** The time of the last edit by an admin. */
  updatedAt: number;
}

export const LISTING_SORTS = ['tier', 'priceAscending', 'priceDescending'] as const;
export type ListingSort = (typeof LISTING_SORTS)[number];

export function toListedProduct({ id, name, brand, kind, tier }: Product): ListedProduct {
  return { productId: id, name, brand, kind, tier, tierRank: getTierRank(tier) };
}

export function buildListing(
  product: Product,
  offer: Offer & Pick<Listing, 'photoKey'>,
  now: number,
): Listing {
  return { id: product.id, ...toListedProduct(product), ...offer, updatedAt: now };
}

/** Returns why `user` cannot buy `listing`, or null if they can. */
export function findPurchaseRestriction(
  listing: Pick<Listing, 'kind' | 'stock'>,
  user: Pick<User, 'birthYear'>,
  now: number,
): 'adultsOnly' | 'soldOut' | null {
  if (listing.kind === 'supplement' && isMinor(user.birthYear, now)) return 'adultsOnly';
  return listing.stock === 0 ? 'soldOut' : null;
}
