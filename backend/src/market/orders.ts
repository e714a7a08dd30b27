import { inviteCodeSchema } from '@fuelmark/domain/invites';
import { sumBy } from '@fuelmark/domain/numbers';
import type { OrderPaidEvent } from '@fuelmark/domain/website';
import type { Transaction } from 'firebase-admin/firestore';
import { findCodeOwner } from '../accounts/referralCodes';
import { readActiveUser } from '../platform/activeUsers';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getListings, getOrders, getReferrals, type Order } from './collections';
import { createReferral, voidReferral } from './referrals';
import { hadPlanForOrder } from './trainerPlans';

/** Returns the approved trainer who owns the order's code, unless they are its buyer. */
async function findReferringTrainerId(event: OrderPaidEvent): Promise<string | null> {
  const code = inviteCodeSchema.safeParse(event.referralCode).data;
  const owner = code ? await findCodeOwner(code) : null;
  if (owner?.role !== 'trainer') return null;
  const isBuyer = owner.id === event.buyerId || owner.email.toLowerCase() === event.buyerEmail;
  return isBuyer ? null : owner.id;
}

/** It reads and then writes, so call it between the transaction's other reads and writes. */
async function reduceStock(
  transaction: Transaction,
  items: OrderPaidEvent['items'],
): Promise<void> {
  const listingIds = [...new Set(items.map(({ listingId }) => listingId))];
  const snapshots = await Promise.all(
    listingIds.map((id) => transaction.get(getListings().doc(id))),
  );
  for (const snapshot of snapshots) {
    const listing = snapshot.data();
    if (!listing) continue;
    const soldCount = sumBy(items, (item) => (item.listingId === listing.id ? item.quantity : 0));
    transaction.update(snapshot.ref, { stock: Math.max(0, listing.stock - soldCount) });
  }
}

export async function recordPayment(event: OrderPaidEvent): Promise<void> {
  const { orderId, amount, currency, occurredAt } = event;
  const trainerId = await findReferringTrainerId(event);
  const reference = getOrders().doc(orderId);
  // Different orders contend too, on the stock of a listing.
  await runSerializedTransaction(getOrders(), async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (stored?.payment) return;
    const trainer = await readActiveUser(transaction, trainerId);
    const order: Order = {
      id: orderId,
      payment: { amount, currency, orderedAt: occurredAt },
      isRefunded: stored?.isRefunded ?? false,
      trainerId: trainer?.id ?? null,
    };
    const isEarned = trainer !== null && (await hadPlanForOrder(transaction, trainer, order));
    await reduceStock(transaction, event.items);
    transaction.set(reference, order);
    if (isEarned) createReferral(transaction, order, trainer);
  });
}

export function recordRefund(orderId: string): Promise<void> {
  const reference = getOrders().doc(orderId);
  return runSerializedTransaction(reference, async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (stored?.isRefunded) return;
    const order = stored ?? { id: orderId, payment: null, trainerId: null };
    const referral = (await transaction.get(getReferrals().doc(orderId))).data();
    const trainer = await readActiveUser(transaction, order.trainerId);
    transaction.set(reference, { ...order, isRefunded: true });
    if (referral) voidReferral(transaction, referral, trainer);
  });
}
