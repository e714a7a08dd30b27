import { z } from 'zod';
import { idSchema, timestampSchema } from '../contracts';
import { localDateSchema } from '../dates';
import { mediaKeySchema } from '../media';
import { MEAL_SLOTS, type MealSlot } from '../nutrition';
import { type SyncedCollection, syncedRecordSchema } from '../sync';
import { type Portion, portionSchema, servingsSchema } from './portion';

/** Holds a copy of the food, so that correcting a product or an own food changes no past day. */
export const mealEntrySchema = syncedRecordSchema
  .extend({
    ...portionSchema.shape,
    userId: idSchema,
    /** The device's date at logging. It is never converted to another time zone. */
    date: localDateSchema,
    slot: z.enum(MEAL_SLOTS),
    loggedAt: timestampSchema,
    /** The entries of one analyzed plate share a photo. */
    photoKey: mediaKeySchema.nullable(),
  })
  .refine(({ grams, servings }) => grams !== null || servingsSchema.safeParse(servings).success, {
    path: ['servings'],
  });
export type MealEntry = z.infer<typeof mealEntrySchema>;

export const mealEntriesCollection: SyncedCollection<MealEntry> = {
  name: 'mealEntries',
  schema: mealEntrySchema,
  sortField: 'date',
  maxCacheBytes: 400_000,
};

export function buildMealEntry(
  portion: Portion,
  fields: Omit<MealEntry, keyof Portion | 'editedAt'>,
): MealEntry {
  return { ...portion, ...fields, editedAt: fields.loggedAt };
}

/** Returns the entries of `slot` in the order of logging. */
export function listSlotEntries(entries: readonly MealEntry[], slot: MealSlot): MealEntry[] {
  return entries
    .filter((entry) => entry.slot === slot)
    .sort((first, second) => first.loggedAt - second.loggedAt);
}

/** Returns the likeliest slot at `time`, in the device's time zone. */
export function getDefaultSlot(time: number): MealSlot {
  const hour = new Date(time).getHours();
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  if (hour >= 17 && hour < 22) return 'dinner';
  return 'snack';
}
