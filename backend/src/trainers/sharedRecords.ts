import type { LocalDate } from '@fuelmark/domain/dates';
import type { ActiveClientLink } from '@fuelmark/domain/trainers';
import type { DocumentData, Query } from 'firebase-admin/firestore';
import { getUserCollection } from '../platform/firestore';

/**
 * Queries the client's records from `startDate` on, newest first, but never before the acceptance.
 * Every read of a client's data goes through here. Tombstones have no `date`, so they never match.
 */
export function buildSharedQuery<Data extends DocumentData>(
  { clientId, sharedFromDate }: ActiveClientLink,
  collectionName: 'workoutLogs' | 'mealEntries' | 'dailySteps',
  startDate: LocalDate = sharedFromDate,
): Query<Data> {
  return getUserCollection<Data>(clientId, collectionName)
    .where('date', '>=', startDate > sharedFromDate ? startDate : sharedFromDate)
    .orderBy('date', 'desc');
}

export async function readDocuments<Data>(query: Query<Data>, maxCount: number): Promise<Data[]> {
  return (await query.limit(maxCount).get()).docs.map((snapshot) => snapshot.data());
}
