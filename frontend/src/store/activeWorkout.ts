import type { ActiveWorkout } from '@fuelmark/domain/workoutDrafts';
import { defineAccountStore } from './accountStore';

export const getActiveWorkoutStore = defineAccountStore<{ workout: ActiveWorkout | null }>(
  'activeWorkout',
  () => ({ workout: null }),
);
