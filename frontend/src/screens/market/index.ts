import type { MarketParams } from '../../navigation/params/market';
import type { ScreenRegistry } from '../../navigation/routes';
import { AdminListingsScreen } from './admin/AdminListingsScreen';
import { AdminReferralsScreen } from './admin/AdminReferralsScreen';
import { ChooseProductScreen } from './admin/ChooseProductScreen';
import { ListingEditorScreen } from './admin/ListingEditorScreen';
import { NewProductScreen } from './admin/NewProductScreen';
import { InviteScreen } from './InviteScreen';
import { ItemDetailScreen } from './ItemDetailScreen';
import { ReferralsScreen } from './ReferralsScreen';

export const MARKET_SCREENS: ScreenRegistry<MarketParams> = {
  ItemDetail: { getComponent: () => ItemDetailScreen },
  Invite: { getComponent: () => InviteScreen },
  Referrals: { getComponent: () => ReferralsScreen },
  AdminListings: { getComponent: () => AdminListingsScreen },
  AdminListingProduct: { getComponent: () => ChooseProductScreen },
  AdminListingNewProduct: { getComponent: () => NewProductScreen },
  AdminListingEditor: { getComponent: () => ListingEditorScreen },
  AdminReferrals: { getComponent: () => AdminReferralsScreen },
};
