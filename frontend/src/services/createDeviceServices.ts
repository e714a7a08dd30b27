import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import type { AppServices } from './appServices';
import { unavailableBilling } from './billing/billing';
import { deviceDocuments } from './documents';
import { createDeviceFileStore } from './files/fileStore';
import { createFirebaseClients } from './firebase/clients';
import { deviceHealthStore } from './health/deviceHealthStore';
import { deviceLocationProvider } from './location';
import { createFirestoreMediaStore } from './media/mediaStore';
import { devicePhotoPicker } from './media/photoPicker';
import { deviceNetworkMonitor } from './networkMonitor';
import { deviceNotifications } from './notifications';
import type { AppSettings } from './settings';

export function createDeviceServices(settings: AppSettings): AppServices {
  const firebase = createFirebaseClients(
    settings.firebase,
    getReactNativePersistence(AsyncStorage),
  );
  return {
    settings,
    firebase,
    storage: AsyncStorage,
    network: deviceNetworkMonitor,
    billing: unavailableBilling,
    documentFiles: createDeviceFileStore('document'),
    documents: deviceDocuments,
    notifications: deviceNotifications,
    media: createFirestoreMediaStore(firebase.firestore, createDeviceFileStore('cache')),
    photoPicker: devicePhotoPicker,
    health: deviceHealthStore,
    locationProvider: deviceLocationProvider,
  };
}
