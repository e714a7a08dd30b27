// Importing this module loads the real rules into a project that is empty before each test.
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { getPort } from '../../dev/emulatorSettings';
import { buildTestUser } from './buildTestUser';

export { ADMIN, PRO, TRAINER } from './buildTestUser';

const RULES = readFileSync(require.resolve('@fuelmark/backend/firestore.rules'), 'utf8');

let environment;

beforeAll(async () => {
  // The SDK logs each denied write, which these tests cause on purpose.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${process.env.JEST_WORKER_ID}`,
    firestore: { host: '127.0.0.1', port: getPort('firestore'), rules: RULES },
  });
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

export async function seedDocument(path, data) {
  await environment.withSecurityRulesDisabled((context) => context.firestore().doc(path).set(data));
}

/** Creates a user document and returns the user, with a `firestore` client signed in as them. */
export async function createClient(overrides = {}) {
  const user = buildTestUser(overrides);
  await seedDocument(`users/${user.id}`, user);
  return { ...user, firestore: getSignedInFirestore(user.id) };
}

export function getSignedInFirestore(userId) {
  return environment.authenticatedContext(userId).firestore();
}

export function getSignedOutFirestore() {
  return environment.unauthenticatedContext().firestore();
}

export async function expectAllowed(operation) {
  await expect(operation.then(() => 'allowed')).resolves.toBe('allowed');
}

export async function expectDenied(operation) {
  await expect(operation).rejects.toMatchObject({ code: 'permission-denied' });
}
