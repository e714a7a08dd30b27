import type { CommunityParams } from '../../navigation/params/community';
import type { ScreenRegistry } from '../../navigation/routes';
import { AdminReportsScreen } from './AdminReportsScreen';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { ComposePostScreen } from './ComposePostScreen';
import { PostDetailScreen } from './PostDetailScreen';

export const COMMUNITY_SCREENS: ScreenRegistry<CommunityParams> = {
  ComposePost: { getComponent: () => ComposePostScreen, isModal: true },
  PostDetail: { getComponent: () => PostDetailScreen },
  BlockedMembers: { getComponent: () => BlockedMembersScreen },
  AdminReports: { getComponent: () => AdminReportsScreen },
};
