const ingredientProblems = {
  ingredientsEmpty: 'Enter the ingredient list from the package.',
  ingredientsTooLong: 'That’s over 10,000 characters. Keep only the ingredient list.',
  ingredientsNutritionPanel: 'That looks like the nutrition panel. We need the ingredient list.',
  ingredientsLanguage: 'We can check lists in English or French. Use that part of the label.',
} as const;

export const scan = {
  errors: {
    ...ingredientProblems,
    flaggedListUnpublished: 'Scoring isn’t available yet. Try again later.',
    flaggedListEmpty: 'The flagged list needs at least one additive.',
    flaggedListFull: 'The flagged list is full. Remove or shorten an entry first.',
    productExists: 'A product with this barcode already exists.',
    nutritionAlreadyKnown: 'Someone has just added nutrition facts for this product.',
    correctionResolved: 'This correction has already been reviewed.',
    evidenceDateInFuture: 'The date can’t be in the future.',
    labelImageBlank: 'We couldn’t find any text in that photo.',
    labelImageCorrupt: 'We couldn’t open that photo.',
    labelImageTooLarge: 'That photo is too large to read.',
  },
  validation: {
    ...ingredientProblems,
    barcodeFormat: 'A barcode has 8, 12, 13 or 14 digits.',
    barcodeCheckDigit: 'The last digit, the check digit, doesn’t match. Look for a typo.',
    barcodeInStore: 'That’s a store’s own code, so it doesn’t identify a product.',
  },
} as const;
