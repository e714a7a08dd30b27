import { z } from 'zod';
import { BODY_AREAS, EQUIPMENT } from '../accounts';

export const MIN_WORKOUT_MINUTES = 10;
export const MAX_WORKOUT_MINUTES = 120;

export const FINISHES = ['cardio', 'core', 'stretch', 'none'] as const;
export type Finish = (typeof FINISHES)[number];

export const INTENSITIES = ['gentle', 'regular', 'hard'] as const;
export type Intensity = (typeof INTENSITIES)[number];

/** What a user enters on Generate. */
export const workoutRequestSchema = z.object({
  minutes: z.int().min(MIN_WORKOUT_MINUTES).max(MAX_WORKOUT_MINUTES),
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length),
  soreAreas: z.array(z.enum(BODY_AREAS)).max(BODY_AREAS.length),
  finish: z.enum(FINISHES),
  intensity: z.enum(INTENSITIES),
});
export type WorkoutRequest = z.infer<typeof workoutRequestSchema>;

/** The request behind a generated workout, and the selector that chose its exercises. */
export const workoutInputsSchema = workoutRequestSchema.extend({
  selector: z.enum(['model', 'builtIn']),
});
export type WorkoutInputs = z.infer<typeof workoutInputsSchema>;
