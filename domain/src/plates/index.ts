import { z } from 'zod';
import { defineContract } from '../contracts';
import { knownMacrosSchema } from '../mealPlans';
import {
  buildFood,
  buildPortion,
  foodSchema,
  gramsSchema,
  type Portion,
  resizePortion,
} from '../meals';
import { PHOTO_LIMITS } from '../media';
import { createDecimalTextSchema, sumBy } from '../numbers';
import { getMacronutrientKcal } from '../nutrition';
import { AI_FUNCTION_TIMEOUT_SECONDS } from '../pro';

const MAX_ITEM_COUNT = 20;
const MAX_PLATE_GRAMS = 4000;
const MAX_PLATE_KCAL = 5000;
/** Wine and beer have energy that the macronutrients do not account for. */
const MAX_ALCOHOL_KCAL_PER_GRAM = 0.9;

/** `macros` are for the whole `grams`. */
const plateItemSchema = z.object({
  name: foodSchema.shape.name,
  grams: gramsSchema,
  macros: knownMacrosSchema,
});
export type PlateItem = z.infer<typeof plateItemSchema>;

export const plateSchema = z.object({ items: z.array(plateItemSchema).max(MAX_ITEM_COUNT) });

export const analyzePlateContract = defineContract({
  name: 'analyzePlate',
  request: z.object({
    jpegBase64: z
      .base64()
      .min(1)
      .max((PHOTO_LIMITS.picture.maxBytes * 4) / 3),
  }),
  response: plateSchema,
  timeoutSeconds: AI_FUNCTION_TIMEOUT_SECONDS,
});

function isPlausibleItem({
  grams,
  macros: { kcal, protein, carbs, fat, fiber },
}: PlateItem): boolean {
  const macronutrientKcal = getMacronutrientKcal({ protein, carbs, fat });
  const toleranceKcal = 0.4 * macronutrientKcal + 15;
  return (
    protein + Math.max(carbs, fiber) + fat <= 1.05 * grams + 1 &&
    kcal >= macronutrientKcal - toleranceKcal &&
    kcal <= macronutrientKcal + toleranceKcal + MAX_ALCOHOL_KCAL_PER_GRAM * grams
  );
}

/** Checks that nutrients fit their weights, energy fits the nutrients, and the total fits a meal. */
export function isPlausiblePlate(items: readonly PlateItem[]): boolean {
  return (
    items.every(isPlausibleItem) &&
    sumBy(items, ({ grams }) => grams) <= MAX_PLATE_GRAMS &&
    sumBy(items, ({ macros }) => macros.kcal) <= MAX_PLATE_KCAL
  );
}

/** An estimated item as the user has edited it. Its macros follow the typed weight. */
export const plateItemFormSchema = z
  .object({
    estimate: plateItemSchema,
    name: foodSchema.shape.name,
    grams: createDecimalTextSchema(gramsSchema),
  })
  .transform(({ estimate, name, grams }): Portion => {
    const food = buildFood({ name, macros: estimate.macros, servingGrams: estimate.grams });
    return resizePortion(buildPortion(food, 'photo'), { value: grams, unit: 'grams' });
  });

export const plateFormSchema = z.object({ items: z.array(plateItemFormSchema) });
