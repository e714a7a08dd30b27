import { getProductCreators } from '@fuelmark/backend/src/products/collections';
import { reportProductError } from '@fuelmark/backend/src/products/corrections';
import { setTierEvidence } from '@fuelmark/backend/src/products/moderateProducts';
import type { User } from '@fuelmark/domain/accounts';
import { DAY_MS, HOUR_MS, toLocalDate } from '@fuelmark/domain/dates';
import { NO_PRODUCT_CHANGES, type ProductErrorReport } from '@fuelmark/domain/products';
import { seedUser, type SeedUsers } from './accounts';
import { drawLabel } from './documentArt';
import { seedPhoto } from './media';
import { seedProduct } from './products';
import type { SampleProduct } from './sampleProducts';

const CHEWS: SampleProduct = {
  serialNumber: 601,
  name: 'Citrus energy chews',
  brand: 'Fieldwork',
  kind: 'supplement',
  ingredientsText: 'Tapioca syrup, cane sugar, pectin, citric acid, turmeric extract, sea salt.',
  nutrition: null,
};
const REFORMULATED_CHEWS = 'Tapioca syrup, cane sugar, pectin, citric acid, Yellow 5, sea salt.';

const CRACKER_NUTRITION = {
  servingSize: '6 crackers',
  servingGrams: 30,
  macrosPerServing: { kcal: 130, protein: 4, carbs: 19, fat: 5, fiber: 3 },
};
const CRACKERS: SampleProduct = {
  serialNumber: 602,
  name: 'Seeded rye crackers',
  brand: 'Hillmill',
  kind: 'food',
  ingredientsText: 'Whole rye flour, sunflower seeds, flax seeds, olive oil, sea salt.',
  nutrition: {
    ...CRACKER_NUTRITION,
    macrosPerServing: { ...CRACKER_NUTRITION.macrosPerServing, protein: 40 },
  },
};

const SPAM: SampleProduct = {
  serialNumber: 603,
  name: 'MESSAGE ME to join my slimming team and earn from home',
  brand: '',
  kind: 'supplement',
  ingredientsText: 'Green tea, senna leaf.',
  nutrition: null,
};

/** Returns the product's id. */
async function seedMemberProduct(creator: User, sample: SampleProduct): Promise<string> {
  const { id, ingredientsText, updatedAt } = await seedProduct(sample);
  const labelPhotoKey = await seedPhoto(creator.id, drawLabel(ingredientsText, 30), 'owner');
  await getProductCreators()
    .doc(id)
    .set({ id, createdBy: creator.id, labelPhotoKey, createdAt: updatedAt });
  return id;
}

function seedCorrection(user: User, hoursAgo: number, input: ProductErrorReport): Promise<void> {
  return reportProductError({ input, user, now: Date.now() - hoursAgo * HOUR_MS });
}

export async function seedAdmin({ admin, member, pro }: SeedUsers): Promise<void> {
  const chewsId = await seedMemberProduct(pro, CHEWS);
  const testedAt = Date.now() - 4 * DAY_MS;
  const evidence = {
    type: 'labReport',
    issuer: 'Halden Labs',
    date: toLocalDate(testedAt),
  } as const;
  await setTierEvidence({ input: { productId: chewsId, evidence }, user: admin, now: testedAt });

  await seedCorrection(member, 30, {
    productId: chewsId,
    reason: 'wrongIngredients',
    details: 'The new pack lists a different color.',
    changes: { ...NO_PRODUCT_CHANGES, ingredientsText: REFORMULATED_CHEWS },
    labelPhotoKey: await seedPhoto(member.id, drawLabel(REFORMULATED_CHEWS, 150), 'owner'),
  });
  await seedCorrection(pro, 6, {
    productId: await seedMemberProduct(member, CRACKERS),
    reason: 'wrongNutrition',
    details: 'Protein has an extra zero.',
    changes: { ...NO_PRODUCT_CHANGES, nutrition: CRACKER_NUTRITION },
    labelPhotoKey: null,
  });
  await seedCorrection(member, 2, {
    productId: await seedMemberProduct(await seedUser('slim_team_lead'), SPAM),
    reason: 'inappropriate',
    details: '',
    changes: null,
    labelPhotoKey: null,
  });
}
