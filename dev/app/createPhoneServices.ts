import type { AppServices } from '@fuelmark/frontend/src/services/appServices';
import { createDeviceServices } from '@fuelmark/frontend/src/services/createDeviceServices';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFileMediaStore } from '../fakes/fileMediaStore';
import { createFakeHealthStore } from '../fakes/healthStore';
import { chooseOutcomeOnPhone } from '../fakes/purchaseDialogs';
import { connectEmulators, getEmulatorAppSettings } from './emulatorConnection';

/** The emulators run on the computer that serves the bundle. */
function getEmulatorHost(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? '127.0.0.1'}`);
  if (hostname !== '127.0.0.1' && hostname !== 'localhost') return hostname;
  // An Android virtual device reaches the computer's loopback interface at this address.
  return Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';
}

export function createPhoneServices(): AppServices {
  const host = getEmulatorHost();
  const services = createDeviceServices(getEmulatorAppSettings(host));
  connectEmulators(services.firebase, host);
  const healthOutcome = process.env.EXPO_PUBLIC_HEALTH;
  return {
    ...services,
    health: healthOutcome === 'device' ? services.health : createFakeHealthStore(healthOutcome),
    billing: createFakeBilling(services.storage, chooseOutcomeOnPhone),
    media: createFileMediaStore(services.documentFiles, services.media),
  };
}
