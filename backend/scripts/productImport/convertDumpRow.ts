import { parseBarcode } from '@fuelmark/domain/barcodes';
import {
  detectLanguage,
  findIngredientsProblem,
  type NewProduct,
} from '@fuelmark/domain/ingredients';
import { MAX_BRAND_LENGTH, MAX_PRODUCT_NAME_LENGTH } from '@fuelmark/domain/products';
import { convertNutrition } from './convertNutrition';
import type { RowProblem } from './outcomes';
import type { DumpRow } from './readDumpRows';

const REPLACEMENT_CHARACTER = '\uFFFD';
const HTML_ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&quot;': '"',
  '&#39;': "'",
  '&lt;': '<',
  '&gt;': '>',
  '&nbsp;': ' ',
};

/** Removes the dump's allergen markup (`_milk_`, HTML tags) and decodes its HTML entities. */
function cleanText(text: string): string {
  return text
    .replace(/&#?\w+;/g, (entity) => HTML_ENTITIES[entity] ?? entity)
    .replace(/<\/?[a-z][^<>]*>|_/g, '')
    .trim();
}

/** Some sources store a UPC-A as a number, which drops its leading zeros. */
function restoreLeadingZeros(code: string): string {
  return /^\d{9,11}$/.test(code) ? code.padStart(12, '0') : code;
}

/** The dump has no symbology. UPC-E is North American, where store brands print EAN-8 from `00`. */
function isLikelyUpcE(row: DumpRow): boolean {
  return /en:(united-states|canada)/.test(row.countries_tags) && !row.code.startsWith('00');
}

export function convertDumpRow(row: DumpRow): NewProduct | RowProblem {
  const parsed = parseBarcode(restoreLeadingZeros(row.code));
  if (!parsed.isValid) return parsed.problem;
  const [firstKey, ean8Key = firstKey] = parsed.keys;
  const barcode = isLikelyUpcE(row) ? firstKey : ean8Key;

  const name = cleanText(row.product_name).slice(0, MAX_PRODUCT_NAME_LENGTH);
  const brand = cleanText(row.brands.replace(/,.*/, '')).slice(0, MAX_BRAND_LENGTH);
  const ingredientsText = cleanText(row.ingredients_text);
  if (name === '') return 'nameMissing';
  if ((name + brand + ingredientsText).includes(REPLACEMENT_CHARACTER)) return 'encoding';
  const problem = findIngredientsProblem(ingredientsText);
  if (problem) return problem;
  if (detectLanguage(ingredientsText) !== 'english') return 'ingredientsLanguage';

  return {
    id: barcode,
    barcode,
    origin: 'openFoodFacts',
    name,
    brand,
    kind: row.categories_tags.includes('en:dietary-supplements') ? 'supplement' : 'food',
    ingredientsText,
    nutrition: convertNutrition(row),
  };
}
