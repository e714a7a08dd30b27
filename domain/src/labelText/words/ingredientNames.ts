import { ADDITIVES } from '../../additives';
import { DEFAULT_FLAGGED_ADDITIVES } from '../../flaggedAdditives';
import { normalizeSearchText } from '../../text';
import { COMPOUND_INGREDIENTS, MODIFIERS, OTHER_INGREDIENTS } from './commonIngredients';
import { splitWords } from './splitWords';
import { FOOD_WORDS } from './vocabulary';

function expandCompounds(line: string): string[] {
  const [ending, beginnings = ''] = line.split(':');
  return beginnings.split(',').map((beginning) => `${beginning} ${ending}`);
}

const names = new Set(
  [
    ...COMPOUND_INGREDIENTS.trim().split('\n').flatMap(expandCompounds),
    ...OTHER_INGREDIENTS.split(','),
    ...ADDITIVES.flatMap(({ name, labelNames }) => [name, ...labelNames]),
    ...DEFAULT_FLAGGED_ADDITIVES.flatMap(({ name, aliases }) => [name, ...aliases]),
  ].map(normalizeSearchText),
);
const wordLists = [...names].map((name) => name.split(' '));
const lastWords = new Set(wordLists.map((words) => words.at(-1)));
const wordPairs = new Set(
  wordLists.flatMap((words) => words.slice(1).map((word, index) => `${words[index]} ${word}`)),
);
const modifiers = new Set(splitWords(MODIFIERS));

/** The words of common ingredients and of additives. */
export const NAME_WORDS = [...new Set(wordLists.flat())].filter((word) => FOOD_WORDS.has(word));

export function isIngredientName(text: string): boolean {
  return names.has(normalizeSearchText(text));
}

export function canEndName(word: string): boolean {
  return lastWords.has(word);
}

export function isModifier(word: string): boolean {
  return modifiers.has(word);
}

/** Whether `second` follows `first` in the name of some ingredient. Both are lowercase. */
export function isWordPair(first: string, second: string): boolean {
  return wordPairs.has(`${first} ${second}`);
}
