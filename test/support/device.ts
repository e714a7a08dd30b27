import type { AppServices } from '@fuelmark/frontend/src/services/appServices';
import { createFirestoreMediaStore } from '@fuelmark/frontend/src/services/media/mediaStore';
import { getReactNativePersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { createFakeHealthStore } from '../../dev/fakes/healthStore';
import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createFakeLocationProvider } from '../../dev/fakes/locationProvider';
import { createMemoryNotifications } from '../../dev/fakes/memoryNotifications';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createStorageFileStore } from '../../dev/fakes/storageFileStore';
import { connectFirebase, SETTINGS } from './server';

export function buildPhoto(jpeg = Buffer.from('jpeg bytes')) {
  return { id: randomUUID(), uri: 'file:///photo.jpg', base64: jpeg.toString('base64') };
}

function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    watchConnection(onChange) {
      listeners.add(onChange);
      onChange(isOnline);
      return () => listeners.delete(onChange);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((onChange) => onChange(value));
    },
  };
}

/** A phone. Its storage, files and stand-ins outlive a restart of the app. */
export function createDevice(overrides: Partial<AppServices> = {}) {
  return {
    id: randomUUID(),
    settings: SETTINGS,
    storage: createMemoryStorage(),
    network: createFakeNetwork(),
    billing: createFakeBilling(createMemoryStorage(), async () => 'success'),
    documentFiles: createStorageFileStore(createMemoryStorage()),
    documents: {
      pickTextFile: jest.fn(async () => null),
      shareTextFile: jest.fn(async () => {}),
      clearSharedFiles: async () => {},
    },
    notifications: createMemoryNotifications(),
    cacheFiles: createStorageFileStore(createMemoryStorage()),
    photoPicker: { pickPhoto: jest.fn(async () => buildPhoto()) },
    health: createFakeHealthStore(),
    locationProvider: createFakeLocationProvider(),
    ...overrides,
  };
}

/** The services of one run of the app on `device`. */
export function createServices(device): AppServices {
  const firebase = connectFirebase(getReactNativePersistence(device.storage), device.id);
  return {
    firebase,
    media: createFirestoreMediaStore(firebase.firestore, device.cacheFiles),
    ...device,
  };
}
