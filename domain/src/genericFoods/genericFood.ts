import { MACRO_KEYS, mapMacroKeys, type Macros } from '../nutrition';

export interface FoodPortion {
  /** Includes the count, such as `1 medium` or `1/2 cup`. */
  label: string;
  grams: number;
}

export interface GenericFood {
  /** The five-digit USDA food number. */
  id: string;
  name: string;
  macrosPer100Grams: Macros;
  /** The first is the default. Empty when USDA gives no household weight. */
  portions: FoodPortion[];
}

const FIELD_SEPARATOR = '|';
const PORTION_SEPARATOR = '=';

/** Encodes `food` as `id|name|kcal|protein|carbs|fat|fiber|label=grams|...`. */
export function formatFoodRow(food: GenericFood): string {
  return [
    food.id,
    food.name,
    ...MACRO_KEYS.map((key) => food.macrosPer100Grams[key] ?? ''),
    ...food.portions.map(({ label, grams }) => `${label}${PORTION_SEPARATOR}${grams}`),
  ].join(FIELD_SEPARATOR);
}

export function parseFoodRow(row: string): GenericFood {
  const [id = '', name = '', ...values] = row.split(FIELD_SEPARATOR);
  return {
    id,
    name,
    macrosPer100Grams: mapMacroKeys((key) => {
      const value = values[MACRO_KEYS.indexOf(key)];
      return value ? Number(value) : null;
    }),
    portions: values.slice(MACRO_KEYS.length).map((portion) => {
      const [label = '', grams] = portion.split(PORTION_SEPARATOR);
      return { label, grams: Number(grams) };
    }),
  };
}

export function readFoodRowId(row: string): string {
  return row.slice(0, row.indexOf(FIELD_SEPARATOR));
}

export function readFoodRowName(row: string): string {
  const nameStart = row.indexOf(FIELD_SEPARATOR) + 1;
  return row.slice(nameStart, row.indexOf(FIELD_SEPARATOR, nameStart));
}
