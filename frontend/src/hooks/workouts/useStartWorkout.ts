import {
  createActiveWorkout,
  createDraftFromBlock,
  type WorkoutPlan,
} from '@fuelmark/domain/workoutDrafts';
import type { WorkoutContent } from '@fuelmark/domain/workouts';
import { randomUUID } from 'expo-crypto';
import { useAppNavigation } from '../../navigation/routes';
import { getActiveWorkoutStore } from '../../store/activeWorkout';
import { useAccountStore } from '../app/useAccountStore';
import { useExerciseDefaults } from './useExerciseDefaults';

/** Opens the active workout. If one is running already, that screen asks which to keep. */
export function useStartPlan(): (plan: Omit<WorkoutPlan, 'id'>) => void {
  const navigation = useAppNavigation();
  const store = useAccountStore(getActiveWorkoutStore);
  return (fields) => {
    const plan = { ...fields, id: randomUUID() };
    const isAnotherActive = store.getState().workout !== null;
    if (!isAnotherActive) store.setState({ workout: createActiveWorkout(plan, Date.now()) });
    navigation.navigate(
      'ActiveWorkout',
      { nextPlan: isAnotherActive ? plan : null },
      { pop: true },
    );
  };
}

/** Starts a saved, generated or assigned workout. Its log refers to `workoutId`. */
export function useStartWorkout(): (content: WorkoutContent, workoutId?: string | null) => void {
  const startPlan = useStartPlan();
  const getDefaults = useExerciseDefaults();
  return ({ title, blocks }, workoutId = null) => {
    const exercises = blocks.map((block) => createDraftFromBlock(block, getDefaults(block)));
    startPlan({ title, workoutId, exercises });
  };
}
