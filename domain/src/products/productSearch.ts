import { normalizeSearchText } from '../text';
import type { Product } from './product';

export const PRODUCT_SEARCH_LIMIT = 25;

const MIN_PREFIX_LENGTH = 2;
const MAX_PREFIX_LENGTH = 10;
const PAIR_PREFIX_LENGTH = 3;
const MAX_PAIRED_WORD_COUNT = 12;

type NamedProduct = Pick<Product, 'name' | 'brand'>;

function listWords(text: string, minLength: number): string[] {
  return [...new Set(normalizeSearchText(text).split(' '))].filter(
    (word) => word.length >= minLength,
  );
}

function listWordPrefixes(word: string): string[] {
  const prefixCount = Math.min(word.length, MAX_PREFIX_LENGTH) - MIN_PREFIX_LENGTH + 1;
  return Array.from({ length: prefixCount }, (_, index) =>
    word.slice(0, MIN_PREFIX_LENGTH + index),
  );
}

/** A query takes one `array-contains` value, so a pair of words needs a prefix of its own. */
function getPairPrefix(words: string[]): string {
  return words
    .map((word) => word.slice(0, PAIR_PREFIX_LENGTH))
    .sort()
    .join(' ');
}

export function listNamePrefixes({ name, brand }: NamedProduct): string[] {
  const text = `${brand} ${name}`;
  const pairPrefixes = listWords(text, PAIR_PREFIX_LENGTH)
    .slice(0, MAX_PAIRED_WORD_COUNT)
    .flatMap((word, index, words) =>
      words.slice(index + 1).map((laterWord) => getPairPrefix([word, laterWord])),
    );
  const wordPrefixes = listWords(text, MIN_PREFIX_LENGTH).flatMap(listWordPrefixes);
  return [...new Set([...wordPrefixes, ...pairPrefixes])];
}

/**
 * Returns the value for `where('namePrefixes', 'array-contains', value)`, or null when `searchText`
 * is too short. Order the query by `nameLength`, so that plain products come first, limit it to
 * PRODUCT_SEARCH_LIMIT, and filter its results with matchesProductSearch.
 */
export function getProductSearchPrefix(searchText: string): string | null {
  const [longestWord, secondWord] = listWords(searchText, MIN_PREFIX_LENGTH).sort(
    (first, second) => second.length - first.length,
  );
  if (!longestWord) return null;
  return secondWord && secondWord.length >= PAIR_PREFIX_LENGTH
    ? getPairPrefix([longestWord, secondWord])
    : longestWord.slice(0, MAX_PREFIX_LENGTH);
}

/** Tells whether each word of `searchText` starts a word of the name or the brand. */
export function matchesProductSearch({ name, brand }: NamedProduct, searchText: string): boolean {
  const productWords = listWords(`${brand} ${name}`, 1);
  return listWords(searchText, 1).every((searchWord) =>
    productWords.some((word) => word.startsWith(searchWord)),
  );
}
