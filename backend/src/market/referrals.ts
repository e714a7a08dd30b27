// Every write of a referral also adjusts its trainer's totals, in the same transaction.
import type { User } from '@fuelmark/domain/accounts';
import { AppError } from '@fuelmark/domain/errors';
import { getReferralShare, type Referral, type ReferralState } from '@fuelmark/domain/referrals';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { readActiveUser } from '../platform/activeUsers';
import { recordAuditEntry } from '../platform/auditLog';
import type { CallContext } from '../platform/callable';
import { requireData } from '../platform/firestore';
import { getEarnings, getReferrals, type Order } from './collections';

interface StateChange {
  /** Null once the account is being deleted. It then has no totals. */
  trainer: User | null;
  from: ReferralState | null;
  to: ReferralState | null;
}

function moveShare(
  transaction: Transaction,
  { share, currency }: Referral,
  { trainer, from, to }: StateChange,
): void {
  if (!trainer) return;
  const getIncrement = (state: ReferralState): FieldValue =>
    FieldValue.increment((state === to ? share : 0) - (state === from ? share : 0));
  transaction.set(
    getEarnings(trainer.id).doc(currency),
    {
      id: currency,
      pending: getIncrement('pending'),
      paid: getIncrement('paid'),
      void: getIncrement('void'),
    },
    { merge: true },
  );
}

export function createReferral(transaction: Transaction, order: Order, trainer: User): void {
  if (!order.payment) return;
  const referral: Referral = {
    id: order.id,
    orderId: order.id,
    trainerId: trainer.id,
    trainerUsername: trainer.username,
    ...order.payment,
    share: getReferralShare(order.payment.amount),
    state: order.isRefunded ? 'void' : 'pending',
    paidAt: null,
  };
  transaction.create(getReferrals().doc(referral.id), referral);
  moveShare(transaction, referral, { trainer, from: null, to: referral.state });
}

export function voidReferral(
  transaction: Transaction,
  referral: Referral,
  trainer: User | null,
): void {
  transaction.update(getReferrals().doc(referral.id), { state: 'void' });
  moveShare(transaction, referral, { trainer, from: referral.state, to: 'void' });
}

export function deleteReferral(transaction: Transaction, referral: Referral, trainer: User): void {
  transaction.delete(getReferrals().doc(referral.id));
  moveShare(transaction, referral, { trainer, from: referral.state, to: null });
}

export function markReferralsPaid({
  input,
  user,
  now,
}: CallContext<{ referralIds: string[] }>): Promise<void> {
  const references = [...new Set(input.referralIds)].map((id) => getReferrals().doc(id));
  return getFirestore().runTransaction(async (transaction) => {
    const referrals = (await transaction.getAll(...references)).map(requireData);
    if (referrals.some(({ state }) => state === 'void')) {
      throw new AppError('referralVoid', 'referralIds includes a referral with state=void.');
    }
    const trainerIds = [...new Set(referrals.map(({ trainerId }) => trainerId))];
    const trainers = await Promise.all(trainerIds.map((id) => readActiveUser(transaction, id)));

    for (const referral of referrals.filter(({ state }) => state === 'pending')) {
      const trainer = trainers.find((other) => other?.id === referral.trainerId) ?? null;
      transaction.update(getReferrals().doc(referral.id), { state: 'paid', paidAt: now });
      moveShare(transaction, referral, { trainer, from: 'pending', to: 'paid' });
      const target = { type: 'referral', id: referral.id, label: null } as const;
      recordAuditEntry(transaction, { actor: user, action: 'markReferralPaid', target, at: now });
    }
  });
}
