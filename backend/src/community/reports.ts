import type { AuditAction } from '@fuelmark/domain/audit';
import { AppError } from '@fuelmark/domain/errors';
import {
  countReasons,
  isTargetHidden,
  type Report,
  type ReportReason,
  type ReportRequest,
  type ReportResolution,
} from '@fuelmark/domain/reports';
import type { Transaction } from 'firebase-admin/firestore';
import { recordAuditEntry } from '../platform/auditLog';
import type { CallContext } from '../platform/callable';
import { setMediaAudience } from '../platform/media';
import { enforceRateLimit } from '../platform/rateLimit';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { getPosts, getReportReference } from './collections';
import { readTarget } from './reportTargets';

const REPORT_RATE_LIMIT = { action: 'submitReport', hourlyLimit: 20 };
/** Bounds the size of a report document. */
const MAX_REPORTER_COUNT = 1000;

/** Hides the reported post and its photo for `hiddenReason`, or shows them again for null. */
function setHiddenReason(
  transaction: Transaction,
  { targetId, content: { photoKey } }: Report,
  hiddenReason: ReportReason | null,
): void {
  const status = hiddenReason ? 'hidden' : 'visible';
  transaction.update(getPosts().doc(targetId), { status, hiddenReason });
  if (photoKey) setMediaAudience(transaction, photoKey, hiddenReason ? 'admins' : 'members');
}

export async function submitReport({
  input: { reason, ...target },
  user,
  now,
}: CallContext<ReportRequest>): Promise<void> {
  await enforceRateLimit(user.id, REPORT_RATE_LIMIT);
  const reference = getReportReference(target);
  await runSerializedTransaction(reference, async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const { reporterIds = [], reasons = [] } = stored ?? {};
    if (reporterIds.includes(user.id) || reporterIds.length >= MAX_REPORTER_COUNT) return;
    const content = (await readTarget(transaction, target))?.content;
    if (!content) throw new AppError('notFound', `targetId names no ${target.targetType}.`);
    if (content.author?.id === user.id) {
      throw new AppError('invalidInput', 'targetId belongs to the caller.');
    }
    const report: Report = {
      ...target,
      id: reference.id,
      status: 'open',
      content,
      reporterIds: [...reporterIds, user.id],
      reasons: [...reasons, reason],
      openedAt: stored?.status === 'open' ? stored.openedAt : now,
    };
    transaction.set(reference, report);
    if (isTargetHidden(report)) {
      setHiddenReason(transaction, report, countReasons(report.reasons)[0]?.reason ?? reason);
    }
  });
}

function getAuditAction(report: Report, decision: ReportResolution['decision']): AuditAction {
  if (decision === 'remove') return 'removeContent';
  return isTargetHidden(report) ? 'restoreContent' : 'dismissReport';
}

export function resolveReport({
  input: { decision, ...target },
  user,
  now,
}: CallContext<ReportResolution>): Promise<void> {
  const reference = getReportReference(target);
  return runSerializedTransaction(reference, async (transaction) => {
    const report = (await transaction.get(reference)).data();
    if (report?.status !== 'open') {
      throw new AppError('reportResolved', 'targetId has no report with status=open.');
    }
    if (decision === 'remove') {
      const targetDocument = await readTarget(transaction, target);
      await targetDocument?.removeTarget();
      transaction.delete(reference);
    } else {
      transaction.update(reference, { status: 'resolved', reasons: [] });
      if (isTargetHidden(report)) setHiddenReason(transaction, report, null);
    }
    recordAuditEntry(transaction, {
      actor: user,
      action: getAuditAction(report, decision),
      target: { type: target.targetType, id: target.targetId, label: null },
      at: now,
    });
  });
}
