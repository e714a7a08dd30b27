import type { Cuisine } from '../../mealPlans';
import type { IngredientId } from '../ingredients';

/** A recipe as written, for one serving. Water, salt and pepper are not listed. */
export interface RecipeDefinition {
  name: string;
  cuisine: Cuisine;
  minutes: number;
  /** The ingredient that may be scaled on its own to meet a protein target. */
  mainProtein: IngredientId | null;
  /** Each in the unit of its ingredient. */
  quantities: Partial<Record<IngredientId, number>>;
  /** They name no amounts, since the planner scales those. */
  steps: string[];
}
