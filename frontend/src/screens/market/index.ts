import type { MarketParams } from '../../navigation/params/market';
import type { ScreenRegistry } from '../../navigation/routes';
import { ReferralsScreen } from './ReferralsScreen';

export const MARKET_SCREENS: ScreenRegistry<MarketParams> = {
  Referrals: { getComponent: () => ReferralsScreen },
};
