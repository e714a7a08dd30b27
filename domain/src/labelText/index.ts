export { cleanIngredientsText } from './ingredients/cleanIngredientsText';
export { hasIngredientsHeading } from './ingredients/heading';
export { extractHeadedSection, extractIngredientSection } from './ingredients/section';
export { isStatementLine } from './ingredients/statements';
export {
  countNutritionFacts,
  hasEssentialFacts,
  hasPanelFacts,
  isNutritionPanelComplete,
  parseNutritionPanel,
} from './nutrition/parseNutritionPanel';
export {
  isNutritionText,
  isPanelTitle,
  namesNutritionFact,
  startsWithNutrient,
  startsWithOtherNutrient,
} from './nutrition/rowNames';
export { isKnownWord, isKnownWordPrefix, isMostlyFood } from './words/vocabulary';
