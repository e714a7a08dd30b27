import type { AppServices } from '@fuelmark/frontend/src/services/appServices';
import { createFirebaseClients } from '@fuelmark/frontend/src/services/firebase/clients';
import { createFirestoreMediaStore } from '@fuelmark/frontend/src/services/media/mediaStore';
import { devicePhotoPicker } from '@fuelmark/frontend/src/services/media/photoPicker';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';
import { browserDocuments } from '../fakes/browserDocuments';
import { browserNetworkMonitor } from '../fakes/browserNetworkMonitor';
import { createFakeHealthStore } from '../fakes/healthStore';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeLocationProvider } from '../fakes/locationProvider';
import { createMemoryNotifications } from '../fakes/memoryNotifications';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { chooseOutcomeInBrowser } from '../fakes/purchaseDialogs';
import { createStorageFileStore } from '../fakes/storageFileStore';
import { connectEmulators, getEmulatorAppSettings } from './emulatorConnection';
import { simulateTextScale } from './simulateTextScale';

export function createBrowserServices(): AppServices {
  // Inputs in a sheet call this, which react-native-web has only under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  const textScale = sessionStorage.getItem('textScale');
  if (textScale) simulateTextScale(Number(textScale));
  const settings = getEmulatorAppSettings(location.hostname);
  const firebase = createFirebaseClients(settings.firebase, browserLocalPersistence);
  connectEmulators(firebase, location.hostname);
  return {
    settings,
    firebase,
    storage: AsyncStorage,
    network: browserNetworkMonitor,
    billing: createFakeBilling(AsyncStorage, chooseOutcomeInBrowser),
    documentFiles: createStorageFileStore(AsyncStorage),
    documents: browserDocuments,
    notifications: createMemoryNotifications(),
    media: createFirestoreMediaStore(
      firebase.firestore,
      createStorageFileStore(createMemoryStorage()),
    ),
    photoPicker: devicePhotoPicker,
    health: createFakeHealthStore(new URLSearchParams(location.search).get('health')),
    locationProvider: createFakeLocationProvider(
      new URLSearchParams(location.search).get('location'),
    ),
  };
}
