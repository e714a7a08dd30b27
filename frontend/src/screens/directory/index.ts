import type { DirectoryParams } from '../../navigation/params/directory';
import type { ScreenRegistry } from '../../navigation/routes';
import { DirectoryProfileScreen } from './DirectoryProfileScreen';
import { DirectoryScreen } from './DirectoryScreen';
import { ContactRequestsScreen } from './requests/ContactRequestsScreen';
import { ApplicationScreen } from './verification/ApplicationScreen';
import { EditDirectoryProfileScreen } from './verification/EditDirectoryProfileScreen';
import { VerificationScreen } from './verification/VerificationScreen';

export const DIRECTORY_SCREENS: ScreenRegistry<DirectoryParams> = {
  Directory: { getComponent: () => DirectoryScreen },
  DirectoryProfile: { getComponent: () => DirectoryProfileScreen },
  EditDirectoryProfile: { getComponent: () => EditDirectoryProfileScreen },
  ContactRequests: { getComponent: () => ContactRequestsScreen },
  Verification: { getComponent: () => VerificationScreen },
  VerificationApplication: { getComponent: () => ApplicationScreen },
};
