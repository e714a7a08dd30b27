import { hasValidCheckDigit } from '@fuelmark/domain/barcodes';
import { DEFAULT_FLAGGED_ADDITIVES } from '@fuelmark/domain/flaggedAdditives';
import { buildProduct, type NewProduct } from '@fuelmark/domain/ingredients';
import type { NutritionFacts } from '@fuelmark/domain/nutrition';
import type { Product, ProductLabel, TierEvidence } from '@fuelmark/domain/products';
import { randomInt } from 'node:crypto';

export const TEST_NUTRITION: NutritionFacts = {
  servingSize: '1 bar',
  servingGrams: 40,
  macrosPerServing: { kcal: 180, protein: 5, carbs: 24, fat: 7, fiber: 3 },
};

export const TEST_LABEL: ProductLabel = {
  name: 'Oat bar',
  brand: 'Hillmill',
  kind: 'food',
  ingredientsText: 'Oats, dates, tiger nut flour',
  nutrition: null,
};

export const LAB_REPORT: TierEvidence = {
  type: 'labReport',
  issuer: 'Northlab',
  date: '2025-03-01',
};

/** Letters only, so that it is one word of a name or an ingredient list. */
export function buildUniqueWord(): string {
  return Array.from({ length: 10 }, () => 'bcdfghjklm'[randomInt(10)]).join('');
}

/** Returns a valid GTIN-14 that is unique to `serialNumber`. */
export function buildBarcodeKey(serialNumber = randomInt(1e10)): string {
  const body = `050${String(serialNumber).padStart(10, '0')}`;
  return body + [...'0123456789'].find((digit) => hasValidCheckDigit(body + digit));
}

/** Returns a product with a unique barcode, scored against the default flagged list. */
export function buildTestProduct(overrides: Partial<NewProduct> = {}): Product {
  const barcode = overrides.barcode ?? buildBarcodeKey();
  return buildProduct(
    { ...TEST_LABEL, id: barcode, barcode, origin: 'member', ...overrides },
    { flaggedList: { version: 1, additives: DEFAULT_FLAGGED_ADDITIVES }, now: Date.now() },
  );
}
