import type { VerificationReview } from '@fuelmark/domain/directory';
import { AppError } from '@fuelmark/domain/errors';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { refreshAuthorRole } from '../community/authors';
import { requireActiveUser } from '../platform/activeUsers';
import { recordAuditEntry } from '../platform/auditLog';
import type { CallContext } from '../platform/callable';
import { getUserReference, requireData } from '../platform/firestore';
import { getDirectoryProfiles, getVerificationRequests } from './collections';
import { declineOpenRequests } from './contactRequests';
import { isProfileVisible } from './profiles';

const TRANSITIONS = {
  approve: { from: 'pending', to: 'approved', action: 'approveVerification' },
  reject: { from: 'pending', to: 'rejected', action: 'rejectVerification' },
  revoke: { from: 'approved', to: 'rejected', action: 'revokeVerification' },
} as const;

async function recordDecision(
  transaction: Transaction,
  { input, user: admin, now }: CallContext<VerificationReview>,
): Promise<void> {
  const { userId, submittedAt, decision } = input;
  const { from, to, action } = TRANSITIONS[decision];
  const requestReference = getVerificationRequests().doc(userId);
  const applicant = await requireActiveUser(transaction, userId);
  const request = requireData(await transaction.get(requestReference));

  if (request.submittedAt !== submittedAt) {
    throw new AppError('applicationChanged', `submittedAt=${submittedAt} is not the stored value.`);
  }
  if (request.state === to) return;
  if (request.state !== from) {
    throw new AppError('applicationChanged', `decision=${decision} requires state=${from}.`);
  }
  if (decision === 'approve' && applicant.role === 'admin') {
    throw new AppError('adminNotVerifiable', 'userId has role=admin.');
  }

  const rejection =
    decision === 'approve' ? null : { reason: input.reason, isRevocation: decision === 'revoke' };
  transaction.update(requestReference, { state: to, rejection });
  transaction.update(getDirectoryProfiles().doc(userId), {
    verificationState: to,
    verified: isProfileVisible(to, applicant),
  });
  if (decision === 'approve') transaction.update(getUserReference(userId), { role: request.type });
  if (decision === 'revoke') transaction.update(getUserReference(userId), { role: 'member' });
  const target = { type: 'member', id: userId, label: applicant.username } as const;
  recordAuditEntry(transaction, { actor: admin, action, target, at: now });
}

/** A repeated call records nothing new, and completes the steps after the transaction. */
export async function reviewVerification(call: CallContext<VerificationReview>): Promise<void> {
  const { userId, decision } = call.input;
  await getFirestore().runTransaction((transaction) => recordDecision(transaction, call));
  if (decision !== 'reject') await refreshAuthorRole(userId);
  if (decision === 'revoke') await declineOpenRequests(userId);
}
