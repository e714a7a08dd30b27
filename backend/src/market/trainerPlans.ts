import type { User } from '@fuelmark/domain/accounts';
import { addChange, type SubscriptionChange, wasSubscribedAt } from '@fuelmark/domain/website';
import type { Transaction } from 'firebase-admin/firestore';
import { readActiveUser, requireActiveUser } from '../platform/activeUsers';
import { writeEntitlement } from '../platform/entitlements';
import { getUserCollection, type TypedDocument } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getOrders, getReferrals, type Order } from './collections';
import { createReferral, deleteReferral } from './referrals';

const MAX_HISTORY_LENGTH = 240;
const ORDER_PAGE_SIZE = 100;

function getHistoryReference(userId: string): TypedDocument<{ changes: SubscriptionChange[] }> {
  return getUserCollection<{ changes: SubscriptionChange[] }>(userId, 'planHistory').doc('trainer');
}

/** Before the first event, the history is whatever entitlement the account already has. */
async function readPlanHistory(
  transaction: Transaction,
  user: User,
): Promise<SubscriptionChange[]> {
  const history = (await transaction.get(getHistoryReference(user.id))).data();
  const expiresAt = user.entitlements.trainer?.expiresAt ?? null;
  return history?.changes ?? [{ changedAt: 0, expiresAt }];
}

/** Uses the time of the order, not of its event's arrival. */
export async function hadPlanForOrder(
  transaction: Transaction,
  trainer: User,
  { payment }: Order,
): Promise<boolean> {
  const history = await readPlanHistory(transaction, trainer);
  return payment !== null && wasSubscribedAt(history, payment.orderedAt);
}

/** Creates or withdraws the order's share. One that was paid out stays, as a record of the payout. */
function reassessOrder(reference: TypedDocument<Order>): Promise<void> {
  return runSerializedTransaction(reference, async (transaction) => {
    const order = (await transaction.get(reference)).data();
    const trainer = await readActiveUser(transaction, order?.trainerId ?? null);
    if (!order || !trainer) return;
    const referral = (await transaction.get(getReferrals().doc(order.id))).data();
    const isEarned = await hadPlanForOrder(transaction, trainer, order);
    if (isEarned && !referral) createReferral(transaction, order, trainer);
    if (!isEarned && referral?.paidAt === null) deleteReferral(transaction, referral, trainer);
  });
}

async function reassessOrdersSince(trainerId: string, startTime: number): Promise<void> {
  const orders = getOrders()
    .where('trainerId', '==', trainerId)
    .where('payment.orderedAt', '>=', startTime)
    .orderBy('payment.orderedAt')
    .limit(ORDER_PAGE_SIZE);
  let page = await orders.get();
  while (!page.empty) {
    for (const { ref } of page.docs) await reassessOrder(ref);
    page = await orders.startAfter(page.docs.at(-1)).get();
  }
}

export async function recordTrainerPlanChange(
  userId: string,
  change: SubscriptionChange,
  now: number,
): Promise<void> {
  const reference = getHistoryReference(userId);
  await runSerializedTransaction(reference, async (transaction) => {
    const user = await requireActiveUser(transaction, userId);
    const changes = addChange(await readPlanHistory(transaction, user), change);
    transaction.set(reference, { changes: changes.slice(-MAX_HISTORY_LENGTH) });
    const expiresAt = changes.at(-1)?.expiresAt;
    const entitlement = expiresAt ? { expiresAt } : null;
    writeEntitlement(transaction, user, { plan: 'trainer', entitlement, now });
  });
  // Later orders may have arrived first. A repeated event runs this too, which resumes a crash.
  await reassessOrdersSince(userId, change.changedAt);
}
