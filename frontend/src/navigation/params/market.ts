export type MarketParams = {
  Invite: undefined;
  AdminListings: undefined;
  AdminReferrals: undefined;
};
