import { MINUTE_MS } from '@fuelmark/domain/dates';
import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getDeletionJobs, triggerDeletionPage } from '../platform/deletionJobs';
import { getRescoringJobs } from '../products/collections';
import { buildRunningJobsQuery } from '../products/rescoring';

/** Longer than a page's timeout plus the longest delay before its retry. */
export const STALL_TIMEOUT_MS = 15 * MINUTE_MS;
/** Of each kind. Further jobs wait for a later run. */
const MAX_JOB_COUNT = 200;

async function listStalledJobIds(unfinishedJobs: Query, now: number): Promise<string[]> {
  const { docs } = await unfinishedJobs.select().limit(MAX_JOB_COUNT).get();
  return docs
    .filter(({ updateTime }) => now - updateTime.toMillis() > STALL_TIMEOUT_MS)
    .map(({ id }) => id);
}

/** Writes to each stalled job, which triggers its next page. A surplus event is harmless. */
export async function resumeStalledJobs(now: number): Promise<void> {
  const rescoringIds = await listStalledJobIds(buildRunningJobsQuery(), now);
  const deletionIds = await listStalledJobIds(getDeletionJobs(), now);
  if (rescoringIds.length === 0 && deletionIds.length === 0) return;
  logger.warn('Resuming stalled jobs', {
    rescoringCount: rescoringIds.length,
    deletionCount: deletionIds.length,
  });
  // Separate writes, so that a job which a failing page has locked holds back no other.
  await Promise.all([
    ...rescoringIds.map((id) => getRescoringJobs().doc(id).update({ updatedAt: now })),
    ...deletionIds.map((userId) => triggerDeletionPage(userId)),
  ]);
}
