import catalogWords from './foodWords.generated.json';
import { INGREDIENT_WORDS } from './ingredientWords';
import { PACKAGE_WORDS } from './packageWords';
import { splitWords } from './splitWords';

const MIN_INFLECTED_LENGTH = 3;
const MIN_FOOD_SHARE = 0.65;

function addInflections(words: string[]): Set<string> {
  return new Set(
    words.flatMap((word) => {
      if (word.length < MIN_INFLECTED_LENGTH || /(ss|us|is|ies|oes|[^e]ed|y)$/.test(word))
        return word;
      return [word, word.endsWith('s') ? word.slice(0, -1) : `${word}s`];
    }),
  );
}

const packageWords = addInflections(splitWords(PACKAGE_WORDS));

export const FOOD_WORDS = addInflections([...catalogWords, ...splitWords(INGREDIENT_WORDS)]);

const prefixes = new Set(
  [...FOOD_WORDS, ...packageWords].flatMap((word) =>
    Array.from(word, (_, index) => word.slice(0, index + 1)),
  ),
);

export function isKnownWord(word: string): boolean {
  return FOOD_WORDS.has(word) || packageWords.has(word);
}

export function isKnownWordPrefix(letters: string): boolean {
  return prefixes.has(letters);
}

/** Counts the words of `text` by kind. Words of one or two letters say little and are left out. */
export function countWords(text: string): { food: number; packaging: number; unknown: number } {
  const words = splitWords(text).filter((word) => word.length > 2 || packageWords.has(word));
  const packaging = words.filter((word) => packageWords.has(word)).length;
  const unknown = words.filter((word) => !isKnownWord(word)).length;
  return { food: words.length - packaging - unknown, packaging, unknown };
}

export function isMostlyFood(text: string): boolean {
  const { food, packaging, unknown } = countWords(text);
  return food > MIN_FOOD_SHARE * (food + packaging + unknown / 2);
}
