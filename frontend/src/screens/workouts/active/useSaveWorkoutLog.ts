import {
  type ActiveWorkout,
  finishWorkout,
  selectCompletedSets,
} from '@fuelmark/domain/workoutDrafts';
import { workoutLogsCollection } from '@fuelmark/domain/workouts';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useSyncedWriter } from '../../../hooks/sync/useSyncedWriter';
import { validateSets } from '../editor/validateSets';

/** Returns a function that resolves to true once the workout's log is on the device. */
export function useSaveWorkoutLog(): (workout: ActiveWorkout) => Promise<boolean> {
  const { saveRecord } = useSyncedWriter(workoutLogsCollection);
  const playHaptic = useHaptics();
  return async (workout) => {
    const isSaved =
      validateSets(selectCompletedSets(workout.exercises)) &&
      (await saveRecord(finishWorkout(workout, Date.now())));
    if (isSaved) playHaptic('success');
    return isSaved;
  };
}
