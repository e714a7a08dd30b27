import { getApps, initializeApp } from 'firebase-admin/app';
import { getPort, PROJECT_ID } from './emulatorSettings';

/** Points this process's default Admin SDK app at the emulators. */
export function connectAdminSdk(projectId = PROJECT_ID): void {
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${getPort('firestore')}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${getPort('auth')}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.GCLOUD_PROJECT = projectId;
  if (getApps().length === 0) initializeApp({ projectId });
}
