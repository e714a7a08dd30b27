import {
  type ExerciseSession,
  KEY_SESSION_COUNT,
  listExerciseSessions,
  selectKeySessions,
} from '@fuelmark/domain/workoutProgress';
import { type WorkoutLog, workoutLogSchema } from '@fuelmark/domain/workouts';
import type { Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';
import { getUserCollection } from '../platform/firestore';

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

/** Returns each exercise's key sessions from its whole history. The exercises share one pass. */
export async function scanKeySessions(
  transaction: Transaction,
  userId: string,
  exerciseIds: readonly string[],
): Promise<Map<string, ExerciseSession[]>> {
  const sessionsById = new Map<string, ExerciseSession[]>();
  for (let start = 0; start < exerciseIds.length; start += MAX_QUERY_VALUES) {
    const queriedIds = exerciseIds.slice(start, start + MAX_QUERY_VALUES);
    for await (const logs of readLogPages(transaction, buildLogsQuery(userId, queriedIds))) {
      for (const id of queriedIds) {
        const sessions = [...(sessionsById.get(id) ?? []), ...listExerciseSessions(logs, id)];
        sessionsById.set(id, selectKeySessions(sessions));
      }
    }
  }
  return sessionsById;
}
