import { z } from 'zod';
import { idSchema } from '../contracts';

export const MUSCLES = [
  'chest',
  'shoulders',
  'triceps',
  'lats',
  'upperBack',
  'biceps',
  'forearms',
  'neck',
  'abs',
  'obliques',
  'lowerBack',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'hipFlexors',
  'calves',
] as const;
export type Muscle = (typeof MUSCLES)[number];

/** The load of `assistedReps` is a counterweight, so it counts toward no record or volume. */
export const TRACKING_TYPES = [
  'loadAndReps',
  'reps',
  'assistedReps',
  'time',
  'loadAndTime',
  'distanceAndTime',
] as const;
export type TrackingType = (typeof TRACKING_TYPES)[number];

export type SetField = 'load' | 'reps' | 'distance' | 'seconds';

/** The fields that a set of each tracking type records, in column order. */
export const TRACKED_FIELDS: Record<TrackingType, readonly SetField[]> = {
  loadAndReps: ['load', 'reps'],
  reps: ['reps'],
  assistedReps: ['load', 'reps'],
  time: ['seconds'],
  loadAndTime: ['load', 'seconds'],
  distanceAndTime: ['distance', 'seconds'],
};

export const exerciseNameSchema = z
  .string()
  .trim()
  .min(1, 'exerciseNameLength')
  .max(200, 'exerciseNameLength');

/** Copied into workouts and logs, so that they stay readable without the exercise's definition. */
export const exerciseReferenceSchema = z.object({
  exerciseId: idSchema,
  name: exerciseNameSchema,
  tracking: z.enum(TRACKING_TYPES),
});
export type ExerciseReference = z.infer<typeof exerciseReferenceSchema>;

export function toExerciseReference(exercise: {
  id: string;
  name: string;
  tracking: TrackingType;
}): ExerciseReference {
  return { exerciseId: exercise.id, name: exercise.name, tracking: exercise.tracking };
}
