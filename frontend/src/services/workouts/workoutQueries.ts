import { MINUTE_MS } from '@fuelmark/domain/dates';
import { type StoredSummary, SUMMARIES_COLLECTION_NAME } from '@fuelmark/domain/workoutProgress';
import { type WorkoutLog, workoutLogsCollection } from '@fuelmark/domain/workouts';
import { orderBy, query, where } from 'firebase/firestore';
import {
  type Firestore,
  getCollection,
  type Observer,
  type Query,
  watchDocuments,
} from '../firebase/firestore';

/** Covers the six weeks of the Train tab's chart at one workout a day. */
export const HISTORY_PAGE_SIZE = 45;
export const EXERCISE_PAGE_SIZE = 30;
const MAX_SUMMARY_COUNT = 1000;
/** Concurrent transactions can commit out of `editedAt` order. */
const COMMIT_MARGIN_MS = MINUTE_MS;

/** Listens to the summaries that changed since `lastEditedAt`. Returns the unsubscribe function. */
export function watchChangedSummaries(
  firestore: Firestore,
  userId: string,
  lastEditedAt: number,
  observer: Observer<StoredSummary[]>,
): () => void {
  const changedQuery = query(
    getCollection<StoredSummary>(firestore, `users/${userId}/${SUMMARIES_COLLECTION_NAME}`),
    where('editedAt', '>', lastEditedAt - COMMIT_MARGIN_MS),
    orderBy('editedAt', 'desc'),
  );
  return watchDocuments(changedQuery, MAX_SUMMARY_COUNT, observer);
}

export function buildExerciseLogsQuery(
  firestore: Firestore,
  userId: string,
  exerciseId: string,
): Query<WorkoutLog> {
  return query(
    getCollection<WorkoutLog>(firestore, `users/${userId}/${workoutLogsCollection.name}`),
    where('exerciseIds', 'array-contains', exerciseId),
    orderBy('startedAt', 'desc'),
  );
}
