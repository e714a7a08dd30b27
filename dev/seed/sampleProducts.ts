import type { ProductLabel, TierEvidence } from '@fuelmark/domain/products';

export interface SampleProduct extends ProductLabel {
  /** Determines the barcode. */
  serialNumber: number;
  tierEvidence?: TierEvidence | null;
}

export const SAMPLE_PRODUCTS = {
  oats: {
    serialNumber: 1,
    name: 'Rolled oats',
    brand: 'Hillmill',
    kind: 'food',
    ingredientsText: 'Whole grain rolled oats.',
    nutrition: {
      servingSize: '½ cup',
      servingGrams: 40,
      macrosPerServing: { kcal: 150, protein: 5, carbs: 27, fat: 3, fiber: 4 },
    },
  },
  berryBar: {
    serialNumber: 2,
    name: 'Berry crunch bar',
    brand: 'Snapwell',
    kind: 'food',
    ingredientsText:
      'Whole grain oats, corn syrup, almonds, dried berries (sugar, Red 40), soy lecithin, salt, titanium dioxide.',
    nutrition: {
      servingSize: '1 bar',
      servingGrams: 58,
      macrosPerServing: { kcal: 250, protein: 5, carbs: 38, fat: 9, fiber: 3 },
    },
  },
  yogurt: {
    serialNumber: 3,
    name: 'Plain Greek yogurt',
    brand: 'Meadowlane',
    kind: 'food',
    ingredientsText: 'Cultured pasteurized nonfat milk.',
    nutrition: {
      servingSize: '1 cup',
      servingGrams: 227,
      macrosPerServing: { kcal: 145, protein: 23, carbs: 9, fat: 1, fiber: 0 },
    },
    tierEvidence: { type: 'certification', issuer: 'Clearfield Standards', date: '2026-09-14' },
  },
  electrolytes: {
    serialNumber: 4,
    name: 'Lemon electrolyte mix',
    brand: 'Northpeak',
    kind: 'supplement',
    ingredientsText: 'Sea salt, citric acid, lemon juice powder, steviol glycosides.',
    nutrition: {
      servingSize: '1 stick',
      servingGrams: 6,
      macrosPerServing: { kcal: 10, protein: 0, carbs: 2, fat: 0, fiber: null },
    },
    tierEvidence: { type: 'labReport', issuer: 'Halden Labs', date: '2026-11-02' },
  },
  trailMix: {
    serialNumber: 5,
    name: 'Honey roasted peanut, cranberry and dark chocolate trail mix, family size',
    brand: 'Fieldwork Provisions',
    kind: 'food',
    ingredientsText:
      'Peanuts, dried cranberries (cranberries, sugar), dark chocolate (cocoa mass, sugar, soy lecithin), honey, sea salt. May contain milk.',
    nutrition: null,
  },
  eggs: {
    serialNumber: 6,
    name: 'Free-range eggs',
    brand: 'Hillmill',
    kind: 'food',
    ingredientsText: 'Eggs.',
    nutrition: {
      servingSize: '1 egg',
      servingGrams: 50,
      macrosPerServing: { kcal: 70, protein: 6, carbs: 0, fat: 5, fiber: 0 },
    },
  },
} satisfies Record<string, SampleProduct>;
