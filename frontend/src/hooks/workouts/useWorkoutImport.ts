import {
  importWorkoutLogsContract,
  listImportPages,
  MAX_IMPORT_BYTES,
  parseWorkoutHistory,
  type WorkoutHistory,
} from '@fuelmark/domain/workoutImport';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { callFunction } from '../../services/firebase/callFunction';
import { playHaptic } from '../../services/haptics';
import { useServices } from '../app/useServices';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import { getSyncedQueryKey } from '../sync/useSyncedRecords';
import { useCustomExercises } from './useCustomExercises';

/** Picks and parses an export. Its data is null when the user cancels. */
export function usePickHistoryMutation(): UseMutationResult<WorkoutHistory | null, Error, void> {
  const { documents } = useServices();
  const { data: ownExercises } = useCustomExercises();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: async () => {
      const file = await documents.pickTextFile(MAX_IMPORT_BYTES);
      return file && parseWorkoutHistory(file.text, ownExercises);
    },
  });
}

/** Sends a history in pages, and gives the number of added logs. It is safe to run again. */
export function useImportHistoryMutation(
  onProgress: (sentCount: number) => void,
): UseMutationResult<number, Error, WorkoutHistory> {
  const { functions } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: async (history) => {
      let sentCount = 0;
      let addedCount = 0;
      for (const page of listImportPages(history)) {
        onProgress(sentCount);
        addedCount += (await callFunction(functions, importWorkoutLogsContract, page)).addedCount;
        sentCount += page.logs.length;
      }
      return addedCount;
    },
    onSuccess: () => playHaptic('success'),
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: getSyncedQueryKey('workoutLogs') });
      void queryClient.invalidateQueries({ queryKey: getSyncedQueryKey('customExercises') });
    },
  });
}
