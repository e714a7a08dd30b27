import { getFirestore } from 'firebase-admin/firestore';
import { readActiveUser } from '../platform/activeUsers';
import { recordAuditEntry } from '../platform/auditLog';
import { getUserReference } from '../platform/firestore';
import { findUserIdByUsername } from './usernames';

/** For the operator script; no callable grants this role. Returns whether the role changed. */
export async function setAdminRole(
  username: string,
  { isAdmin, now }: { isAdmin: boolean; now: number },
): Promise<boolean> {
  const userId = await findUserIdByUsername(username);
  return getFirestore().runTransaction(async (transaction) => {
    const user = await readActiveUser(transaction, userId);
    if (!user) throw new Error(`No account has username=${username}. Sign up in the app first.`);
    if ((user.role === 'admin') === isAdmin) return false;
    if (isAdmin && user.role !== 'member') {
      throw new Error(`username=${username} has role=${user.role}. Revoke its verification first.`);
    }
    if (isAdmin && user.isSuspended) {
      throw new Error(`username=${username} is suspended. Reinstate it first.`);
    }
    transaction.update(getUserReference(user.id), { role: isAdmin ? 'admin' : 'member' });
    recordAuditEntry(transaction, {
      actor: null,
      action: isAdmin ? 'grantAdminRole' : 'revokeAdminRole',
      target: { type: 'member', id: user.id, label: user.username },
      at: now,
    });
    return true;
  });
}
