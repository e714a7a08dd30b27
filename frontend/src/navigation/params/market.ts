export type MarketParams = {
  ItemDetail: { listingId: string };
  Invite: undefined;
  Referrals: undefined;
  AdminListings: undefined;
  AdminListingProduct: undefined;
  AdminListingNewProduct: undefined;
  AdminListingEditor: { productId: string };
  AdminReferrals: undefined;
};
