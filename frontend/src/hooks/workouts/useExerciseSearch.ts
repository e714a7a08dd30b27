import { findExerciseById } from '@fuelmark/domain/exercises';
import {
  createExerciseSearch,
  type ExerciseFilter,
  type LibraryExercise,
} from '@fuelmark/domain/exerciseSearch';
import { listRecentSummaries } from '@fuelmark/domain/workoutProgress';
import { useMemo } from 'react';
import { useCustomExercises } from './useCustomExercises';
import { useExerciseSummaries } from './useExerciseSummaries';

const RECENT_COUNT = 12;

export function useExerciseSearch(filter: ExerciseFilter): {
  exercises: LibraryExercise[];
  recentIds: string[];
  /** Ignores `filter`. */
  findExercise: (exerciseId: string) => LibraryExercise | undefined;
} {
  const { data: customExercises } = useCustomExercises();
  const summaries = useExerciseSummaries();
  const recentIds = useMemo(
    () =>
      listRecentSummaries(summaries)
        .slice(0, RECENT_COUNT)
        .map(({ id }) => id),
    [summaries],
  );
  const searchExercises = useMemo(
    () => createExerciseSearch(customExercises ?? [], recentIds),
    [customExercises, recentIds],
  );
  const exercises = useMemo(() => searchExercises(filter), [searchExercises, filter]);
  return {
    exercises,
    recentIds,
    findExercise: (exerciseId) =>
      findExerciseById(exerciseId) ?? customExercises?.find(({ id }) => id === exerciseId),
  };
}
