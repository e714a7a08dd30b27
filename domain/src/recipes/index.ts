export { INGREDIENTS, type IngredientId } from './ingredients';
export * from './recipeCatalog';
export * from './recipePortions';
export * from './restrictions';
