const WRITE_OUTCOMES = {
  importableBronze: 'Importable as Bronze',
  importableUnverified: 'Importable as Unverified',
  created: 'Created',
  updated: 'Updated',
  unchanged: 'Unchanged',
  protected: 'Skipped, created or edited by a member or an admin',
  removed: 'Skipped, removed by an admin',
};

const ROW_PROBLEMS = {
  fieldCount: 'Skipped, field count differs from the header',
  encoding: 'Skipped, text is not valid UTF-8',
  barcodeFormat: 'Skipped, code is not a GTIN',
  barcodeCheckDigit: 'Skipped, wrong check digit',
  barcodeInStore: 'Skipped, in-store code',
  barcodeRepeated: 'Skipped, a later row has the same barcode',
  nameMissing: 'Skipped, no product name',
  ingredientsEmpty: 'Skipped, no ingredient list',
  ingredientsTooLong: 'Skipped, ingredient list too long',
  ingredientsNutritionPanel: 'Skipped, nutrition panel in place of ingredients',
  ingredientsLanguage: 'Skipped, ingredient list not in English',
};

export type WriteOutcome = keyof typeof WRITE_OUTCOMES;
export type RowProblem = keyof typeof ROW_PROBLEMS;
export type RowOutcome = WriteOutcome | RowProblem;

export interface ImportSummary {
  rowCount: number;
  outcomeCounts: Partial<Record<RowOutcome, number>>;
}

export function formatSummary({ rowCount, outcomeCounts }: ImportSummary): string {
  const lines = Object.entries({ ...WRITE_OUTCOMES, ...ROW_PROBLEMS }).flatMap(
    ([outcome, title]) => {
      const count = outcomeCounts[outcome as RowOutcome];
      return count ? `${title}: ${count}` : [];
    },
  );
  return [`Rows: ${rowCount}`, ...lines].join('\n');
}
