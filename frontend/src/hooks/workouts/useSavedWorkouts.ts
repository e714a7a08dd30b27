import { type Workout, workoutsCollection } from '@fuelmark/domain/workouts';
import { type SyncedRecords, useSyncedRecords } from '../sync/useSyncedRecords';

/** Returns the user's own and generated workouts, newest first. */
export function useSavedWorkouts(): SyncedRecords<Workout> {
  return useSyncedRecords(workoutsCollection, { pageSize: 30 });
}
