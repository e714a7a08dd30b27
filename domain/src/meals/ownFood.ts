import type { z } from 'zod';
import { timestampSchema } from '../contracts';
import { nutritionFactsSchema } from '../nutrition';
import { type SyncedCollection, syncedRecordSchema } from '../sync';
import { buildFood, type Food, foodSchema, toServing } from './food';

/** A food that a user defined. Nobody else sees it. */
export const ownFoodSchema = syncedRecordSchema.extend({
  name: foodSchema.shape.name,
  ...nutritionFactsSchema.shape,
  createdAt: timestampSchema,
});
export type OwnFood = z.infer<typeof ownFoodSchema>;

export const ownFoodsCollection: SyncedCollection<OwnFood> = {
  name: 'foods',
  schema: ownFoodSchema,
  sortField: 'createdAt',
  maxCacheBytes: 200_000,
};

export function convertOwnFood(ownFood: Omit<OwnFood, 'editedAt'>): Food {
  return buildFood({ ...toServing(ownFood), ownFoodId: ownFood.id, name: ownFood.name });
}
