import type { MealPlan } from '@fuelmark/domain/mealPlans';
import { orderBy, query } from 'firebase/firestore';
import { fetchDocuments, type Firestore, getCollection } from '../firebase/firestore';

export async function fetchLatestMealPlan(
  firestore: Firestore,
  userId: string,
): Promise<MealPlan | null> {
  const plans = getCollection<MealPlan>(firestore, `users/${userId}/mealPlans`);
  const [plan] = await fetchDocuments(query(plans, orderBy('createdAt', 'desc')), 1);
  return plan ?? null;
}
