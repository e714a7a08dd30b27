export type SettingsParams = {
  Profile: undefined;
  EditProfile: undefined;
  SyncStatus: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
  Support: undefined;
  DataSources: undefined;
  AdminSupportTickets: undefined;
};
