import { normalizeSearchText } from '../../text';
import { canEndName, isIngredientName, isWordPair } from '../words/ingredientNames';
import { isKnownWord } from '../words/vocabulary';

const ITEM_SEPARATOR = /[,.;:()[\]{}]/;

function joinHyphenated(text: string, line: string, lastWord: string, nextWord: string): string {
  const isCompound =
    isKnownWord(lastWord) && isKnownWord(nextWord) && !isKnownWord(lastWord + nextWord);
  if (/^(?:&|and\b)/i.test(line)) return `${text} ${line}`;
  return isCompound ? text + line : text.slice(0, -1) + line;
}

/** A comma at the end of a line is often lost or imagined, so the names around it decide. */
function appendLine(text: string, line: string): string {
  const unpunctuated = text.replace(/[,.]$/, '');
  const lastItem = normalizeSearchText(unpunctuated.split(ITEM_SEPARATOR).at(-1) ?? '');
  const nextItem = normalizeSearchText(line.split(ITEM_SEPARATOR, 1).join());
  const lastWord = lastItem.replace(/.* /, '');
  const nextWord = nextItem.replace(/ .*/, '');
  if (/[a-z]-$/i.test(text)) return joinHyphenated(text, line, lastWord, nextWord);
  // A bracket belongs to the name before it.
  if (/^[([{]/.test(line)) return `${text.replace(/(?<=[a-z])\.$/i, '')} ${line}`;

  if (isWordPair(lastWord, nextWord)) {
    // A speck reads as a period more often than as a comma.
    const isSeparated = text.endsWith(',') && isIngredientName(lastItem);
    const isOneName = !isSeparated && isIngredientName(`${lastItem} ${nextItem}`);
    return `${isOneName || !canEndName(lastWord) ? unpunctuated : text} ${line}`;
  }
  const isCommaLost = /[)\]]$/.test(text) && isIngredientName(nextItem);
  return `${text}${isCommaLost ? ',' : ''} ${line}`;
}

export function joinLines(section: string): string {
  // The rule of a box around the list reads as a bar or as a bracket that never closes.
  return section
    .replace(/\||^\[(?![^\]]*\])/gm, '')
    .split('\n')
    .map((line) => line.trim())
    .reduce(appendLine);
}
