import { searchGenericFoods } from '@fuelmark/domain/genericFoods';
import {
  buildPortion,
  convertGenericFood,
  convertOwnFood,
  convertProduct,
  type OwnFood,
  type Portion,
} from '@fuelmark/domain/meals';
import type { MealSlot } from '@fuelmark/domain/nutrition';
import { buildSampleProduct } from './products';
import { SAMPLE_PRODUCTS } from './sampleProducts';

export type SampleDay = Partial<Record<MealSlot, Portion[]>>;

export const LENTIL_SOUP: OwnFood = {
  id: 'lentil-soup',
  editedAt: 1,
  createdAt: 1,
  name: 'Sunday lentil soup',
  servingSize: '1 bowl',
  servingGrams: 450,
  macrosPerServing: { kcal: 480, protein: 28, carbs: 64, fat: 12, fiber: 14 },
};

function buildGenericPortion(query: string, servings = 1): Portion {
  const [food] = searchGenericFoods(query, 1);
  if (!food) throw new Error(`No generic food matches query="${query}".`);
  return { ...buildPortion(convertGenericFood(food), 'search'), servings };
}

function buildProductPortion(sampleName: keyof typeof SAMPLE_PRODUCTS, servings = 1): Portion {
  const product = buildSampleProduct(SAMPLE_PRODUCTS[sampleName]);
  return { ...buildPortion(convertProduct(product), 'barcode'), servings };
}

const soup = buildPortion(convertOwnFood(LENTIL_SOUP), 'search');

export const SAMPLE_DAYS = {
  unfinished: {
    breakfast: [buildProductPortion('yogurt'), buildProductPortion('berryBar')],
    lunch: [
      buildGenericPortion('chicken breast'),
      buildGenericPortion('brown rice'),
      buildGenericPortion('avocado'),
    ],
  },
  salmon: {
    breakfast: [buildGenericPortion('egg scrambled', 3), buildGenericPortion('toast', 2)],
    lunch: [soup],
    dinner: [buildGenericPortion('salmon'), buildGenericPortion('sweet potato', 2)],
    snack: [buildGenericPortion('almonds', 2), buildProductPortion('electrolytes')],
  },
  pasta: {
    breakfast: [buildProductPortion('oats', 2), buildProductPortion('yogurt')],
    lunch: [{ ...soup, servings: 1.5 }],
    dinner: [buildGenericPortion('pasta', 3), buildGenericPortion('cheddar', 2)],
  },
  pizza: {
    breakfast: [buildProductPortion('yogurt'), buildGenericPortion('banana')],
    lunch: [soup],
    dinner: [buildGenericPortion('cheese pizza', 4)],
    snack: [buildProductPortion('berryBar')],
  },
} satisfies Record<string, SampleDay>;
