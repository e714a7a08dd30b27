import type { ProgramWorkout } from '@fuelmark/domain/programs';
import { estimateWorkoutMinutes } from '@fuelmark/domain/workouts';
import { useStartWorkout } from '../workouts/useStartWorkout';

/** The resulting log carries the workout's id, which is what marks its day as done. */
export function useStartProgramWorkout(): (workout: ProgramWorkout) => void {
  const startWorkout = useStartWorkout();
  return ({ id, title, blocks }) =>
    startWorkout({ title, blocks, minutes: estimateWorkoutMinutes(blocks) }, id);
}
