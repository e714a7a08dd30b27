export type CommunityParams = {
  ComposePost: undefined;
  PostDetail: { postId: string };
  BlockedMembers: undefined;
  AdminReports: undefined;
};
