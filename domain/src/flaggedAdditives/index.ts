import type { FlaggedAdditive } from '../products';
import { FLAGGED_COLORS } from './colors';
import { FLAGGED_FLOUR_AGENTS } from './flourAgents';
import { FLAGGED_FOOD_INGREDIENTS } from './foodIngredients';
import { FLAGGED_SUPPLEMENT_INGREDIENTS } from './supplementIngredients';

/** The list that an operator publishes. Scoring uses the published list, which admins edit. */
export const DEFAULT_FLAGGED_ADDITIVES: readonly FlaggedAdditive[] = [
  ...FLAGGED_COLORS,
  ...FLAGGED_FLOUR_AGENTS,
  ...FLAGGED_FOOD_INGREDIENTS,
  ...FLAGGED_SUPPLEMENT_INGREDIENTS,
];
