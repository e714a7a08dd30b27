import { parseDecimal } from '@fuelmark/domain/numbers';
import {
  KILOJOULES_PER_KCAL,
  type NutritionFacts,
  nutritionFactsSchema,
  type NutritionForm,
  nutritionFormSchema,
} from '@fuelmark/domain/nutrition';
import type { DumpRow } from './readDumpRows';

const MAX_GRAMS_PER_100_GRAMS = 100;
/** Pure fat has 900; values scaled from a rounded serving run somewhat higher. */
const MAX_KCAL_PER_100_GRAMS = 950;

/** Returns `text`, or the empty text of an unknown value if it is no number up to `maximum`. */
function keepPossibleValue(text: string, maximum: number): string {
  return (parseDecimal(text) ?? Infinity) <= maximum ? text : '';
}

/** Scales the row's values per 100 g to its serving. Returns null when it has no usable value. */
export function convertNutrition(row: DumpRow): NutritionFacts | null {
  const { servingSize, servingGrams } = nutritionFactsSchema.shape;
  const hasServingGrams = servingGrams.safeParse(parseDecimal(row.serving_quantity) ?? 0).success;
  const kcal = keepPossibleValue(row['energy-kcal_100g'], MAX_KCAL_PER_100_GRAMS);
  const kilojoules = keepPossibleValue(
    row.energy_100g,
    MAX_KCAL_PER_100_GRAMS * KILOJOULES_PER_KCAL,
  );
  const form: NutritionForm = {
    basis: 'per100Grams',
    servingSize: servingSize.safeParse(row.serving_size).data ?? '',
    servingGrams: hasServingGrams ? row.serving_quantity : '',
    energyUnit: kcal ? 'kcal' : 'kJ',
    energy: kcal || kilojoules,
    protein: keepPossibleValue(row.proteins_100g, MAX_GRAMS_PER_100_GRAMS),
    carbs: keepPossibleValue(row.carbohydrates_100g, MAX_GRAMS_PER_100_GRAMS),
    fat: keepPossibleValue(row.fat_100g, MAX_GRAMS_PER_100_GRAMS),
    fiber: keepPossibleValue(row.fiber_100g, MAX_GRAMS_PER_100_GRAMS),
  };
  return nutritionFormSchema.safeParse(form).data ?? null;
}
