// Importing this module connects the Admin SDK to a project that is empty before each test.
// Each Jest worker has its own project, in which the Functions emulator runs no triggers.
import { getFirestore } from 'firebase-admin/firestore';
import { connectAdminSdk } from '../../dev/connectAdminSdk';
import { checkIndexes } from './checkIndexes';
import { clearFirestore } from './clearFirestore';

export { ADMIN, MINOR, PRO, TRAINER } from './buildTestUser';
export { createInvoker, createUser, createUsers } from './invokeCallable';

const projectId = `demo-functions-${process.env.JEST_WORKER_ID}`;

connectAdminSdk(projectId);
checkIndexes(projectId);
beforeEach(() => clearFirestore(projectId));
afterAll(() => getFirestore().terminate());

export async function readDocument(path) {
  return (await getFirestore().doc(path).get()).data();
}

export async function readCollection(path) {
  return (await getFirestore().collection(path).get()).docs.map((snapshot) => snapshot.data());
}

export async function writeDocument(path, data) {
  await getFirestore().doc(path).set(data);
}

export async function expectRefusal(call, reason) {
  await expect(call).rejects.toMatchObject({ details: { reason } });
}
