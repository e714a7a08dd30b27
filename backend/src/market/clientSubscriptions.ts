import {
  type ClientSubscription,
  compareChanges,
  getClientSubscriptionId,
} from '@fuelmark/domain/website';
import { requireActiveUser } from '../platform/activeUsers';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getClientSubscriptions } from './collections';

/** Stores `change` unless a later one has already arrived. */
export function recordClientSubscription(change: Omit<ClientSubscription, 'id'>): Promise<void> {
  const id = getClientSubscriptionId(change.trainerId, change.clientId);
  const reference = getClientSubscriptions().doc(id);
  return runSerializedTransaction(reference, async (transaction) => {
    await requireActiveUser(transaction, change.trainerId);
    await requireActiveUser(transaction, change.clientId);
    const stored = (await transaction.get(reference)).data();
    if (!stored || compareChanges(stored, change) < 0)
      transaction.set(reference, { id, ...change });
  });
}
