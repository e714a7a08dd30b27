import { z } from 'zod';
import { EQUIPMENT } from '../accounts';
import { syncedRecordSchema, type SyncedCollection } from '../sync';
import { exerciseNameSchema, MUSCLES, TRACKING_TYPES } from './exerciseReference';

/** An exercise that a user adds. It has no loaded-area tags, so the generator never selects it. */
export const customExerciseSchema = syncedRecordSchema.extend({
  name: exerciseNameSchema,
  tracking: z.enum(TRACKING_TYPES),
  primaryMuscles: z.array(z.enum(MUSCLES)).max(MUSCLES.length),
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length),
});
export type CustomExercise = z.infer<typeof customExerciseSchema>;

export const customExercisesCollection: SyncedCollection<CustomExercise> = {
  name: 'customExercises',
  schema: customExerciseSchema,
  sortField: 'name',
  maxCacheBytes: 100_000,
};
