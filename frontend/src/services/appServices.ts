import type { Billing } from './billing/billing';
import type { Documents } from './documents';
import type { FileStore } from './files/fileStore';
import type { FirebaseClients } from './firebase/clients';
import type { HealthStore } from './health/healthStore';
import type { LocationProvider } from './location';
import type { MediaStore } from './media/mediaStore';
import type { PhotoPicker } from './media/photoPicker';
import type { NetworkMonitor } from './networkMonitor';
import type { LocalNotifications } from './notifications';
import type { AppSettings } from './settings';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** Everything outside the app's own code. The entry point passes it to the root component. */
export interface AppServices {
  settings: AppSettings;
  firebase: FirebaseClients;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  billing: Billing;
  /** Files that must survive, such as queued photos. */
  documentFiles: FileStore;
  documents: Documents;
  notifications: LocalNotifications;
  media: MediaStore;
  photoPicker: PhotoPicker;
  health: HealthStore;
  locationProvider: LocationProvider;
}
