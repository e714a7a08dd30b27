export type SettingsParams = {
  Profile: undefined;
  SyncStatus: undefined;
  AdminSupportTickets: undefined;
};
