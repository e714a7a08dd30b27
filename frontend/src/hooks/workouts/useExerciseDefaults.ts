import { findExerciseById } from '@fuelmark/domain/exercises';
import { type ExerciseDefaults, selectTrackedValues } from '@fuelmark/domain/workoutDrafts';
import type { ExerciseReference } from '@fuelmark/domain/workouts';
import { overlaySummary } from '@fuelmark/domain/workoutProgress';
import { getSummariesStore } from '../../store/exerciseSummaries';
import { getPreferencesStore } from '../../store/preferences';
import { useAccountStore } from '../app/useAccountStore';
import { useLocalLogs } from './useLocalLogs';

/** Returns a function that gives an exercise's prefill. Call it from an event handler. */
export function useExerciseDefaults(): (exercise: ExerciseReference) => ExerciseDefaults {
  const preferencesStore = useAccountStore(getPreferencesStore);
  const summariesStore = useAccountStore(getSummariesStore);
  const localLogs = useLocalLogs();
  return ({ exerciseId, tracking }) => {
    const { weightUnit, restSecondsByExerciseId } = preferencesStore.getState();
    const summary = overlaySummary(
      exerciseId,
      summariesStore.getState().get(exerciseId),
      localLogs,
    );
    return {
      unit: weightUnit,
      isEachSide: findExerciseById(exerciseId)?.isEachSide ?? false,
      restSeconds: restSecondsByExerciseId[exerciseId] ?? null,
      lastSets: (summary?.lastSets ?? []).map((set) => selectTrackedValues(set, tracking)),
    };
  };
}
