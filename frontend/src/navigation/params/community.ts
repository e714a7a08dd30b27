export type CommunityParams = { BlockedMembers: undefined; AdminReports: undefined };
