export const PRODUCTS_ERROR_CODES = {
  ingredientsEmpty: 'invalid-argument',
  ingredientsTooLong: 'invalid-argument',
  ingredientsNutritionPanel: 'invalid-argument',
  ingredientsLanguage: 'invalid-argument',
  flaggedListUnpublished: 'failed-precondition',
  flaggedListEmpty: 'failed-precondition',
  flaggedListFull: 'failed-precondition',
  productExists: 'already-exists',
  nutritionAlreadyKnown: 'already-exists',
  correctionResolved: 'failed-precondition',
  evidenceDateInFuture: 'invalid-argument',
} as const;
