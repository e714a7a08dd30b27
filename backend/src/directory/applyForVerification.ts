import {
  type ApplicationRequest,
  buildSearchableDetails,
  isVerifiedRole,
} from '@fuelmark/domain/directory';
import { AppError } from '@fuelmark/domain/errors';
import { getMediaDocumentPath } from '@fuelmark/domain/media';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { assertAcceptableText } from '../community/contentFilter';
import { requireActiveUser } from '../platform/activeUsers';
import type { CallContext } from '../platform/callable';
import { assertOwnMedia, setMediaAudience } from '../platform/media';
import { enforceRateLimit } from '../platform/rateLimit';
import { readMediaAudience } from '../platform/readMediaAudience';
import { getDirectoryProfiles, getVerificationRequests } from './collections';

const APPLICATION_RATE_LIMIT = { action: 'applyForVerification', hourlyLimit: 10 };

/** Leaves a photo alone if members can see it, because a post shows it too. */
async function replaceEvidencePhoto(
  transaction: Transaction,
  previousKey: string | undefined,
  nextKey: string,
): Promise<void> {
  if (nextKey === previousKey) return;
  const nextAudience = await readMediaAudience(transaction, nextKey);
  if (previousKey && (await readMediaAudience(transaction, previousKey)) === 'admins') {
    transaction.delete(getFirestore().doc(getMediaDocumentPath(previousKey)));
  }
  if (nextAudience === 'owner') setMediaAudience(transaction, nextKey, 'admins');
}

export async function applyForVerification({
  input,
  user,
  now,
}: CallContext<ApplicationRequest>): Promise<void> {
  const { type, name, bio, city, credentials, evidencePhotoKey } = input;
  [name, bio, city].forEach(assertAcceptableText);
  await assertOwnMedia(user.id, evidencePhotoKey);
  await enforceRateLimit(user.id, APPLICATION_RATE_LIMIT);

  const requestReference = getVerificationRequests().doc(user.id);
  await getFirestore().runTransaction(async (transaction) => {
    // An approval may have changed the role since the access check.
    const { id, username, role } = await requireActiveUser(transaction, user.id);
    if (role === 'admin') throw new AppError('adminNotVerifiable', 'The caller has role=admin.');
    if (isVerifiedRole(role)) throw new AppError('alreadyVerified', `The caller has role=${role}.`);
    const previous = (await transaction.get(requestReference)).data();
    await replaceEvidencePhoto(transaction, previous?.evidencePhotoKey, evidencePhotoKey);

    const identity = { id, username, type, name };
    transaction.set(requestReference, {
      ...identity,
      credentials,
      evidencePhotoKey,
      state: 'pending',
      rejection: null,
      submittedAt: now,
    });
    transaction.set(getDirectoryProfiles().doc(id), {
      ...identity,
      ...buildSearchableDetails(input),
      verificationState: 'pending',
      verified: false,
    });
  });
}
