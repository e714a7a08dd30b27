import { completeSet, reopenSet, startCountdown } from '@fuelmark/domain/workoutDrafts';
import { useMemo } from 'react';
import { useUpdateActiveWorkout } from '../../../hooks/workouts/useActiveWorkout';
import type { EditorActions } from '../editor/editorActions';

/** Connects the exercise list to the stored active workout. */
export function useChecklistEditor(): EditorActions {
  const updateWorkout = useUpdateActiveWorkout();
  return useMemo<EditorActions>(
    () => ({
      updateExercises: (getUpdated) =>
        updateWorkout((workout) => ({ ...workout, exercises: getUpdated(workout.exercises) })),
      checklist: {
        completeSet: (address) =>
          updateWorkout((workout) => completeSet(workout, address, Date.now())),
        reopenSet: (address) => updateWorkout((workout) => reopenSet(workout, address)),
        startCountdown: (address, seconds) =>
          updateWorkout((workout) => startCountdown(workout, address, seconds, Date.now())),
      },
    }),
    [updateWorkout],
  );
}
