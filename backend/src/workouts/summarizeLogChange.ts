import { applyLogChanges, listExerciseSessions } from '@fuelmark/domain/workoutProgress';
import type { WorkoutLog } from '@fuelmark/domain/workouts';
import type { DocumentData, Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { readActiveUser } from '../platform/activeUsers';
import { getUserReference } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { IMPORTED_EDITED_AT } from './importLogs';
import { addSessions, isExhausted, listLeadingLogIds, removeLog } from './rankings';
import { parseLogs, readLatestLogs, readLogs, scanRankings } from './readHistory';
import { type RankedSummary, readSummaries, writeSummary } from './summaryDocuments';

interface LogChange {
  userId: string;
  logId: string;
  before: DocumentData | undefined;
  after: DocumentData | undefined;
}

interface CurrentLog {
  userId: string;
  logId: string;
  /** Empty for a deleted log. */
  currentVersions: WorkoutLog[];
}

/** Returns `summaries` with `rankings` updated. Only an exhausted ranking needs other logs. */
async function updateRankings(
  transaction: Transaction,
  summaries: readonly RankedSummary[],
  { userId, logId, currentVersions }: CurrentLog,
): Promise<RankedSummary[]> {
  const updated = summaries.map((summary) => {
    const sessions = listExerciseSessions(currentVersions, summary.id);
    return { ...summary, rankings: addSessions(removeLog(summary.rankings, logId), sessions) };
  });
  const exhaustedIds = updated.filter(({ rankings }) => isExhausted(rankings)).map(({ id }) => id);
  const scanned = await scanRankings(transaction, userId, exhaustedIds);
  return updated.map((summary) => ({
    ...summary,
    rankings: scanned.get(summary.id) ?? summary.rankings,
  }));
}

/** Returns `summary` with the changed log in `keySessions`, and the logs that take its ranks. */
async function updateKeySessions(
  transaction: Transaction,
  summary: RankedSummary,
  { userId, logId, currentVersions }: CurrentLog,
): Promise<RankedSummary> {
  const { id, keySessions, rankings } = summary;
  const storedSession = keySessions.find((session) => session.logId === logId);
  const [currentSession] = listExerciseSessions(currentVersions, id);
  const hasKeySessionChanged = storedSession && !isDeepStrictEqual(storedSession, currentSession);
  const latestLogs = hasKeySessionChanged ? await readLatestLogs(transaction, userId, id) : [];

  const otherSessions = keySessions.filter((session) => session !== storedSession);
  const otherLatestLogs = latestLogs.filter((log) => log.id !== logId);
  const sessions = applyLogChanges(id, otherSessions, [...currentVersions, ...otherLatestLogs]);
  const promotedIds = listLeadingLogIds(rankings).filter(
    (leadingId) => !sessions.some((session) => session.logId === leadingId),
  );
  const promotedLogs = await readLogs(transaction, userId, promotedIds);
  return { ...summary, keySessions: applyLogChanges(id, sessions, promotedLogs) };
}

async function updateSummaries(
  transaction: Transaction,
  { userId, logId, before, after }: LogChange,
): Promise<void> {
  if (!(await readActiveUser(transaction, userId))) return;
  // Events arrive late, twice or out of order, so the log is read again.
  const currentVersions = await readLogs(transaction, userId, [logId]);
  const currentLog = { userId, logId, currentVersions };
  const exerciseIds = [...parseLogs([before, after]), ...currentVersions].flatMap(
    (version) => version.exerciseIds,
  );
  const stored = await readSummaries(transaction, userId, exerciseIds);
  const ranked = await updateRankings(transaction, stored, currentLog);
  const updated = await Promise.all(
    ranked.map((summary) => updateKeySessions(transaction, summary, currentLog)),
  );
  for (const summary of updated) writeSummary(transaction, userId, summary);
}

/** Updates the summaries of the exercises that a log has or had. It is idempotent. */
export async function summarizeLogChange(change: LogChange): Promise<void> {
  // Only account deletion removes a log's document, and an import writes its own summaries.
  if (!change.after || change.after.editedAt === IMPORTED_EDITED_AT) return;
  await runSerializedTransaction(getUserReference(change.userId), (transaction) =>
    updateSummaries(transaction, change),
  );
}
