import { KEY_SESSION_COUNT, listExerciseSessions } from '@fuelmark/domain/workoutProgress';
import { type WorkoutLog, workoutLogSchema } from '@fuelmark/domain/workouts';
import type { Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';
import { getUserCollection } from '../platform/firestore';
import { addSessions, EMPTY_RANKINGS, type Rankings } from './rankings';

const SCAN_PAGE_SIZE = 250;
/** Firestore's limit for `array-contains-any`. */
const MAX_QUERY_VALUES = 30;

/** Skips tombstones, and logs with malformed sets, which the rules cannot inspect. */
export function parseLogs(documents: readonly unknown[]): WorkoutLog[] {
  return documents.flatMap((document) => workoutLogSchema.safeParse(document).data ?? []);
}

function parseSnapshot({ docs }: QuerySnapshot): WorkoutLog[] {
  return parseLogs(docs.map((snapshot) => snapshot.data()));
}

function buildLogsQuery(userId: string, exerciseIds: readonly string[]): Query {
  return getUserCollection(userId, 'workoutLogs')
    .where('exerciseIds', 'array-contains-any', exerciseIds)
    .orderBy('startedAt', 'desc');
}

export async function readLogs(
  transaction: Transaction,
  userId: string,
  logIds: readonly string[],
): Promise<WorkoutLog[]> {
  const logs = getUserCollection(userId, 'workoutLogs');
  const snapshots = await Promise.all(logIds.map((id) => transaction.get(logs.doc(id))));
  return parseLogs(snapshots.map((snapshot) => snapshot.data()));
}

export async function readLatestLogs(
  transaction: Transaction,
  userId: string,
  exerciseId: string,
): Promise<WorkoutLog[]> {
  return parseSnapshot(
    await transaction.get(buildLogsQuery(userId, [exerciseId]).limit(KEY_SESSION_COUNT)),
  );
}

async function* readLogPages(transaction: Transaction, query: Query): AsyncGenerator<WorkoutLog[]> {
  let pageQuery: Query | undefined = query;
  while (pageQuery) {
    const page: QuerySnapshot = await transaction.get(pageQuery.limit(SCAN_PAGE_SIZE));
    yield parseSnapshot(page);
    const lastOfFullPage = page.docs[SCAN_PAGE_SIZE - 1];
    pageQuery = lastOfFullPage && query.startAfter(lastOfFullPage);
  }
}

/** Returns each exercise's rankings from its whole history. The exercises share one pass. */
export async function scanRankings(
  transaction: Transaction,
  userId: string,
  exerciseIds: readonly string[],
): Promise<Map<string, Rankings>> {
  const rankingsById = new Map(exerciseIds.map((id) => [id, EMPTY_RANKINGS]));
  for (let start = 0; start < exerciseIds.length; start += MAX_QUERY_VALUES) {
    const queriedIds = exerciseIds.slice(start, start + MAX_QUERY_VALUES);
    for await (const logs of readLogPages(transaction, buildLogsQuery(userId, queriedIds))) {
      for (const id of queriedIds) {
        const rankings = rankingsById.get(id) ?? EMPTY_RANKINGS;
        rankingsById.set(id, addSessions(rankings, listExerciseSessions(logs, id)));
      }
    }
  }
  return rankingsById;
}
