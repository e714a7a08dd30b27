import {
  applyLogChanges,
  listExerciseSessions,
  listRecordLogIds,
  type StoredSummary,
} from '@fuelmark/domain/workoutProgress';
import type { WorkoutLog } from '@fuelmark/domain/workouts';
import type { DocumentData, Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { getUserCollection, getUserReference } from '../platform/firestore';
import { runSerializedTransaction } from '../platform/runSerializedTransaction';
import { IMPORTED_EDITED_AT } from './importLogs';
import { parseLogs, readLatestLogs, scanKeySessions } from './readHistory';
import { readSummaries, writeSummary } from './summaryDocuments';

interface LogChange {
  userId: string;
  logId: string;
  before: DocumentData | undefined;
  after: DocumentData | undefined;
}

/**
 * Tells which other logs a summary needs. Only an edit or a deletion of one of its key sessions
 * needs any: another log can then take that session's rank.
 */
function getRequiredHistory(
  { id, keySessions }: StoredSummary,
  logId: string,
  currentVersions: readonly WorkoutLog[],
): 'none' | 'latest' | 'all' {
  const storedSession = keySessions.find((session) => session.logId === logId);
  const [currentSession] = listExerciseSessions(currentVersions, id);
  if (!storedSession || isDeepStrictEqual(storedSession, currentSession)) return 'none';
  return listRecordLogIds(keySessions).includes(logId) ? 'all' : 'latest';
}

async function updateSummaries(
  transaction: Transaction,
  { userId, logId, before, after }: LogChange,
): Promise<void> {
  // Events arrive late, twice or out of order, so the log is read again.
  const [user, log] = await Promise.all([
    transaction.get(getUserReference(userId)),
    transaction.get(getUserCollection(userId, 'workoutLogs').doc(logId)),
  ]);
  if (!user.data()?.isActive) return;
  const currentVersions = parseLogs([log.data()]);
  const exerciseIds = [...parseLogs([before, after]), ...currentVersions].flatMap(
    (version) => version.exerciseIds,
  );
  const updates = (await readSummaries(transaction, userId, exerciseIds)).map((stored) => ({
    stored,
    history: getRequiredHistory(stored, logId, currentVersions),
  }));

  const scannedIds = updates
    .filter(({ history }) => history === 'all')
    .map(({ stored }) => stored.id);
  const scannedSessions = await scanKeySessions(transaction, userId, scannedIds);
  const results = await Promise.all(
    updates.map(async ({ stored, history }) => {
      const latestLogs =
        history === 'latest' ? await readLatestLogs(transaction, userId, stored.id) : [];
      const otherSessions = stored.keySessions.filter((session) => session.logId !== logId);
      const baseSessions =
        scannedSessions.get(stored.id) ?? applyLogChanges(stored.id, otherSessions, latestLogs);
      return { stored, sessions: applyLogChanges(stored.id, baseSessions, currentVersions) };
    }),
  );
  for (const { stored, sessions } of results) writeSummary(transaction, userId, stored, sessions);
}

/** Updates the summaries of the exercises that a log has or had. It is idempotent. */
export async function summarizeLogChange(change: LogChange): Promise<void> {
  // Only account deletion removes a log's document, and an import writes its own summaries.
  if (!change.after || change.after.editedAt === IMPORTED_EDITED_AT) return;
  await runSerializedTransaction(getUserReference(change.userId), (transaction) =>
    updateSummaries(transaction, change),
  );
}
