import { getUserCollection } from '@fuelmark/backend/src/platform/firestore';
import { toLocalDate } from '@fuelmark/domain/dates';
import { buildTestMealPlan } from '../../test/support/buildTestMealPlan';
import type { SeedUsers } from './accounts';

export async function seedMealPlans({ pro }: SeedUsers): Promise<void> {
  const plan = buildTestMealPlan(pro, toLocalDate(Date.now()));
  await getUserCollection(pro.id, 'mealPlans').doc(plan.id).set(plan);
}
