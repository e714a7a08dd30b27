import { AppError } from '../errors';
import { UNKNOWN_MACROS } from '../nutrition';
import {
  type FlaggedAdditive,
  getTier,
  listNamePrefixes,
  type Product,
  type ProductChanges,
  type ProductLabel,
} from '../products';
import { normalizeSearchText } from '../text';
import { analyzeIngredients, ANALYZER_VERSION } from './analyzeIngredients';
import { findIngredientsProblem } from './readability';

interface ScoringContext {
  flaggedList: { version: number; additives: readonly FlaggedAdditive[] };
  now: number;
}

export type NewProduct = ProductLabel & Pick<Product, 'id' | 'barcode' | 'origin'>;

type DerivedField =
  | 'ingredients'
  | 'flaggedIngredientIds'
  | 'additiveIds'
  | 'additiveCount'
  | 'processingLevel'
  | 'matchKeys'
  | 'tier'
  | 'analyzerVersion'
  | 'flaggedListVersion'
  | 'namePrefixes'
  | 'nameLength'
  | 'updatedAt';

/** Throws the IngredientsProblem of `ingredientsText`, if it has one. */
export function assertReadableIngredients(ingredientsText: string): void {
  const problem = findIngredientsProblem(ingredientsText);
  if (problem) throw new AppError(problem, `ingredientsText cannot be scored: ${problem}.`);
}

/** Computes every derived field of `product`. */
export function scoreProduct(
  product: Omit<Product, DerivedField>,
  { flaggedList, now }: ScoringContext,
): Product {
  const { highlights, ...analysis } = analyzeIngredients(
    product.ingredientsText,
    flaggedList.additives,
  );
  return {
    ...product,
    ...analysis,
    tier: getTier(analysis.flaggedIngredientIds.length, product.tierEvidence),
    analyzerVersion: ANALYZER_VERSION,
    flaggedListVersion: flaggedList.version,
    namePrefixes: listNamePrefixes(product),
    nameLength: product.name.length,
    updatedAt: now,
  };
}

export function buildProduct(
  { id, barcode, origin, name, brand, kind, ingredientsText, nutrition }: NewProduct,
  context: ScoringContext,
): Product {
  const facts = nutrition ?? {
    servingSize: '',
    servingGrams: null,
    macrosPerServing: UNKNOWN_MACROS,
  };
  const label = { name, brand, kind, ingredientsText, ...facts };
  return scoreProduct(
    { id, barcode, origin, ...label, isEdited: false, tierEvidence: null },
    context,
  );
}

/** Evidence describes one recipe, so a change to the ingredients beyond typography voids it. */
export function applyProductChanges(
  product: Product,
  changes: Partial<ProductChanges>,
  context: ScoringContext,
): Product {
  const ingredientsText = changes.ingredientsText ?? product.ingredientsText;
  const hasSameIngredients =
    normalizeSearchText(ingredientsText) === normalizeSearchText(product.ingredientsText);
  return scoreProduct(
    {
      ...product,
      ...changes.nutrition,
      name: changes.name ?? product.name,
      brand: changes.brand ?? product.brand,
      ingredientsText,
      tierEvidence: hasSameIngredients ? product.tierEvidence : null,
      isEdited: true,
    },
    context,
  );
}
