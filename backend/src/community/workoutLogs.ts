import { isCurrentLocalDate, type LocalDate } from '@fuelmark/domain/dates';
import { AppError } from '@fuelmark/domain/errors';
import { summarizeWorkout, type WorkoutSummary } from '@fuelmark/domain/feed';
import {
  overlaySummaries,
  type StoredSummary,
  SUMMARIES_COLLECTION_NAME,
} from '@fuelmark/domain/workoutProgress';
import { workoutLogSchema } from '@fuelmark/domain/workouts';
import { getUserCollection } from '../platform/firestore';
import { findTextViolation } from './contentFilter';

/** Throws unless `localDate` is today in some time zone and the user has a log on it. */
export async function assertWorkoutLogged(
  userId: string,
  localDate: LocalDate,
  now: number,
): Promise<void> {
  if (!isCurrentLocalDate(localDate, now)) {
    throw new AppError('localDateNotCurrent', `localDate=${localDate} is today in no time zone.`);
  }
  const logs = getUserCollection(userId, 'workoutLogs');
  if ((await logs.where('date', '==', localDate).select().limit(1).get()).empty) {
    throw new AppError('workoutRequired', `No workout log has date=${localDate}.`);
  }
}

export async function readWorkoutSummary(userId: string, logId: string): Promise<WorkoutSummary> {
  const snapshot = await getUserCollection(userId, 'workoutLogs').doc(logId).get();
  const { data: log } = workoutLogSchema.safeParse(snapshot.data());
  if (!log) throw new AppError('notFound', 'workoutLogId names a missing, deleted or invalid log.');
  if (findTextViolation(log.title)) {
    throw new AppError(
      'workoutTitleRefused',
      'The title of workoutLogId fails the content filter.',
    );
  }
  const collection = getUserCollection<StoredSummary>(userId, SUMMARIES_COLLECTION_NAME);
  const snapshots = await Promise.all(log.exerciseIds.map((id) => collection.doc(id).get()));
  const stored = snapshots.flatMap((summarySnapshot) => summarySnapshot.data() ?? []);
  const storedById = new Map(stored.map((summary) => [summary.id, summary]));
  // The trigger that updates the summaries may not have seen this log yet.
  return summarizeWorkout(log, overlaySummaries(storedById, { sent: [], queued: [log] }));
}
