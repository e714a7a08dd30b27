import type { Cuisine, MealPlanRequest } from '../mealPlans';
import type { MealSlot } from '../nutrition';
import { createPlanningContext, type MealPlanProfile } from './planningContext';

interface RecipeCandidate {
  id: string;
  name: string;
  slot: MealSlot;
  cuisine: Cuisine;
  minutes: number;
  kcal: number;
  protein: number;
}

interface RecipeCandidates {
  /** The slot of each meal of a day. A full selection has one recipe for each, for every day. */
  daySlots: MealSlot[];
  recipes: RecipeCandidate[];
}

/** Lists what a language model may choose from. Pass its choice to `planMeals`. */
export function listRecipeCandidates(
  request: MealPlanRequest,
  profile: MealPlanProfile,
): RecipeCandidates {
  const { targets, candidates } = createPlanningContext(request, profile);
  const recipes = candidates.map(({ id, name, slot, cuisine, minutes, macros }) => {
    return { id, name, slot, cuisine, minutes, kcal: macros.kcal, protein: macros.protein };
  });
  return { daySlots: targets.slots, recipes };
}
