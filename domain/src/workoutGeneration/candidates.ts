import {
  EXERCISES,
  isFloorExercise,
  isResistanceExercise,
  suitsBeginners,
  type Exercise,
} from '../exercises';
import type { WorkoutRequest } from '../workouts';
import { createContext, type GenerationContext } from './context';
import { allowsHeavySets, isHeavySet } from './setSchemes';
import type { GenerationInput } from './types';

export function meetsHardConstraints(exercise: Exercise, request: WorkoutRequest): boolean {
  return (
    exercise.equipment.every((item) => request.equipment.includes(item)) &&
    !exercise.loadedAreas.some((area) => request.soreAreas.includes(area))
  );
}

/** A logged exercise shows that the user has the skill for it. */
function isWithinAbility(exercise: Exercise, context: GenerationContext): boolean {
  if (suitsBeginners(exercise)) return true;
  if (context.intensity === 'gentle') return false;
  if (context.historyById.has(exercise.id)) return true;
  if (context.isTeen && exercise.tracking === 'loadAndReps') return false;
  return exercise.difficulty === 'intermediate' && !context.needsLowStrain;
}

function isWithinStrainLimit(exercise: Exercise, context: GenerationContext): boolean {
  if (exercise.impact === 'high') {
    return !context.needsLowStrain && context.intensity !== 'gentle';
  }
  if (isHeavySet(exercise, exercise.repRange[1])) {
    return allowsHeavySets(context) && !context.isShortWorkout;
  }
  if (context.needsLowStrain && isFloorExercise(exercise)) {
    // Getting down and up again loads the legs, and is not worth it for a drill or a stretch.
    return !context.hasSoreLegs && isResistanceExercise(exercise);
  }
  return true;
}

/** Returns the exercises that any section may use. */
export function listCandidates(context: GenerationContext): Exercise[] {
  return EXERCISES.filter(
    (exercise) =>
      meetsHardConstraints(exercise, context.request) &&
      exercise.pattern !== 'olympicLift' &&
      isWithinAbility(exercise, context) &&
      isWithinStrainLimit(exercise, context),
  );
}

/** Leaves out fatigued muscles, and core exercises when the finish uses them. */
export function isMainCandidate(exercise: Exercise, context: GenerationContext): boolean {
  const hasMainCategory =
    exercise.category === 'strength' ||
    (exercise.category === 'core' && context.request.finish !== 'core');
  return (
    hasMainCategory &&
    !exercise.primaryMuscles.some((muscle) => context.fatiguedMuscles.has(muscle))
  );
}

/** Returns the exercises that a language model may select for the main section. */
export function listMainCandidates(input: GenerationInput): Exercise[] {
  const context = createContext(input);
  return listCandidates(context).filter((exercise) => isMainCandidate(exercise, context));
}
