import type { User } from '@fuelmark/domain/accounts';
import type { AuditAction, AuditEntry, AuditTarget } from '@fuelmark/domain/audit';
import type { Transaction } from 'firebase-admin/firestore';
import type { AccountDataSource } from './accountDataSource';
import { getCollection, type TypedCollection } from './firestore';

interface AdminAction {
  /** Null for an operator script. */
  actor: Pick<User, 'id' | 'username'> | null;
  action: AuditAction;
  target: AuditTarget;
  at: number;
}

function getAuditLog(): TypedCollection<AuditEntry> {
  return getCollection<AuditEntry>('auditLog');
}

/** Pass the `transaction` of the action, so that both commit or neither does. */
export function recordAuditEntry(
  transaction: Transaction,
  { actor, ...action }: AdminAction,
): void {
  const reference = getAuditLog().doc();
  const entry: AuditEntry = {
    id: reference.id,
    actor: actor && { id: actor.id, username: actor.username },
    ...action,
  };
  transaction.create(reference, entry);
}

/** An export shows only the action and its time, because the other party is another user. */
export const AUDIT_ACCOUNT_DATA: AccountDataSource[] = [
  {
    name: 'moderationActionsTaken',
    getQuery: (userId) => getAuditLog().where('actor.id', '==', userId),
    selectExportData: ({ action, at }) => ({ action, at }),
    removeDocument: (snapshot) => snapshot.ref.update({ actor: null }),
  },
  {
    name: 'moderationActionsReceived',
    getQuery: (userId) => getAuditLog().where('target.id', '==', userId),
    selectExportData: ({ action, at }) => ({ action, at }),
    removeDocument: (snapshot) => snapshot.ref.update({ target: null }),
  },
];
