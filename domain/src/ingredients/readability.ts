import { z } from 'zod';
import { MAX_INGREDIENTS_LENGTH } from '../products';
import { detectLanguage, listDistinctWords } from './detectLanguage';
import { listIngredients } from './listIngredients';
import { findStatements } from './statements';
import { createWordSet, tokenizeLabel } from './tokens';

/** Each problem is both a form's message key and the server's error reason. */
export type IngredientsProblem =
  'ingredientsEmpty' | 'ingredientsTooLong' | 'ingredientsNutritionPanel' | 'ingredientsLanguage';

const PLACEHOLDER_WORDS = createWordSet(
  'none unknown null undefined test todo see label package packaging photo not available listed',
);
const PANEL_HEADINGS = createWordSet(`
  nutrition nutritional facts calories energy serving fat protein carbohydrate carbs cholesterol
  daily valeur énergie lipides glucides protéines
`);
const OTHER_PANEL_WORDS = createWordSet(`
  about added advice amount and are average based calcium container contributes cup day diet dietary
  fiber fibre food for from general how includes information intake iron monounsaturated much
  nutrient per percent polyunsaturated potassium reference salt saturated saturates size sodium
  sugars supplement tells the total trans typical used value vitamin which you
  acides dont fer gras nutritionnelle nutritive par pour quotidienne saturés sel sucres
`);
const MIN_PANEL_HEADING_COUNT = 2;
const MIN_PANEL_WORD_SHARE = 0.7;

function hasIngredients(text: string): boolean {
  const tokens = tokenizeLabel(text);
  const names = listIngredients(text, tokens, findStatements(tokens)).join();
  const hasCode = /\be ?\d{3}/.test(names);
  return hasCode || listDistinctWords(names).some((word) => !PLACEHOLDER_WORDS.has(word));
}

function isNutritionPanel(text: string): boolean {
  const words = listDistinctWords(text);
  const headingCount = words.filter((word) => PANEL_HEADINGS.has(word)).length;
  const otherCount = words.filter((word) => OTHER_PANEL_WORDS.has(word)).length;
  return (
    !words.includes('ingredient') &&
    headingCount >= MIN_PANEL_HEADING_COUNT &&
    headingCount + otherCount >= words.length * MIN_PANEL_WORD_SHARE
  );
}

/** Returns why `text` cannot be scored. Finding no flag in such text would prove nothing. */
export function findIngredientsProblem(text: string): IngredientsProblem | null {
  if (text.length > MAX_INGREDIENTS_LENGTH) return 'ingredientsTooLong';
  if (isNutritionPanel(text)) return 'ingredientsNutritionPanel';
  if (!hasIngredients(text)) return 'ingredientsEmpty';
  return detectLanguage(text) === 'other' ? 'ingredientsLanguage' : null;
}

export const readableIngredientsSchema = z
  .string()
  .trim()
  .superRefine((text, context) => {
    const problem = findIngredientsProblem(text);
    if (problem) context.addIssue(problem);
  });
