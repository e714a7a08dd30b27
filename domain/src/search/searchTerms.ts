import { normalizeSearchText } from '../text';

const MIN_STEMMED_LENGTH = 4;

/**
 * Gives a singular, its plural and every spelling typed between them one stem: `berry`, `berrie`
 * and `berries` all become `berri`.
 */
export function stemWord(word: string): string {
  if (word.length < MIN_STEMMED_LENGTH) return word;
  return word
    .replace(/([^s])s$/, '$1')
    .replace(/([^aeiou])(ie|y)$/, '$1i')
    .replace(/(..(?:o|ch|sh|x))e$/, '$1');
}

/** Splits `text` into terms that are equal whatever their case, accents or number. */
export function toSearchTerms(text: string): string[] {
  const normalized = normalizeSearchText(text);
  return normalized === '' ? [] : normalized.split(' ').map(stemWord);
}
