import { randomUUID } from 'node:crypto';
import { buildTestProfile, buildTestVerificationRequest } from '../../support/directory';
import { createUser, writeDocument } from '../../support/server';

export const PENDING = { verificationState: 'pending', verified: false };

export const buildUniqueCity = () => `Évora ${randomUUID().slice(0, 8)}`;

/** Creates an account with a profile, a verification request and its evidence photo. */
export async function createProfileOwner(profileOverrides = {}, userOverrides = {}) {
  const { verified = true, type = 'trainer' } = profileOverrides;
  const user = await createUser({ role: verified ? type : 'member', ...userOverrides });
  const profile = buildTestProfile(user, { city: buildUniqueCity(), ...profileOverrides });
  await Promise.all([
    writeDocument(`directoryProfiles/${user.id}`, profile),
    writeDocument(`verificationRequests/${user.id}`, buildTestVerificationRequest(profile)),
    writeDocument(`users/${user.id}/media/evidence`, { audience: 'admins' }),
  ]);
  return { user, profile };
}
