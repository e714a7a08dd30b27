import { createCommunityFunctions } from '@fuelmark/backend/src/community';
import { createDirectoryFunctions } from '@fuelmark/backend/src/directory';
import {
  applyForVerificationContract,
  reviewVerificationContract,
  sendContactRequestContract,
} from '@fuelmark/domain/directory';
import { randomUUID } from 'node:crypto';
import { TEST_APPLICATION } from '../../support/directory';
import { ADMIN, createInvoker, createUser, readDocument } from '../../support/functions';
import { uploadPhoto } from '../../support/userDocuments';

export const invokeCallable = createInvoker({
  ...createDirectoryFunctions(),
  ...createCommunityFunctions(),
});

export const readProfile = (user) => readDocument(`directoryProfiles/${user.id}`);
export const readVerificationRequest = (user) => readDocument(`verificationRequests/${user.id}`);
export const readRole = async (user) => (await readDocument(`users/${user.id}`)).role;

export async function submitApplication(user, overrides = {}) {
  const input = { ...TEST_APPLICATION, evidencePhotoKey: await uploadPhoto(user), ...overrides };
  await invokeCallable(applyForVerificationContract, user, input);
  return readVerificationRequest(user);
}

export async function submitReview(user, decision, overrides = {}) {
  const { submittedAt } = await readVerificationRequest(user);
  const input = { userId: user.id, submittedAt, decision, reason: 'Expired', ...overrides };
  await invokeCallable(reviewVerificationContract, await createUser(ADMIN), input);
}

export async function createApplicant(overrides = {}) {
  const user = await createUser();
  await submitApplication(user, overrides);
  return user;
}

export async function createVerifiedTrainer() {
  const user = await createApplicant();
  await submitReview(user, 'approve');
  return user;
}

export async function sendRequest(sender, recipient, overrides = {}) {
  const input = { id: randomUUID(), recipientId: recipient.id, message: 'Hello', ...overrides };
  await invokeCallable(sendContactRequestContract, sender, input);
  return input.id;
}
