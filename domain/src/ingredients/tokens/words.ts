import { normalizeSearchText } from '../../text';

const SPELLING_VARIANTS: Record<string, string> = {
  aluminium: 'aluminum',
  ated: 'ate',
  colorant: 'color',
  coloring: 'color',
  colouring: 'color',
  colourant: 'color',
  colour: 'color',
  flavour: 'flavor',
  ised: 'ized',
  iser: 'izer',
  sulph: 'sulf',
  œ: 'oe',
  β: 'beta',
  // Labels print the German letter for the Greek one.
  ß: 'beta',
  γ: 'gamma',
};
const SPELLING_VARIANT = new RegExp(Object.keys(SPELLING_VARIANTS).join('|'), 'g');
const ASCII_WORD = /^[a-z\d]+$/i;
const PLURAL_SUFFIX = /(?<=..[^su])s$/;
const REPEATED_CONSONANT = /([b-df-hj-np-tv-z])\1+(?=.)/g;

/** Folds case, accents, British spellings, the endings `s` and `ated`, and repeated consonants. */
export function normalizeWord(word: string): string {
  const folded = ASCII_WORD.test(word)
    ? word.toLowerCase()
    : normalizeSearchText(word).replaceAll(' ', '');
  return folded
    .replace(SPELLING_VARIANT, (variant) => SPELLING_VARIANTS[variant] ?? variant)
    .replace(PLURAL_SUFFIX, '')
    .replace(REPEATED_CONSONANT, '$1');
}

/** Returns the normalized forms of the whitespace-separated `words`. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/).map(normalizeWord));
}

export const CONJUNCTIONS = createWordSet('and or nor et ou ni');
