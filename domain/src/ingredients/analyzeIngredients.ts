import type { FlaggedAdditive, ProcessingLevel } from '../products';
import { listIngredients } from './listIngredients';
import { type AdditiveMatch, matchCatalogAdditives, matchFlaggedAdditives } from './matchAdditives';
import { listMatchKeys } from './matchKeys';
import { createOverlapTest, removeOverlaps } from './nameIndex';
import { removeNegated } from './negation';
import { findStatements } from './statements';
import { type TextRange, tokenizeLabel } from './tokens';
import { qualifyUnmarkedColors } from './unmarkedColors';

/** Increment when a change to the tokenizer, the matching or the catalog can change a result. */
export const ANALYZER_VERSION = 2;

/** A longer phrase is a list whose commas are missing. */
const MAX_INGREDIENT_WORD_COUNT = 9;

interface IngredientHighlight extends TextRange {
  additiveId: string;
  isFlagged: boolean;
}

export interface IngredientAnalysis {
  ingredients: string[];
  flaggedIngredientIds: string[];
  /** Distinct additives: the flagged ones, then the others, each in label order. */
  additiveIds: string[];
  additiveCount: number;
  processingLevel: ProcessingLevel;
  /** Sorted and disjoint. */
  highlights: IngredientHighlight[];
  matchKeys: string[];
}

function getProcessingLevel(ingredients: string[], additiveCount: number): ProcessingLevel {
  if (additiveCount >= 3) return 4;
  if (additiveCount >= 1) return 3;
  const wordCount = ingredients.join(' ').split(' ').length;
  return ingredients.length > 1 || wordCount > MAX_INGREDIENT_WORD_COUNT ? 2 : 1;
}

function listAdditiveIds(matches: readonly AdditiveMatch[]): string[] {
  return [...new Set(matches.map(({ additiveId }) => additiveId))];
}

function toHighlights(
  matches: readonly AdditiveMatch[],
  isFlagged: boolean,
): IngredientHighlight[] {
  return matches.map(({ start, end, additiveId }) => ({ start, end, additiveId, isFlagged }));
}

/** Pass the same `flaggedAdditives` array to each call: its index is built once for each array. */
export function analyzeIngredients(
  ingredientsText: string,
  flaggedAdditives: readonly FlaggedAdditive[],
): IngredientAnalysis {
  const tokens = qualifyUnmarkedColors(tokenizeLabel(ingredientsText));
  const statements = findStatements(tokens);
  const flagged = removeNegated(
    tokens,
    statements,
    matchFlaggedAdditives(tokens, flaggedAdditives),
  );
  const overlapsFlagged = createOverlapTest(flagged);
  const others = removeNegated(tokens, statements, matchCatalogAdditives(tokens)).filter(
    (match) => !overlapsFlagged(match),
  );
  const ingredients = listIngredients(ingredientsText, tokens, statements);
  const additiveIds = listAdditiveIds([...flagged, ...others]);
  return {
    ingredients,
    flaggedIngredientIds: listAdditiveIds(flagged),
    additiveIds,
    additiveCount: additiveIds.length,
    processingLevel: getProcessingLevel(ingredients, additiveIds.length),
    highlights: removeOverlaps([...toHighlights(flagged, true), ...toHighlights(others, false)]),
    matchKeys: listMatchKeys(tokens),
  };
}
