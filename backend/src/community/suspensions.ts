import { AppError } from '@fuelmark/domain/errors';
import { getFirestore } from 'firebase-admin/firestore';
import { requireActiveUser } from '../platform/activeUsers';
import { recordAuditEntry } from '../platform/auditLog';
import type { CallContext } from '../platform/callable';
import { getUserReference } from '../platform/firestore';
import { getSuspensions } from './collections';

export function setSuspension({
  input: { userId, isSuspended },
  user: admin,
  now,
}: CallContext<{ userId: string; isSuspended: boolean }>): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const member = await requireActiveUser(transaction, userId);
    if (member.isSuspended === isSuspended) return;
    if (isSuspended && member.role === 'admin') {
      throw new AppError('adminNotSuspendable', 'userId has role=admin.');
    }
    transaction.update(getUserReference(userId), { isSuspended });
    const reference = getSuspensions().doc(userId);
    if (isSuspended) {
      transaction.set(reference, { id: userId, username: member.username, suspendedAt: now });
    } else {
      transaction.delete(reference);
    }
    recordAuditEntry(transaction, {
      actor: admin,
      action: isSuspended ? 'suspendMember' : 'reinstateMember',
      target: { type: 'member', id: userId, label: member.username },
      at: now,
    });
  });
}
