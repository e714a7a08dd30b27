import { applyForVerification } from '@fuelmark/backend/src/directory/applyForVerification';
import {
  answerContactRequest,
  sendContactRequest,
} from '@fuelmark/backend/src/directory/contactRequests';
import { reviewVerification } from '@fuelmark/backend/src/directory/reviewVerification';
import { getUserReference } from '@fuelmark/backend/src/platform/firestore';
import type { User } from '@fuelmark/domain/accounts';
import { DAY_MS, HOUR_MS } from '@fuelmark/domain/dates';
import type { Application } from '@fuelmark/domain/directory';
import { randomUUID } from 'node:crypto';
import { seedUser, type SeedUsers } from './accounts';
import { drawCertificate } from './documentArt';
import { seedPhoto } from './media';
import {
  APPLICANT_PROFILES,
  APPROVED_PROFILES,
  STUDIO_LOGIN_PROFILE,
  TRAINER_LOGIN_PROFILE,
} from './sampleProfiles';

const REJECTION_REASON = 'The photo cuts off the expiry date. Please send the whole certificate.';

interface SampleReview {
  admin: User;
  decision: 'approve' | 'reject';
}

/** Without a `review`, the application stays pending. */
export async function seedApplication(
  user: User,
  application: Application,
  review?: SampleReview,
): Promise<void> {
  const submittedAt = Date.now() - (review ? 9 * DAY_MS : 5 * HOUR_MS);
  const evidencePhotoKey = await seedPhoto(user.id, drawCertificate(application.name), 'owner');
  // Only a member can apply, and the test logins already have their roles.
  await getUserReference(user.id).update({ role: 'member' });
  await applyForVerification({
    input: { ...application, evidencePhotoKey },
    user,
    now: submittedAt,
  });
  if (!review) return;
  await reviewVerification({
    input: { userId: user.id, submittedAt, decision: review.decision, reason: REJECTION_REASON },
    user: review.admin,
    now: submittedAt + DAY_MS,
  });
}

async function seedContactRequest(
  sender: User,
  recipient: User,
  { hoursAgo, message, reply }: { hoursAgo: number; message: string; reply?: string },
): Promise<void> {
  const [id, now] = [randomUUID(), Date.now() - hoursAgo * HOUR_MS];
  await sendContactRequest({
    input: { id, recipientId: recipient.id, message },
    user: sender,
    now,
  });
  if (reply) await answerContactRequest({ input: { requestId: id, reply }, user: recipient, now });
}

async function seedContactRequests({ member, trainer, studio }: SeedUsers): Promise<void> {
  await seedContactRequest(member, trainer, {
    hoursAgo: 24 * 20,
    message: 'I run three times a week and would like to add some strength work. Do you have room?',
    reply: 'I do! I’ll invite you as a client, and we can start with two short sessions a week.',
  });
  await seedContactRequest(member, studio, {
    hoursAgo: 3,
    message: 'Is the Saturday mobility class all right for a beginner with tight hips?',
  });
  await seedContactRequest(await seedUser('grace_h'), trainer, {
    hoursAgo: 1,
    message: 'My physio cleared me after a shoulder repair. I’m free on weekday mornings.',
  });
  await seedContactRequest(await seedUser('ben_starts_over'), trainer, {
    hoursAgo: 26,
    message: 'Never touched a barbell. Do you coach online too?',
  });
}

export async function seedDirectory(users: SeedUsers): Promise<void> {
  const { admin, trainer, studio } = users;
  const approval = { admin, decision: 'approve' } as const;
  await seedApplication(trainer, TRAINER_LOGIN_PROFILE, approval);
  await seedApplication(studio, STUDIO_LOGIN_PROFILE, approval);
  for (const [username, application] of Object.entries(APPROVED_PROFILES)) {
    await seedApplication(await seedUser(username), application, approval);
  }
  for (const [username, application] of Object.entries(APPLICANT_PROFILES)) {
    await seedApplication(await seedUser(username), application);
  }
  await seedContactRequests(users);
}
