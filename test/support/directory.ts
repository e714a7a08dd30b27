import type { User } from '@fuelmark/domain/accounts';
import {
  type Application,
  buildSearchableDetails,
  type ContactRequest,
  type DirectoryProfile,
  type VerificationRequest,
} from '@fuelmark/domain/directory';
import { randomUUID } from 'node:crypto';

export const TEST_APPLICATION: Application = {
  type: 'trainer',
  name: 'Ada Lind',
  bio: 'Strength for beginners.',
  specialties: ['strength'],
  city: 'Malmö',
  location: { lat: 55.604981, lng: 13.003822 },
  credentials: 'Certificate 48213',
};

/** Returns a verified profile whose name is unique to `user`. */
export function buildTestProfile(
  user: User,
  overrides: Partial<DirectoryProfile> = {},
): DirectoryProfile {
  return {
    id: user.id,
    username: user.username,
    type: 'trainer',
    name: `Coach ${user.referralCode}`,
    verificationState: 'approved',
    verified: true,
    ...overrides,
    ...buildSearchableDetails({ ...TEST_APPLICATION, ...overrides }),
  };
}

export function buildTestVerificationRequest(profile: DirectoryProfile): VerificationRequest {
  const { id, username, type, name, verificationState } = profile;
  return {
    id,
    username,
    type,
    name,
    credentials: TEST_APPLICATION.credentials,
    evidencePhotoKey: `${id}/evidence`,
    state: verificationState,
    rejection: null,
    submittedAt: Date.now(),
  };
}

export function buildTestContactRequest(sender: User, recipient: DirectoryProfile): ContactRequest {
  return {
    id: randomUUID(),
    senderId: sender.id,
    senderUsername: sender.username,
    recipientId: recipient.id,
    recipientName: recipient.name,
    message: 'Do you coach online?',
    status: 'open',
    reply: null,
    createdAt: Date.now(),
  };
}
