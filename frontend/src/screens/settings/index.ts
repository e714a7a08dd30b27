import type { SettingsParams } from '../../navigation/params/settings';
import type { ScreenRegistry } from '../../navigation/routes';
import { AdminSupportTicketsScreen } from './AdminSupportTicketsScreen';
import { DataSourcesScreen } from './DataSourcesScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { ExportDataScreen } from './ExportDataScreen';
import { ProfileScreen } from './ProfileScreen';
import { SupportScreen } from './SupportScreen';
import { SyncStatusScreen } from './SyncStatusScreen';

export const SETTINGS_SCREENS: ScreenRegistry<SettingsParams> = {
  AdminSupportTickets: { getComponent: () => AdminSupportTicketsScreen },
  DataSources: { getComponent: () => DataSourcesScreen },
  DeleteAccount: { getComponent: () => DeleteAccountScreen },
  EditProfile: { getComponent: () => EditProfileScreen },
  ExportData: { getComponent: () => ExportDataScreen },
  Profile: { getComponent: () => ProfileScreen },
  Support: { getComponent: () => SupportScreen },
  SyncStatus: { getComponent: () => SyncStatusScreen },
};
