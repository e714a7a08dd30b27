import { ADDITIVES } from '../additives';
import { createLazyGetter } from '../memoization';
import { createWordSet, scanTokens } from './tokens';
import { ENGLISH_WORDS } from './vocabulary/english';
import { FRENCH_WORDS } from './vocabulary/french';
import { OTHER_LANGUAGE_WORDS } from './vocabulary/otherLanguages';

type LabelLanguage = 'english' | 'french' | 'other';

/** A shorter list may name only foods that the vocabulary lacks, such as `Shilajit resin`. */
const MIN_JUDGED_WORD_COUNT = 5;
const MIN_RECOGNIZED_SHARE = 0.2;
const CHEMICAL_SUFFIX = /(ine|ate|ide|ium|ose|ase|ol)$/;
const NON_LATIN_LETTER = /(?![a-zµ\u00c0-\u024f\u1e00-\u1eff])\p{L}/u;

const getVocabulary = createLazyGetter(() => ({
  english: createWordSet(ENGLISH_WORDS),
  french: createWordSet(FRENCH_WORDS),
  otherLanguages: Object.values(OTHER_LANGUAGE_WORDS).map(createWordSet),
  additives: new Set(listDistinctWords(ADDITIVES.flatMap(({ labelNames }) => labelNames).join())),
}));

/** Omits numbers and Latin words of one or two letters, which many languages share. */
export function listDistinctWords(text: string): string[] {
  const texts = new Set(scanTokens(text).map((token) => token.text));
  return [...texts].filter((word) => /^\p{L}{3}/u.test(word) || NON_LATIN_LETTER.test(word));
}

/** Tells whether the normalized `word` is in the English or French vocabulary or the catalog. */
export function isKnownWord(word: string): boolean {
  const { english, french, additives } = getVocabulary();
  return english.has(word) || french.has(word) || additives.has(word);
}

/** Returns the language with the most words in `text`. English wins a tie, then French. */
export function detectLanguage(text: string): LabelLanguage {
  const { english, french, otherLanguages } = getVocabulary();
  const words = listDistinctWords(text);
  const countWords = (vocabulary: ReadonlySet<string>): number =>
    words.filter((word) => vocabulary.has(word)).length;
  const englishCount = countWords(english);
  const frenchCount = countWords(french);
  const otherCount = Math.max(...otherLanguages.map(countWords));
  if (otherCount > Math.max(englishCount, frenchCount)) return 'other';

  const recognizedWords = words.filter((word) => isKnownWord(word) || CHEMICAL_SUFFIX.test(word));
  const canJudge =
    words.length >= MIN_JUDGED_WORD_COUNT || words.some((word) => NON_LATIN_LETTER.test(word));
  if (canJudge && recognizedWords.length < words.length * MIN_RECOGNIZED_SHARE) return 'other';
  return frenchCount > englishCount ? 'french' : 'english';
}
