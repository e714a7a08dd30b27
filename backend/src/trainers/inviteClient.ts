import type { User } from '@fuelmark/domain/accounts';
import { AppError } from '@fuelmark/domain/errors';
import {
  buildInvitation,
  INVITATION_COOLDOWN_MS,
  MAX_CLIENT_COUNT,
} from '@fuelmark/domain/trainers';
import type { Transaction } from 'firebase-admin/firestore';
import { findUserIdByUsername } from '../accounts/usernames';
import { getBlockReference } from '../community/collections';
import { readActiveUser } from '../platform/activeUsers';
import type { CallContext } from '../platform/callable';
import { getUserReference } from '../platform/firestore';
import { enforceRateLimit } from '../platform/rateLimit';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { buildOpenLinksQuery, getLinkReference } from './collections';

const RATE_LIMIT = { action: 'inviteClient', hourlyLimit: 60 };

/** A member who blocked the trainer is reported as unknown, so that the block stays private. */
async function readInvitee(
  transaction: Transaction,
  trainerId: string,
  inviteeId: string | null,
): Promise<User> {
  const invitee = await readActiveUser(transaction, inviteeId);
  if (!invitee || (await transaction.get(getBlockReference(invitee.id, trainerId))).exists) {
    throw new AppError('inviteeUnknown', 'username matches no account that the caller can invite.');
  }
  return invitee;
}

async function assertBelowClientLimit(transaction: Transaction, trainerId: string): Promise<void> {
  const openLinks = await transaction.get(buildOpenLinksQuery(trainerId).count());
  if (openLinks.data().count >= MAX_CLIENT_COUNT) {
    throw new AppError('clientLimitReached', `The caller has ${MAX_CLIENT_COUNT} open links.`, {
      limit: MAX_CLIENT_COUNT,
    });
  }
}

export async function inviteClient({
  user: trainer,
  input: { username },
  now,
}: CallContext<{ username: string }>): Promise<void> {
  await enforceRateLimit(trainer.id, RATE_LIMIT);
  const inviteeId = await findUserIdByUsername(username);
  if (inviteeId === trainer.id) throw new AppError('inviteeIsSelf', 'username is the caller’s.');

  await runSerializedTransaction(getUserReference(trainer.id), async (transaction) => {
    const invitee = await readInvitee(transaction, trainer.id, inviteeId);
    const reference = getLinkReference({ trainerId: trainer.id, clientId: invitee.id });
    const link = (await transaction.get(reference)).data();
    if (link?.state === 'invited') return;
    if (link?.state === 'active')
      throw new AppError('inviteeIsClient', 'The link has state=active.');
    if (link?.endedByClientAt && now - link.endedByClientAt < INVITATION_COOLDOWN_MS) {
      throw new AppError(
        'invitationTooSoon',
        `endedByClientAt is within ${INVITATION_COOLDOWN_MS} ms.`,
      );
    }
    await assertBelowClientLimit(transaction, trainer.id);
    transaction.set(reference, buildInvitation(trainer, invitee, now));
  });
}
