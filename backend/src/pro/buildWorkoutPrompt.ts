import { type GenerationInput, listMainCandidates } from '@fuelmark/domain/workoutGeneration';
import type { SelectionPrompt } from '../ai';

const INSTRUCTIONS = [
  'You are a strength coach who selects the main exercises of one workout.',
  'Return up to 12 ids from "candidates", the most important first.',
  'Put compound lifts first, and balance pushing, pulling, legs and core.',
  'Suit the goals, age and intensity. Avoid the ids in "previousExerciseIds".',
].join(' ');

/** The consent sheet and docs/ai.md list what this prompt contains. */
export function buildWorkoutPrompt(input: GenerationInput): SelectionPrompt {
  const { request, goals, age, previousExerciseIds } = input;
  const { minutes, intensity } = request;
  const candidates = listMainCandidates(input).map(({ id, pattern, difficulty }) => ({
    id,
    pattern,
    difficulty,
  }));
  return {
    name: 'workout_exercises',
    instructions: INSTRUCTIONS,
    text: JSON.stringify({ minutes, intensity, goals, age, previousExerciseIds, candidates }),
    maxTokens: 400,
  };
}
