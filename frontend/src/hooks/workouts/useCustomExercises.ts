import { type CustomExercise, customExercisesCollection } from '@fuelmark/domain/workouts';
import { type SyncedRecords, useSyncedRecords } from '../sync/useSyncedRecords';
import { useFetchPagesWhile } from '../data/useFetchPagesWhile';

/** Returns all of the user's own exercises, because the picker searches them on the device. */
export function useCustomExercises(): SyncedRecords<CustomExercise> {
  const query = useSyncedRecords(customExercisesCollection, { pageSize: 200 });
  useFetchPagesWhile(query, true);
  return query;
}
