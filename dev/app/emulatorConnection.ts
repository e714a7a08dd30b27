import type { FirebaseClients } from '@fuelmark/frontend/src/services/firebase/clients';
import type { AppSettings } from '@fuelmark/frontend/src/services/settings';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getPort, PROJECT_ID } from '../emulatorSettings';

export function getEmulatorAppSettings(host: string): AppSettings {
  const websiteUrl = `http://${host}:${getPort('website')}`;
  return {
    firebase: { apiKey: 'emulator', projectId: PROJECT_ID, appId: 'emulator' },
    websiteUrl,
    trainerPlanUrl: `${websiteUrl}/trainer-plan`,
    supportEmail: 'support@example.com',
  };
}

export function connectEmulators(
  { auth, firestore, functions }: FirebaseClients,
  host: string,
): void {
  connectAuthEmulator(auth, `http://${host}:${getPort('auth')}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, getPort('firestore'));
  connectFunctionsEmulator(functions, host, getPort('functions'));
}
