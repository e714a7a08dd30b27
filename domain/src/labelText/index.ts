export { cleanIngredientsText } from './ingredients/cleanIngredientsText';
export { hasIngredientsHeading } from './ingredients/heading';
export {
  extractHeadedSection,
  extractIngredientSection,
  isMostlyFood,
} from './ingredients/section';
export {
  hasEssentialFacts,
  isNutritionPanelComplete,
  parseNutritionPanel,
} from './nutrition/parseNutritionPanel';
export { isNutritionText, startsWithNutrient, startsWithOtherNutrient } from './nutrition/rows';
export { isKnownWord, isKnownWordPrefix } from './words/vocabulary';
