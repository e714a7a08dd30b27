import { z } from 'zod';
import { idSchema } from '../contracts';

export const REPORT_REASONS = [
  'salesPitch',
  'spam',
  'harassment',
  'unsafe',
  'explicit',
  'misleading',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportTargetSchema = z.object({
  targetType: z.enum(['post', 'comment', 'listing']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

const FEED_REASONS = ['salesPitch', 'spam', 'harassment', 'unsafe', 'explicit', 'other'] as const;

export const REASONS_BY_TARGET_TYPE: Record<ReportTarget['targetType'], readonly ReportReason[]> = {
  post: FEED_REASONS,
  comment: FEED_REASONS,
  listing: ['misleading', 'unsafe', 'other'],
};

interface ReportedAuthor {
  id: string;
  username: string;
}

/** A copy of what was reported. A listing has no `author`. */
export interface ReportedContent {
  text: string;
  photoKey: string | null;
  author: ReportedAuthor | null;
}

/** The document `reports/{id}`: all reports about one target. Only admins read it. */
export interface Report extends ReportTarget {
  id: string;
  status: 'open' | 'resolved';
  content: ReportedContent;
  /** Includes the reporters from before the last review, so that each member counts only once. */
  reporterIds: string[];
  /** One for each reporter since the last review. */
  reasons: ReportReason[];
  /** The time of the first report since the last review. */
  openedAt: number;
}

/** The document `suspensions/{userId}`. Admins list these, since they cannot read `users`. */
export interface Suspension {
  id: string;
  username: string;
  suspendedAt: number;
}

const REPORTER_COUNT_TO_HIDE = 3;

export function getReportId({ targetType, targetId }: ReportTarget): string {
  return `${targetType}:${targetId}`;
}

export function isTargetHidden(report: Pick<Report, 'targetType' | 'reasons'>): boolean {
  return report.targetType === 'post' && report.reasons.length >= REPORTER_COUNT_TO_HIDE;
}

/** Returns each distinct reason, the most frequent first. */
export function countReasons(
  reasons: readonly ReportReason[],
): { reason: ReportReason; count: number }[] {
  return REPORT_REASONS.map((reason) => ({
    reason,
    count: reasons.filter((other) => other === reason).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}
