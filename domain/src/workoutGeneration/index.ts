export { listMainCandidates } from './candidates';
export { RECOVERY_PERIOD_MS } from './context';
export { generateWorkout } from './generateWorkout';
export { swapExercise } from './swapExercise';
export type {
  ExerciseHistory,
  GenerationFailure,
  GenerationInput,
  GenerationResult,
} from './types';
