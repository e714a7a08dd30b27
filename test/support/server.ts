// For app tests: direct access to the project in which the Functions emulator runs.
// All app tests share it, on both presets at once, so each test creates its own users and ids.
import { getUsernameKey, type User } from '@fuelmark/domain/accounts';
import { callFunction } from '@fuelmark/frontend/src/services/firebase/callFunction';
import { createFirebaseClients } from '@fuelmark/frontend/src/services/firebase/clients';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { connectEmulators, getEmulatorAppSettings } from '../../dev/app/emulatorConnection';
import { getPort, PROJECT_ID } from '../../dev/emulatorSettings';
import { buildTestUser } from './buildTestUser';
import { checkIndexes } from './checkIndexes';

export { ADMIN, MINOR, PRO, TRAINER } from './buildTestUser';

export const PASSWORD = 'correct-password';
export const SETTINGS = getEmulatorAppSettings('127.0.0.1');

// The SDK logs each refused write and dropped connection, which these tests cause on purpose.
setLogLevel('silent');

/** Bypasses the rules. */
const ownerFirestore = getFirestore(initializeApp(SETTINGS.firebase, 'owner'));
connectFirestoreEmulator(ownerFirestore, '127.0.0.1', getPort('firestore'), {
  mockUserToken: 'owner',
});

checkIndexes(PROJECT_ID);
afterAll(() => Promise.all(getApps().map((app) => deleteApp(app))));

export async function readDocument(path) {
  return (await getDocFromServer(doc(ownerFirestore, path))).data();
}

export async function readCollection(path) {
  return (await getDocsFromServer(collection(ownerFirestore, path))).docs.map((snapshot) =>
    snapshot.data(),
  );
}

export const writeDocument = (path, data) => setDoc(doc(ownerFirestore, path), data);
export const deleteDocument = (path) => deleteDoc(doc(ownerFirestore, path));
export const updateDocument = (path, data) => updateDoc(doc(ownerFirestore, path), data);

export async function createAuthUser({ id, email }) {
  const url = `http://127.0.0.1:${getPort('auth')}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ localId: id, email, password: PASSWORD }),
  });
  if (!response.ok) throw new Error(`Creating an Auth user returned status=${response.status}.`);
}

/** Creates an onboarded account that signs in with PASSWORD. */
export async function createUser(overrides: Partial<User> = {}): Promise<User> {
  const user = buildTestUser(overrides);
  await Promise.all([
    createAuthUser(user),
    writeDocument(`users/${user.id}`, user),
    writeDocument(`usernames/${getUsernameKey(user.username)}`, { userId: user.id }),
  ]);
  return user;
}

export function connectFirebase(persistence = inMemoryPersistence, appName = randomUUID()) {
  const firebase = createFirebaseClients(SETTINGS.firebase, persistence, appName);
  connectEmulators(firebase, '127.0.0.1');
  return firebase;
}

/** A real second client without a UI, signed in as `user`. */
export async function connectClient(user) {
  const firebase = connectFirebase();
  await signInWithEmailAndPassword(firebase.auth, user.email, PASSWORD);
  return {
    ...firebase,
    callFunction: (contract, input) => callFunction(firebase.functions, contract, input),
  };
}
