import type { User } from '@fuelmark/domain/accounts';
import {
  buildSearchableDetails,
  type ProfileDetails,
  type VerificationState,
} from '@fuelmark/domain/directory';
import { getFirestore } from 'firebase-admin/firestore';
import { assertAcceptableText } from '../community/contentFilter';
import { readActiveUser } from '../platform/activeUsers';
import type { CallContext } from '../platform/callable';
import { requireData } from '../platform/firestore';
import { enforceRateLimit } from '../platform/rateLimit';
import { getDirectoryProfiles } from './collections';

const EDIT_RATE_LIMIT = { action: 'updateDirectoryProfile', hourlyLimit: 30 };

export function isProfileVisible(state: VerificationState, owner: User): boolean {
  return state === 'approved' && !owner.isSuspended;
}

export async function updateDirectoryProfile({
  input,
  user,
}: CallContext<ProfileDetails>): Promise<void> {
  [input.bio, input.city].forEach(assertAcceptableText);
  await enforceRateLimit(user.id, EDIT_RATE_LIMIT);
  const { id } = requireData(await getDirectoryProfiles().doc(user.id).get());
  await getDirectoryProfiles()
    .doc(id)
    .update({ ...buildSearchableDetails(input) });
}

/** Reads the current suspension, so repeated and reordered events give the same result. */
export function refreshProfileVisibility(userId: string): Promise<void> {
  const reference = getDirectoryProfiles().doc(userId);
  return getFirestore().runTransaction(async (transaction) => {
    const owner = await readActiveUser(transaction, userId);
    const profile = (await transaction.get(reference)).data();
    if (!owner || !profile) return;
    transaction.update(reference, { verified: isProfileVisible(profile.verificationState, owner) });
  });
}
