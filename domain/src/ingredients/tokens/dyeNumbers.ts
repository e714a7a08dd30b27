import { getTokenText, isItemBoundary, skipTokens, type Token } from './scanTokens';
import { createWordSet, normalizeWord } from './words';

const YELLOW = normalizeWord('yellow');

/** The numbers of US color names, such as Red 40. */
const DYE_NUMBERS = new Map([
  ['red', ['2', '3', '4', '40']],
  [YELLOW, ['5', '6', '10']],
  ['yel', ['5', '6']],
  ['blue', ['1', '2']],
  ['green', ['3']],
  ['rouge', ['3', '40']],
  ['jaune', ['5', '6']],
]);
/** The numbers that only one FD&C color has, so that `FD&C #40` names it. */
const HUE_BY_NUMBER = new Map([
  ['40', 'red'],
  ['5', YELLOW],
  ['6', YELLOW],
]);
const DYE_WORDS = createWordSet('lake lk aluminum al alum certified color dye food fdc');
const WORDS_AFTER_DYE = new Set([
  ...DYE_WORDS,
  ...DYE_NUMBERS.keys(),
  ...createWordSet('added as for'),
]);
const NUMBER_PREFIXES = new Set([...DYE_WORDS, 'n', '.', 'and']);
const LIST_CONNECTORS = new Set([...NUMBER_PREFIXES, ',', 'or']);

/** Tells `Red 40, 3` from `Red 40, 3 cheese blend`. */
function endsDyeName(tokens: readonly Token[], numberIndex: number): boolean {
  const nextIndex = numberIndex + 1;
  return isItemBoundary(tokens, nextIndex) || WORDS_AFTER_DYE.has(getTokenText(tokens, nextIndex));
}

/** Enters the brackets of `Yellow (5 & 6)`, but not those of a count, as in `peppers, red (2)`. */
function findFirstNumberIndex(tokens: readonly Token[], hueIndex: number): number {
  const index = skipTokens(tokens, hueIndex + 1, NUMBER_PREFIXES);
  const opensNumbers =
    getTokenText(tokens, index) === '(' && HUE_BY_NUMBER.has(getTokenText(tokens, index + 1));
  return opensNumbers ? index + 1 : index;
}

function listNumberIndexes(tokens: readonly Token[], hueIndex: number): number[] {
  const dyeNumbers = DYE_NUMBERS.get(getTokenText(tokens, hueIndex));
  if (!dyeNumbers) return [];
  const numberIndexes: number[] = [];
  let index = findFirstNumberIndex(tokens, hueIndex);
  while (dyeNumbers.includes(getTokenText(tokens, index))) {
    const followsHue = numberIndexes.length === 0 && !isItemBoundary(tokens, hueIndex + 1);
    if (!followsHue && !endsDyeName(tokens, index)) break;
    numberIndexes.push(index);
    index = skipTokens(tokens, index + 1, LIST_CONNECTORS);
  }
  return numberIndexes;
}

/** Rewrites `Red Lake No. 40` as `red 40`, and `Yellows 5 & 6` as `yellow 5 and yellow 6`. */
export function normalizeDyeNumbers(tokens: readonly Token[]): Token[] {
  const rewritten: (Token | null)[] = [...tokens];
  const prependHue = (index: number, hue: string | undefined): void => {
    const number = tokens[index];
    if (number && hue) rewritten[index] = { ...number, text: hue + number.text };
  };
  tokens.forEach(({ text }, index) => {
    if (text === 'fdc') {
      const numberIndex = skipTokens(tokens, index + 1, NUMBER_PREFIXES);
      prependHue(numberIndex, HUE_BY_NUMBER.get(getTokenText(tokens, numberIndex)));
    }
    const [firstIndex, ...laterIndexes] = listNumberIndexes(tokens, index);
    if (firstIndex === undefined) return;
    rewritten.fill(null, index + 1, firstIndex);
    laterIndexes.forEach((laterIndex) => prependHue(laterIndex, text));
  });
  return rewritten.filter((token) => token !== null);
}
