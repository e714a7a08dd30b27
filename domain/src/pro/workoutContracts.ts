import { z } from 'zod';
import { defineContract, idSchema } from '../contracts';
import { generatedWorkoutSchema, workoutRequestSchema } from '../workouts';
import { AI_FUNCTION_TIMEOUT_SECONDS } from './aiFeatures';

/** A generated workout that the server holds until it is saved. Each change gives a new `id`. */
const generatedDraftSchema = generatedWorkoutSchema.extend({ id: idSchema });
export type GeneratedDraft = z.infer<typeof generatedDraftSchema>;

/** With `previousDraftId`, the result has a different block list than that draft. */
export const generateWorkoutContract = defineContract({
  name: 'generateWorkout',
  request: z.object({ request: workoutRequestSchema, previousDraftId: idSchema.nullable() }),
  response: generatedDraftSchema,
  timeoutSeconds: AI_FUNCTION_TIMEOUT_SECONDS,
});

export const swapExerciseContract = defineContract({
  name: 'swapExercise',
  request: z.object({ draftId: idSchema, blockIndex: z.int().nonnegative() }),
  response: generatedDraftSchema,
});

/** Copies a draft into the user's workouts, with origin `ai`. Idempotent. */
export const saveGeneratedWorkoutContract = defineContract({
  name: 'saveGeneratedWorkout',
  request: z.object({ draftId: idSchema }),
  response: z.object({ workoutId: idSchema }),
});
