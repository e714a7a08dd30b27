import { findExerciseById } from '@fuelmark/domain/exercises';
import type { ProgramContent } from '@fuelmark/domain/programs';
import { createBlock } from '@fuelmark/domain/workoutDrafts';
import { toExerciseReference, type WorkoutBlock } from '@fuelmark/domain/workouts';

/** `amount` is the reps of a set or, for a timed exercise, its seconds. */
function buildBlock(id: string, sets: number, amount: number, pounds?: number): WorkoutBlock {
  const exercise = findExerciseById(id);
  if (!exercise) throw new Error(`The catalog has no exercise with id=${id}.`);
  const block = createBlock(toExerciseReference(exercise), {
    unit: 'lb',
    isEachSide: exercise.isEachSide,
    restSeconds: null,
    lastSets: [],
  });
  return {
    ...block,
    ...(block.reps === null ? { seconds: amount } : { reps: amount }),
    sets,
    load: pounds ? { value: pounds, unit: 'lb' } : null,
  };
}

export const BASE_STRENGTH: Omit<ProgramContent, 'id'> = {
  name: 'Base strength',
  workouts: [
    {
      id: 'lower',
      title: 'Lower body',
      blocks: [
        buildBlock('goblet-squat', 4, 8, 35),
        buildBlock('dumbbell-romanian-deadlift', 4, 10, 30),
        buildBlock('reverse-lunge', 3, 10),
        buildBlock('side-plank', 3, 30),
      ],
    },
    {
      id: 'upper',
      title: 'Push and pull',
      blocks: [
        buildBlock('push-up', 4, 10),
        buildBlock('dumbbell-one-arm-row', 4, 10, 30),
        buildBlock('dumbbell-seated-shoulder-press', 3, 10, 20),
        buildBlock('dumbbell-hammer-curl', 3, 12, 15),
      ],
    },
    {
      id: 'full',
      title: 'Full body',
      blocks: [
        buildBlock('goblet-squat', 3, 10, 30),
        buildBlock('push-up', 3, 12),
        buildBlock('dumbbell-hip-thrust', 3, 12, 40),
        buildBlock('dumbbell-one-arm-row', 3, 10, 30),
        buildBlock('plank', 3, 45),
      ],
    },
  ],
  weeks: Array(6).fill({ workoutIds: ['lower', null, 'upper', null, 'full', null, null] }),
};

export const GENTLE_START: Omit<ProgramContent, 'id'> = {
  name: 'Gentle start',
  workouts: [
    {
      id: 'seated',
      title: 'Gentle upper body',
      blocks: [
        buildBlock('seated-band-row', 3, 12),
        buildBlock('wall-push-up', 3, 10),
        buildBlock('seated-arm-raise', 3, 10),
      ],
    },
    {
      id: 'standing',
      title: 'Legs and balance',
      blocks: [
        buildBlock('sit-to-stand', 3, 8),
        buildBlock('seated-heel-raise', 2, 15),
        buildBlock('easy-walk', 1, 600),
      ],
    },
  ],
  weeks: Array(8).fill({ workoutIds: ['seated', null, 'standing', null, 'seated', null, null] }),
};
