import { memoizeByIdentity } from '../memoization';
import { isTombstone, type Tombstone } from '../sync';
import { type ExerciseSummary, RECORD_TYPES, type WorkoutLog } from '../workouts';
import { rankBestSets } from './records';
import { type ExerciseSession, listExerciseSessions, sortSessions } from './sessions';

export const SUMMARIES_COLLECTION_NAME = 'exerciseSummaries';

/**
 * A summary keeps this many of the latest sessions, and of the best for each record. The
 * runner-up lets the app show the right prefill and records after an offline deletion.
 */
export const KEY_SESSION_COUNT = 2;

export interface DetailedSummary extends ExerciseSummary {
  /** The sessions that the other fields are derived from, newest first. */
  keySessions: ExerciseSession[];
}
export type SummaryMap = ReadonlyMap<string, DetailedSummary>;

/** A summary document. It also has the fields of ExerciseSummary, unless `keySessions` is empty. */
export interface StoredSummary {
  id: string;
  editedAt: number;
  keySessions: ExerciseSession[];
}

export type LogVersion = WorkoutLog | Tombstone;

function isWorkoutLog(version: LogVersion): version is WorkoutLog {
  return !isTombstone(version);
}

/** Returns the ids of the logs that hold a record or its runner-up. */
function listRecordLogIds(sessions: readonly ExerciseSession[]): string[] {
  return RECORD_TYPES.flatMap((recordType) =>
    rankBestSets(sessions, recordType).slice(0, KEY_SESSION_COUNT),
  ).map(({ logId }) => logId);
}

function selectKeySessions(sessions: readonly ExerciseSession[]): ExerciseSession[] {
  const recordLogIds = listRecordLogIds(sessions);
  return sortSessions(sessions).filter(
    ({ logId }, index) => index < KEY_SESSION_COUNT || recordLogIds.includes(logId),
  );
}

/** Summarizes the `sessions` of one exercise. Returns null when there are none. */
export function summarizeSessions(sessions: readonly ExerciseSession[]): DetailedSummary | null {
  const keySessions = selectKeySessions(sessions);
  const [latest] = keySessions;
  if (!latest) return null;
  const records = RECORD_TYPES.map((type) => [type, rankBestSets(keySessions, type)[0] ?? null]);
  return {
    id: latest.exerciseId,
    name: latest.name,
    tracking: latest.tracking,
    lastLogId: latest.logId,
    lastPerformedAt: latest.startedAt,
    lastSets: latest.sets,
    records: Object.fromEntries(records),
    keySessions,
  };
}

/** Returns the `sessions` of `exerciseId` with those of `changedLogs` added, replaced or removed. */
export function applyLogChanges(
  exerciseId: string,
  sessions: readonly ExerciseSession[],
  changedLogs: readonly LogVersion[],
): ExerciseSession[] {
  const changedIds = new Set(changedLogs.map(({ id }) => id));
  return [
    ...sessions.filter(({ logId }) => !changedIds.has(logId)),
    ...listExerciseSessions(changedLogs.filter(isWorkoutLog), exerciseId),
  ];
}

/** The logs on a device. No id is in both lists. */
export interface LocalLogs {
  sent: readonly LogVersion[];
  queued: readonly LogVersion[];
}

/** Returns the logs that `stored` does not reflect: unsent, or sent with the trigger still to run. */
export function listUnsummarizedLogs(
  { sent, queued }: LocalLogs,
  stored: StoredSummary | undefined,
): LogVersion[] {
  return [...sent.filter(({ editedAt }) => editedAt >= (stored?.editedAt ?? 0)), ...queued];
}

/** A log changes a few exercises, and every screen overlays all of them again. */
const summarizeUnchangedSessions = memoizeByIdentity(summarizeSessions);

/** Returns the summary as the server will have it once it has processed `localLogs`. */
export function overlaySummary(
  exerciseId: string,
  stored: StoredSummary | undefined,
  localLogs: LocalLogs,
): DetailedSummary | null {
  const storedSessions = stored?.keySessions ?? [];
  const storedLogIds = storedSessions.map(({ logId }) => logId);
  const changedLogs = listUnsummarizedLogs(localLogs, stored).filter(
    (log) =>
      storedLogIds.includes(log.id) || (isWorkoutLog(log) && log.exerciseIds.includes(exerciseId)),
  );
  return changedLogs.length === 0
    ? summarizeUnchangedSessions(storedSessions)
    : summarizeSessions(applyLogChanges(exerciseId, storedSessions, changedLogs));
}

export function overlaySummaries(
  storedById: ReadonlyMap<string, StoredSummary>,
  localLogs: LocalLogs,
): SummaryMap {
  const localExerciseIds = [...localLogs.sent, ...localLogs.queued]
    .filter(isWorkoutLog)
    .flatMap(({ exerciseIds }) => exerciseIds);
  const summaries = new Map<string, DetailedSummary>();
  for (const id of new Set([...storedById.keys(), ...localExerciseIds])) {
    const summary = overlaySummary(id, storedById.get(id), localLogs);
    if (summary) summaries.set(id, summary);
  }
  return summaries;
}

/** Most recently performed first. */
export function listRecentSummaries(summaries: SummaryMap): DetailedSummary[] {
  return [...summaries.values()].sort(
    (first, second) => second.lastPerformedAt - first.lastPerformedAt,
  );
}
