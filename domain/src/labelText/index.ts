export { cleanIngredientsText } from './ingredients/cleanIngredientsText';
export { hasIngredientsHeading } from './ingredients/heading';
export { extractHeadedSection, extractIngredientSection } from './ingredients/section';
export { isNutritionPanelComplete, parseNutritionPanel } from './nutrition/parseNutritionPanel';
export { isNutritionText } from './nutrition/rows';
export { isKnownWord, isKnownWordPrefix } from './words/vocabulary';
