import { buildUser } from '@fuelmark/domain/accounts';
import { AppError } from '@fuelmark/domain/errors';
import { getAuth } from 'firebase-admin/auth';
import { getDeletionJobReference } from '../platform/deletionJobs';
import { getUserReference } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { generateReferralCode } from './referralCodes';
import { getUsernameReference } from './usernames';

/** Asks Auth, because the ID token of a deleted account stays valid for up to an hour. */
async function getSignInEmail(userId: string): Promise<string> {
  const [authUser] = (await getAuth().getUsers([{ uid: userId }])).users;
  if (!authUser?.email || authUser.disabled) {
    throw new AppError('accountInactive', 'The Auth user is deleted, disabled or has no email.');
  }
  return authUser.email;
}

export async function createAccount(userId: string, username: string, now: number): Promise<void> {
  const referralCode = await generateReferralCode();
  const userReference = getUserReference(userId);
  const usernameReference = getUsernameReference(username);
  await runSerializedTransaction(usernameReference, async (transaction) => {
    const [deletionJob, user, reservation] = await Promise.all([
      transaction.get(getDeletionJobReference(userId)),
      transaction.get(userReference),
      transaction.get(usernameReference),
    ]);
    if (deletionJob.exists) throw new AppError('accountInactive', 'The account is being deleted.');
    if (user.exists) return;
    if (reservation.exists) {
      throw new AppError('usernameTaken', 'username is reserved by another user.');
    }
    // After the reads, so that a deletion cannot finish between this check and the commit.
    const email = await getSignInEmail(userId);
    transaction.create(usernameReference, { userId });
    transaction.create(
      userReference,
      buildUser({ id: userId, username, email, referralCode, createdAt: now }),
    );
  });
}
