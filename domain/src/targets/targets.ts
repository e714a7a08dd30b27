import { z } from 'zod';
import { localDateSchema } from '../dates';
import { createDecimalTextSchema } from '../numbers';
import { type MacroKey, mapMacroKeys } from '../nutrition';
import { type SyncedCollection, syncedRecordSchema } from '../sync';

export const MAX_TARGET_KCAL = 10_000;

const targetsSchema = z.object({
  kcal: z.number().min(800).max(MAX_TARGET_KCAL),
  protein: z.number().min(0).max(600),
  carbs: z.number().min(0).max(2000),
  fat: z.number().min(0).max(600),
  fiber: z.number().min(0).max(200),
});
/** For one day. */
export type Targets = z.infer<typeof targetsSchema>;
type TargetsForm = Record<MacroKey, string>;

/** The US Daily Values. */
export const DEFAULT_TARGETS: Targets = { kcal: 2000, protein: 50, carbs: 275, fat: 78, fiber: 28 };

/** No body weight is stored, so anything below the Daily Value counts as a deficit. */
export const MIN_KCAL_FOR_MINORS = DEFAULT_TARGETS.kcal;

/** Applies from `date` until the next change. Its id is `date`, so a day has one. */
const targetsChangeSchema = syncedRecordSchema.extend({
  date: localDateSchema,
  targets: targetsSchema,
});
export type TargetsChange = z.infer<typeof targetsChangeSchema>;

export const targetsCollection: SyncedCollection<TargetsChange> = {
  name: 'targets',
  schema: targetsChangeSchema,
  sortField: 'date',
  maxCacheBytes: 20_000,
};

/** Returns the targets in effect. A `change` can predate the birth year that makes `isMinor` true. */
export function getEffectiveTargets(change: TargetsChange | null, isMinor: boolean): Targets {
  const targets = change?.targets ?? DEFAULT_TARGETS;
  return isMinor && targets.kcal < MIN_KCAL_FOR_MINORS ? DEFAULT_TARGETS : targets;
}

export function createTargetsFormSchema(isMinor: boolean): z.ZodType<Targets, TargetsForm> {
  return z
    .object(mapMacroKeys((key) => createDecimalTextSchema(targetsSchema.shape[key])))
    .refine(({ kcal }) => !isMinor || kcal >= MIN_KCAL_FOR_MINORS, {
      path: ['kcal'],
      error: 'targetBelowMinorMinimum',
    });
}

export function toTargetsForm(targets: Targets): TargetsForm {
  return mapMacroKeys((key) => String(targets[key]));
}
