import type { SupportTicket } from '@fuelmark/domain/support';
import { getFirestore } from 'firebase-admin/firestore';
import { recordAuditEntry } from '../platform/auditLog';
import type { CallContext } from '../platform/callable';
import { getCollection, requireData, type TypedCollection } from '../platform/firestore';
import { enforceRateLimit } from '../platform/rateLimit';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';

export function getTickets(): TypedCollection<SupportTicket> {
  return getCollection<SupportTicket>('supportTickets');
}

export async function submitSupportTicket({
  input,
  user,
  now,
}: CallContext<Pick<SupportTicket, 'id' | 'message' | 'appVersion'>>): Promise<void> {
  await enforceRateLimit(user.id, { action: 'supportTicket', hourlyLimit: 5 });
  const reference = getTickets().doc(input.id);
  await runSerializedTransaction(reference, async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    transaction.create(reference, {
      ...input,
      userId: user.id,
      username: user.username,
      email: user.email,
      status: 'open',
      createdAt: now,
    });
  });
}

export async function closeSupportTicket({
  input,
  user,
  now,
}: CallContext<{ ticketId: string }>): Promise<void> {
  const reference = getTickets().doc(input.ticketId);
  await getFirestore().runTransaction(async (transaction) => {
    if (requireData(await transaction.get(reference)).status === 'closed') return;
    transaction.update(reference, { status: 'closed' });
    recordAuditEntry(transaction, {
      actor: user,
      action: 'closeTicket',
      target: { type: 'ticket', id: reference.id, label: null },
      at: now,
    });
  });
}
