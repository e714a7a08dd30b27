import type { NutritionFacts } from '@fuelmark/domain/nutrition';
import { defineAccountStore } from './accountStore';

/** Nutrition facts that the user entered and the shared product has not received yet. */
export interface PendingNutrition {
  productId: string;
  nutrition: NutritionFacts;
}

export const getPendingNutritionStore = defineAccountStore<{ items: PendingNutrition[] }>(
  'pendingNutrition',
  () => ({ items: [] }),
);
