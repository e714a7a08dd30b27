import type { MarketParams } from '../../navigation/params/market';
import type { ScreenRegistry } from '../../navigation/routes';

export const MARKET_SCREENS: ScreenRegistry<MarketParams> = {};
