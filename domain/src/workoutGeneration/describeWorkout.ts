import { isCompound, type Exercise } from '../exercises';
import {
  estimateWorkoutMinutes,
  type GeneratedWorkout,
  type Muscle,
  type WorkoutBlock,
  type WorkoutInputs,
} from '../workouts';
import { listBlockExercises } from './blockExercises';

const LEG_MUSCLES: readonly Muscle[] = ['glutes', 'quads', 'hamstrings', 'adductors', 'calves'];
const TORSO_MUSCLES: readonly Muscle[] = ['chest', 'shoulders', 'lats', 'upperBack'];
const UPPER_ARM_MUSCLES: readonly Muscle[] = ['biceps', 'triceps'];

function trainsAny(exercises: readonly Exercise[], muscles: readonly Muscle[]): boolean {
  return exercises.some(({ primaryMuscles }) =>
    primaryMuscles.some((muscle) => muscles.includes(muscle)),
  );
}

function findStrengthFocus(strength: readonly Exercise[]): string | null {
  const compounds = strength.filter(isCompound);
  if (trainsAny(compounds, LEG_MUSCLES)) {
    return trainsAny(compounds, TORSO_MUSCLES) ? 'Full body' : 'Legs';
  }
  if (trainsAny(strength, TORSO_MUSCLES)) return 'Upper body';
  if (trainsAny(strength, UPPER_ARM_MUSCLES)) return 'Arms';
  return trainsAny(strength, LEG_MUSCLES) ? 'Legs' : null;
}

function getTitle(exercises: readonly Exercise[]): string {
  const focus = findStrengthFocus(exercises.filter(({ category }) => category === 'strength'));
  if (focus === null) return 'Core';
  const hasCore = exercises.some(({ category }) => category === 'core');
  return hasCore && focus !== 'Full body' ? `${focus} and core` : focus;
}

/** Adds the title and the duration to `blocks`. */
export function describeWorkout(blocks: WorkoutBlock[], inputs: WorkoutInputs): GeneratedWorkout {
  const title = getTitle(listBlockExercises(blocks));
  return { title, minutes: estimateWorkoutMinutes(blocks), blocks, inputs };
}
