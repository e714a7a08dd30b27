import {
  generateWorkoutContract,
  saveGeneratedWorkoutContract,
  swapExerciseContract,
} from '@fuelmark/domain/pro';
import { workoutsCollection } from '@fuelmark/domain/workouts';
import { useMutation } from '@tanstack/react-query';
import { callFunction } from '../../services/firebase/callFunction';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { useAiConsent } from './useAiConsent';

export function useGenerateWorkoutMutation(): CallableMutation<typeof generateWorkoutContract> {
  const { functions } = useSession();
  const requestConsent = useAiConsent('workout');
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: async (input) => {
      // The server reads the answer from the profile; without consent it uses no model.
      await requestConsent();
      return callFunction(functions, generateWorkoutContract, input);
    },
  });
}

export function useSwapExerciseMutation(): CallableMutation<typeof swapExerciseContract> {
  return useCallableMutation(swapExerciseContract);
}

/** Also caches the saved workout, so that it can be started offline. */
export function useSaveGeneratedWorkoutMutation(): CallableMutation<
  typeof saveGeneratedWorkoutContract
> {
  const { sync } = useSession();
  return useCallableMutation(saveGeneratedWorkoutContract, {
    onSuccess: ({ workoutId }) => sync.refreshRecord(workoutsCollection, workoutId),
  });
}
