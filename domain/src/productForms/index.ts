import { z } from 'zod';
import { readableIngredientsSchema } from '../ingredients';
import { hasKnownMacros, MACRO_KEYS, type NutritionFacts } from '../nutrition';
import {
  type Product,
  type ProductChanges,
  type ProductCorrection,
  type ProductLabel,
  productLabelSchema,
  reportProductErrorContract,
} from '../products';

export const readableLabelSchema = productLabelSchema.extend({
  ingredientsText: readableIngredientsSchema,
});

export const EMPTY_LABEL: ProductLabel = {
  name: '',
  brand: '',
  kind: 'food',
  ingredientsText: '',
  nutrition: null,
};

export function getProductLabel(product: Product): ProductLabel {
  const { name, brand, kind, ingredientsText, servingSize, servingGrams, macrosPerServing } =
    product;
  const nutrition = hasKnownMacros(macrosPerServing)
    ? { servingSize, servingGrams, macrosPerServing }
    : null;
  return { name, brand, kind, ingredientsText, nutrition };
}

export const errorReportFormSchema = z.object({
  ...readableLabelSchema.shape,
  ...reportProductErrorContract.request.pick({ reason: true, details: true }).shape,
});

function isSameNutrition(first: NutritionFacts, second: NutritionFacts): boolean {
  return (
    first.servingSize === second.servingSize &&
    first.servingGrams === second.servingGrams &&
    MACRO_KEYS.every((key) => first.macrosPerServing[key] === second.macrosPerServing[key])
  );
}

/** Returns the fields in which `label` differs from `product`, or null if there are none. */
export function findProductChanges(product: Product, label: ProductLabel): ProductChanges | null {
  const getChangedText = (field: 'name' | 'brand' | 'ingredientsText'): string | null =>
    label[field] === product[field] ? null : label[field];
  const changes = {
    name: getChangedText('name'),
    brand: getChangedText('brand'),
    ingredientsText: getChangedText('ingredientsText'),
    nutrition:
      label.nutrition && !isSameNutrition(label.nutrition, product) ? label.nutrition : null,
  };
  return Object.values(changes).some((value) => value !== null) ? changes : null;
}

/** Only `inappropriate` is a reason that an admin can act on without further content. */
export function isErrorReportEmpty(
  { reason, details, changes }: Pick<ProductCorrection, 'reason' | 'details' | 'changes'>,
  hasPhoto: boolean,
): boolean {
  return reason !== 'inappropriate' && details === '' && changes === null && !hasPhoto;
}
