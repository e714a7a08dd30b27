import { MINUTE_MS, SECOND_MS } from '@fuelmark/domain/dates';
import { AppError } from '@fuelmark/domain/errors';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getUsernameReference } from '../accounts/usernames';
import { type PublicCallContext, requireAuth } from '../platform/callable';
import { getDeletionJobReference, scheduleDeletionPage } from '../platform/deletionJobs';
import { getUserReference } from '../platform/firestore';
import { ACCOUNT_DATA_SOURCES } from './sources';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;
const SHARED_PAGE_SIZE = 25;
const PRIVATE_PAGE_SIZE = 400;

export async function startAccountDeletion({
  auth,
  now,
}: PublicCallContext<unknown>): Promise<void> {
  const { uid, token } = requireAuth(auth);
  if (now - token.auth_time * SECOND_MS > MAX_SIGN_IN_AGE_MS) {
    throw new AppError('recentSignInRequired', `auth_time is older than ${MAX_SIGN_IN_AGE_MS} ms.`);
  }
  await getFirestore().runTransaction(async (transaction) => {
    const user = await transaction.get(getUserReference(uid));
    if (user.exists) transaction.update(user.ref, { isActive: false });
    scheduleDeletionPage(transaction, uid);
  });
}

/** Returns the number of documents that it removed outside `users/{userId}`. */
async function removeSharedPage(userId: string): Promise<number> {
  let removedCount = 0;
  for (const { getQuery, removeDocument } of ACCOUNT_DATA_SOURCES) {
    for (const snapshot of (await getQuery(userId).limit(SHARED_PAGE_SIZE).get()).docs) {
      await (removeDocument
        ? removeDocument(snapshot, userId)
        : getFirestore().recursiveDelete(snapshot.ref));
      removedCount += 1;
    }
  }
  return removedCount;
}

/** Returns the number of documents that it removed under `users/{userId}`. */
async function removePrivatePage(userId: string): Promise<number> {
  let removedCount = 0;
  for (const collection of await getUserReference(userId).listCollections()) {
    const { docs } = await collection.select().limit(PRIVATE_PAGE_SIZE).get();
    // Not a batch: its 10 MiB limit counts the size of each deleted document, such as a photo.
    const writer = getFirestore().bulkWriter();
    await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
    removedCount += docs.length;
  }
  return removedCount;
}

async function deleteAuthUser(userId: string): Promise<void> {
  const { users } = await getAuth().getUsers([{ uid: userId }]);
  if (users.length > 0) await getAuth().deleteUser(userId);
}

/**
 * Runs one page of a deletion. It finishes only when a whole pass finds nothing, which also
 * catches the writes of requests that were in flight. Every step is safe to repeat.
 */
export async function continueAccountDeletion(userId: string): Promise<void> {
  const jobReference = getDeletionJobReference(userId);
  const { updateTime: scheduleTime } = await jobReference.get();
  if (!scheduleTime) return;
  // Shared documents go first: their removal updates the photos under the user document.
  const removedCount = (await removeSharedPage(userId)) || (await removePrivatePage(userId));
  // The sign-in goes before the user document; otherwise createAccount could recreate it.
  if (removedCount === 0) await deleteAuthUser(userId);

  await getFirestore().runTransaction(async (transaction) => {
    // A page that was scheduled during this one has its own event, which continues the job.
    if (!(await transaction.get(jobReference)).updateTime?.isEqual(scheduleTime)) return;
    if (removedCount > 0) {
      scheduleDeletionPage(transaction, userId);
      return;
    }
    const user = (await transaction.get(getUserReference(userId))).data();
    if (user) transaction.delete(getUsernameReference(user.username));
    transaction.delete(getUserReference(userId)).delete(jobReference);
  });
}
