// For scripts. The app imports by subject (`@fuelmark/domain/ingredients`), which loads less.
export { DEFAULT_FLAGGED_ADDITIVES } from './flaggedAdditives';
export { analyzeIngredients } from './ingredients';
