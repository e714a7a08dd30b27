import type { Offer } from '@fuelmark/domain/listings';
import type { TierEvidence } from '@fuelmark/domain/products';
import type { PackageArt } from './packageArt';
import type { SampleProduct } from './sampleProducts';

interface SampleListing extends SampleProduct, Pick<Offer, 'price' | 'stock'> {
  art: PackageArt | null;
}

const LAB_REPORT: TierEvidence = { type: 'labReport', issuer: 'Halden Labs', date: '2026-10-06' };
const CERTIFICATION: TierEvidence = {
  type: 'certification',
  issuer: 'Clearfield Standards',
  date: '2026-08-21',
};

export const SAMPLE_LISTINGS: SampleListing[] = [
  {
    serialNumber: 701,
    name: 'Creatine, 300 g',
    brand: 'Northpeak',
    kind: 'supplement',
    ingredientsText: 'Creatine monohydrate.',
    nutrition: null,
    tierEvidence: LAB_REPORT,
    price: 2400,
    stock: 86,
    art: { shape: 'tub', hue: 212, labelText: 'Creatine' },
  },
  {
    serialNumber: 702,
    name: 'Whey isolate',
    brand: 'Northpeak',
    kind: 'supplement',
    ingredientsText: 'Whey protein isolate (milk), cocoa, sunflower lecithin.',
    nutrition: {
      servingSize: '1 scoop',
      servingGrams: 31,
      macrosPerServing: { kcal: 120, protein: 27, carbs: 2, fat: 1, fiber: 0 },
    },
    tierEvidence: LAB_REPORT,
    price: 4000,
    stock: 42,
    art: { shape: 'tub', hue: 22, labelText: 'Whey' },
  },
  {
    serialNumber: 703,
    name: 'Omega-3 softgels',
    brand: 'Tidewell',
    kind: 'supplement',
    ingredientsText: 'Fish oil (anchovy, sardine), gelatin, glycerin, water.',
    nutrition: null,
    tierEvidence: LAB_REPORT,
    price: 4200,
    stock: 0,
    art: { shape: 'bottle', hue: 188, labelText: 'Omega-3' },
  },
  {
    serialNumber: 704,
    name: 'Almond butter',
    brand: 'Hillmill',
    kind: 'food',
    ingredientsText: 'Dry roasted almonds.',
    nutrition: {
      servingSize: '2 tbsp',
      servingGrams: 32,
      macrosPerServing: { kcal: 190, protein: 7, carbs: 6, fat: 17, fiber: 3 },
    },
    tierEvidence: CERTIFICATION,
    price: 950,
    stock: 120,
    art: { shape: 'tub', hue: 40, labelText: 'Almond' },
  },
  {
    serialNumber: 705,
    name: 'Pea protein',
    brand: 'Fieldwork',
    kind: 'supplement',
    ingredientsText: 'Pea protein, vanilla bean, sea salt.',
    nutrition: {
      servingSize: '1 scoop',
      servingGrams: 33,
      macrosPerServing: { kcal: 130, protein: 24, carbs: 2, fat: 2, fiber: 1 },
    },
    tierEvidence: CERTIFICATION,
    price: 3200,
    stock: 7,
    art: { shape: 'pouch', hue: 145, labelText: 'Pea' },
  },
  {
    serialNumber: 706,
    name: 'Date and cashew bars, box of 12 with sea salt',
    brand: 'Hillmill',
    kind: 'food',
    ingredientsText: 'Dates, cashews, peanuts, sea salt.',
    nutrition: {
      servingSize: '1 bar',
      servingGrams: 45,
      macrosPerServing: { kcal: 200, protein: 5, carbs: 24, fat: 10, fiber: 3 },
    },
    price: 1999,
    stock: 58,
    art: { shape: 'box', hue: 30, labelText: 'Date bars' },
  },
  {
    serialNumber: 707,
    name: 'Maple pecan granola',
    brand: 'Meadowlane',
    kind: 'food',
    ingredientsText: 'Whole grain oats, maple syrup, pecans, coconut oil, cinnamon.',
    nutrition: {
      servingSize: '½ cup',
      servingGrams: 55,
      macrosPerServing: { kcal: 250, protein: 6, carbs: 33, fat: 11, fiber: 4 },
    },
    price: 725,
    stock: 34,
    art: { shape: 'pouch', hue: 8, labelText: 'Granola' },
  },
  {
    serialNumber: 708,
    name: 'Chia seeds',
    brand: 'Fieldwork',
    kind: 'food',
    ingredientsText: 'Chia seeds.',
    nutrition: {
      servingSize: '2 tbsp',
      servingGrams: 28,
      macrosPerServing: { kcal: 140, protein: 5, carbs: 12, fat: 9, fiber: 10 },
    },
    price: 650,
    stock: 210,
    art: null,
  },
  {
    serialNumber: 709,
    name: 'Blue razz pre-workout',
    brand: 'Voltrush',
    kind: 'supplement',
    ingredientsText:
      'Citrulline malate, beta-alanine, caffeine, citric acid, sucralose, titanium dioxide, Red 40.',
    nutrition: null,
    price: 2999,
    stock: 19,
    art: { shape: 'tub', hue: 268, labelText: 'Pre' },
  },
  {
    serialNumber: 710,
    name: 'Fruit energy chews',
    brand: 'Snapwell',
    kind: 'food',
    ingredientsText: 'Corn syrup, sugar, pectin, citric acid, Red 40, Yellow 5.',
    nutrition: {
      servingSize: '4 chews',
      servingGrams: 30,
      macrosPerServing: { kcal: 100, protein: 0, carbs: 24, fat: 0, fiber: 0 },
    },
    price: 349,
    stock: 300,
    art: { shape: 'pouch', hue: 335, labelText: 'Chews' },
  },
];
