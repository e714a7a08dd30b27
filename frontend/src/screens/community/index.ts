import type { CommunityParams } from '../../navigation/params/community';
import type { ScreenRegistry } from '../../navigation/routes';

export const COMMUNITY_SCREENS: ScreenRegistry<CommunityParams> = {};
