import { normalizeSearchText } from '../../text';
import { isIngredientName, isModifier, isWordPair } from '../words/ingredientNames';

/** Endings that never describe a following ingredient, as "honey" does in "honey mustard". */
const FINAL_WORD =
  /\b(?:acid|oil|gum|starch|flour|lecithin|extract|powder|syrup|vinegar|fat|flavou?rs?|whites|yolks|spices|\w+ose|\w+[^lr]ate|niacin|riboflavin|maltodextrin)$/;

/** Whether two ingredients meet between `before` and `after`, which hold no punctuation. */
function isCommaLost(before: string, after: string): boolean {
  const beforeWords = normalizeSearchText(before).split(' ');
  const afterWords = normalizeSearchText(after).split(' ');
  const ending = beforeWords.slice(-2).join(' ');
  const endsWithName =
    isIngredientName(ending) && (FINAL_WORD.test(ending) || /^(?:salt|sugar|water)$/.test(ending));
  const startsWithName =
    isIngredientName(after) || isIngredientName(afterWords.slice(0, 2).join(' '));
  return (
    endsWithName && startsWithName && !isWordPair(beforeWords.at(-1) ?? '', afterWords[0] ?? '')
  );
}

export function restoreCommas(text: string): string {
  return text.replace(/[a-z][a-z\d ]+[a-z\d]/gi, (item) => {
    const words = item.split(' ');
    const index = words.findIndex((_, wordIndex) =>
      isCommaLost(words.slice(0, wordIndex).join(' '), words.slice(wordIndex).join(' ')),
    );
    return index < 0
      ? item
      : `${words.slice(0, index).join(' ')}, ${restoreCommas(words.slice(index).join(' '))}`;
  });
}

/**
 * A wide space in justified print, or a speck at the end of a line, reads as a comma. Only an
 * ingredient's first word is checked, since a modifier may end one: "food starch modified".
 */
export function removeFalseCommas(text: string): string {
  return text.replace(/(?<=^|[,:([{] ?)([a-z]+),(?= [a-z])/gi, (match, word: string) =>
    isModifier(word.toLowerCase()) ? word : match,
  );
}
