import { hasTrainerAccess } from '@fuelmark/domain/accounts';
import { isCurrentLocalDate, type LocalDate } from '@fuelmark/domain/dates';
import { AppError } from '@fuelmark/domain/errors';
import { DEFAULT_SHARING, type LinkParties, type Sharing } from '@fuelmark/domain/trainers';
import { readActiveUser } from '../platform/activeUsers';
import type { CallContext } from '../platform/callable';
import { getUserReference } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getClientLinks, getLinkReference, requireActiveLink } from './collections';

interface SharingRequest {
  trainerId: string;
  sharing: Sharing;
}

export async function acceptTrainer({
  user,
  input: { trainerId, sharing, today },
  now,
}: CallContext<SharingRequest & { today: LocalDate }>): Promise<void> {
  if (!isCurrentLocalDate(today, now)) {
    throw new AppError('invalidInput', `today=${today} is not the current date in any time zone.`);
  }
  const reference = getLinkReference({ trainerId, clientId: user.id });
  await runSerializedTransaction(getUserReference(user.id), async (transaction) => {
    const link = (await transaction.get(reference)).data();
    const trainer = await readActiveUser(transaction, trainerId);
    if (!link || link.state === 'ended' || !trainer || !hasTrainerAccess(trainer, now)) {
      throw new AppError('invitationClosed', 'trainerId has no open link or no trainer access.');
    }
    const activeLinks = await transaction.get(
      getClientLinks().where('clientId', '==', user.id).where('state', '==', 'active').limit(1),
    );
    if (activeLinks.docs.some(({ id }) => id !== link.id)) {
      throw new AppError('clientHasTrainer', 'The caller has another link with state=active.');
    }
    transaction.update(reference, {
      state: 'active',
      sharing,
      sharedFromDate: link.sharedFromDate ?? today,
    });
  });
}

export async function setClientSharing({
  user,
  input,
}: CallContext<SharingRequest>): Promise<void> {
  const reference = getLinkReference({ trainerId: input.trainerId, clientId: user.id });
  await runSerializedTransaction(reference, async (transaction) => {
    requireActiveLink(await transaction.get(reference));
    transaction.update(reference, { sharing: input.sharing });
  });
}

export async function endClientLink({ user, input, now }: CallContext<LinkParties>): Promise<void> {
  if (user.id !== input.trainerId && user.id !== input.clientId) {
    throw new AppError('permissionDenied', 'The caller is neither trainerId nor clientId.');
  }
  const reference = getLinkReference(input);
  await runSerializedTransaction(reference, async (transaction) => {
    const link = (await transaction.get(reference)).data();
    if (!link || link.state === 'ended') return;
    transaction.update(reference, {
      state: 'ended',
      sharing: DEFAULT_SHARING,
      sharedFromDate: null,
      assignment: null,
      endedByClientAt: user.id === input.clientId ? now : null,
    });
  });
}
