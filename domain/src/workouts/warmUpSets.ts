import { roundLoadDown } from './units';
import type { WorkoutBlock } from './workout';
import type { LoggedSet } from './workoutLog';

const BASE_LOAD_RATIO = 0.25;

/** Returns the sets that precede a block's working sets, in equal steps up to its `load`. */
export function listWarmUpSets({
  warmUpSets,
  load,
}: Pick<WorkoutBlock, 'warmUpSets' | 'load'>): LoggedSet[] {
  const ratioStep = (1 - BASE_LOAD_RATIO) / (warmUpSets + 1);
  return Array.from({ length: warmUpSets }, (_, index) => {
    const loadRatio = BASE_LOAD_RATIO + (index + 1) * ratioStep;
    return {
      type: 'warmUp',
      reps: 6 - 2 * index,
      seconds: null,
      distance: null,
      load: load && roundLoadDown({ ...load, value: load.value * loadRatio }),
    };
  });
}
