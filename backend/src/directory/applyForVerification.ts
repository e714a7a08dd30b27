import {
  type ApplicationRequest,
  buildSearchableDetails,
  isVerifiedRole,
} from '@fuelmark/domain/directory';
import { AppError } from '@fuelmark/domain/errors';
import { getFirestore } from 'firebase-admin/firestore';
import { assertAcceptableText } from '../community/contentFilter';
import { requireActiveUser } from '../platform/activeUsers';
import type { CallContext } from '../platform/callable';
import { assertUnsharedUpload, getMediaReference, setMediaAudience } from '../platform/media';
import { enforceRateLimit } from '../platform/rateLimit';
import { getDirectoryProfiles, getVerificationRequests } from './collections';

const APPLICATION_RATE_LIMIT = { action: 'applyForVerification', hourlyLimit: 10 };

export async function applyForVerification({
  input,
  user,
  now,
}: CallContext<ApplicationRequest>): Promise<void> {
  const { type, name, bio, city, credentials, evidencePhotoKey } = input;
  [name, bio, city].forEach(assertAcceptableText);
  await enforceRateLimit(user.id, APPLICATION_RATE_LIMIT);

  const requestReference = getVerificationRequests().doc(user.id);
  await getFirestore().runTransaction(async (transaction) => {
    // An approval may have changed the role since the access check.
    const { id, username, role } = await requireActiveUser(transaction, user.id);
    if (role === 'admin') throw new AppError('adminNotVerifiable', 'The caller has role=admin.');
    if (isVerifiedRole(role)) throw new AppError('alreadyVerified', `The caller has role=${role}.`);
    const previousKey = (await transaction.get(requestReference)).data()?.evidencePhotoKey;
    if (evidencePhotoKey !== previousKey) {
      await assertUnsharedUpload(transaction, id, evidencePhotoKey);
      setMediaAudience(transaction, evidencePhotoKey, 'admins');
      if (previousKey) transaction.delete(getMediaReference(previousKey));
    }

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
