import type { ActiveWorkout } from '@fuelmark/domain/workoutDrafts';
import { useCallback } from 'react';
import { getActiveWorkoutStore } from '../../store/activeWorkout';
import { useAccountState, useAccountStore } from '../app/useAccountStore';

export function useActiveWorkout(): ActiveWorkout | null {
  return useAccountState(getActiveWorkoutStore, ({ workout }) => workout);
}

/** Returns a stable function that changes the active workout, if there is one. null ends it. */
export function useUpdateActiveWorkout(): (
  getNextWorkout: (workout: ActiveWorkout) => ActiveWorkout | null,
) => void {
  const store = useAccountStore(getActiveWorkoutStore);
  return useCallback(
    (getNextWorkout) =>
      store.setState(({ workout }) => ({ workout: workout && getNextWorkout(workout) })),
    [store],
  );
}
