import type { ContactAnswer, ContactRequest, NewContactRequest } from '@fuelmark/domain/directory';
import { AppError } from '@fuelmark/domain/errors';
import { getFirestore, type Query } from 'firebase-admin/firestore';
import { getBlockReference } from '../community/collections';
import { assertNoSlur } from '../community/contentFilter';
import { readActiveUser } from '../platform/activeUsers';
import type { CallContext } from '../platform/callable';
import { getUserReference, requireData } from '../platform/firestore';
import { enforceRateLimit } from '../platform/rateLimit';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getContactRequests, getDirectoryProfiles } from './collections';

const CONTACT_RATE_LIMIT = { action: 'sendContactRequest', hourlyLimit: 10 };
const PAGE_SIZE = 200;

function buildOpenRequestsQuery(recipientId: string): Query<ContactRequest, ContactRequest> {
  return getContactRequests().where('recipientId', '==', recipientId).where('status', '==', 'open');
}

export async function sendContactRequest({
  input,
  user: sender,
  now,
}: CallContext<NewContactRequest>): Promise<void> {
  const { id, recipientId, message } = input;
  if (recipientId === sender.id) throw new AppError('invalidInput', 'recipientId is the caller.');
  assertNoSlur(message);
  await enforceRateLimit(sender.id, CONTACT_RATE_LIMIT);

  const reference = getContactRequests().doc(id);
  await runSerializedTransaction(getUserReference(sender.id), async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const [recipient, profileSnapshot, block, openRequests] = await Promise.all([
      readActiveUser(transaction, recipientId),
      transaction.get(getDirectoryProfiles().doc(recipientId)),
      transaction.get(getBlockReference(recipientId, sender.id)),
      transaction.get(
        buildOpenRequestsQuery(recipientId).where('senderId', '==', sender.id).limit(1),
      ),
    ]);
    const profile = profileSnapshot.data();
    if (!recipient || !profile?.verified || block.exists) {
      throw new AppError('contactUnavailable', 'recipientId is unlisted or blocks the caller.');
    }
    if (!openRequests.empty) {
      throw new AppError('contactRequestOpen', 'The caller has an open request to recipientId.');
    }
    transaction.create(reference, {
      ...input,
      senderId: sender.id,
      senderUsername: sender.username,
      recipientName: profile.name,
      status: 'open',
      reply: null,
      createdAt: now,
    });
  });
}

export async function answerContactRequest({
  input: { requestId, reply },
  user,
}: CallContext<ContactAnswer>): Promise<void> {
  if (reply !== null) assertNoSlur(reply);
  const reference = getContactRequests().doc(requestId);
  await getFirestore().runTransaction(async (transaction) => {
    const request = requireData(await transaction.get(reference));
    if (request.recipientId !== user.id) {
      throw new AppError('permissionDenied', 'requestId is addressed to another user.');
    }
    // The same answer again is a retry.
    if (request.status !== 'open' && request.reply !== reply) {
      throw new AppError('contactRequestAnswered', `The request has status=${request.status}.`);
    }
    transaction.update(reference, { status: reply === null ? 'declined' : 'answered', reply });
  });
}

export async function declineOpenRequests(recipientId: string): Promise<void> {
  const declinedCount = await getFirestore().runTransaction(async (transaction) => {
    const { docs } = await transaction.get(buildOpenRequestsQuery(recipientId).limit(PAGE_SIZE));
    for (const { ref } of docs) transaction.update(ref, { status: 'declined' });
    return docs.length;
  });
  if (declinedCount === PAGE_SIZE) await declineOpenRequests(recipientId);
}
