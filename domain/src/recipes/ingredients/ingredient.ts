import type { Aisle, AmountUnit } from '../../mealPlans';

/** Something that a restriction can exclude. An ingredient has a tag if common brands contain it. */
export type DietaryTag =
  | 'meat'
  | 'pork'
  | 'rennet'
  | 'fish'
  | 'shellfish'
  | 'dairy'
  | 'egg'
  | 'honey'
  | 'gluten'
  | 'peanut'
  | 'treeNut'
  | 'soy'
  | 'sesame';

export interface Ingredient {
  usdaNumber: string;
  name: string;
  aisle: Aisle;
  unit: AmountUnit;
  gramsPerUnit: number;
  tags: readonly DietaryTag[];
  /** Other words by which a dislike can name the ingredient. */
  keywords: string;
}

type IngredientRow = readonly [
  usdaNumber: string,
  name: string,
  unit: AmountUnit,
  gramsPerUnit: number,
  tags: readonly DietaryTag[],
  keywords?: string,
];

export function defineIngredients<Id extends string>(
  aisle: Aisle,
  rows: Record<Id, IngredientRow>,
): Record<Id, Ingredient> {
  const entries = Object.entries<IngredientRow>(rows).map(([id, row]): [string, Ingredient] => {
    const [usdaNumber, name, unit, gramsPerUnit, tags, keywords = ''] = row;
    return [id, { usdaNumber, name, aisle, unit, gramsPerUnit, tags, keywords }];
  });
  return Object.fromEntries(entries) as Record<Id, Ingredient>;
}
