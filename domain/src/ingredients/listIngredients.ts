import { createOverlapTest } from './nameIndex';
import type { Statement } from './statements';
import { createWordSet, getTokenText, type Token } from './tokens';

const LEADING_WORDS = createWordSet(
  'ingredients contains less than or and of each one more the following et',
);
/** A phrase of only these words is a footnote, such as `*Certified organic`. */
const FOOTNOTE_WORDS = createWordSet(
  'organic organically grown certified ingredients fair trade fairtrade non gmo biologique',
);
const INFORMAL_SEPARATOR = /\n| {2}| (?:and|et|&|-) /i;

interface Phrase {
  startIndex: number;
  endIndex: number;
}

function splitPhrases(tokens: readonly Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  let startIndex = 0;
  for (let index = 0; index <= tokens.length; index += 1) {
    if (tokens[index]?.isSeparator === false) continue;
    if (index > startIndex) phrases.push({ startIndex, endIndex: index });
    startIndex = index + 1;
  }
  return phrases;
}

function isIngredient(
  labelText: string,
  tokens: readonly Token[],
  { startIndex, endIndex }: Phrase,
): boolean {
  const nextText = getTokenText(tokens, endIndex);
  const nextOffset = tokens[endIndex]?.end ?? 0;
  // `Sugar: 40 g` names an ingredient, not a section.
  const isHeading = nextText === ':' && !/\d/.test(labelText.slice(nextOffset, nextOffset + 2));
  const isAnnotation = getTokenText(tokens, startIndex - 1) === '(' && nextText === ')';
  const isClaim = getTokenText(tokens, endIndex - 1) === 'free';
  const isFootnote = tokens
    .slice(startIndex, endIndex)
    .every(({ text }) => FOOTNOTE_WORDS.has(text));
  return !isHeading && !(isAnnotation && startIndex > 1) && !isClaim && !isFootnote;
}

/** Lowercases `printedName` and removes line breaks, footnote marks and emphasis marks. */
export function formatIngredientName(printedName: string): string {
  return printedName
    .toLowerCase()
    .replace(/[\s_*]+/g, ' ')
    .trim();
}

/** Lists the ingredients and their sub-ingredients in lowercase, without the label's other text. */
export function listIngredients(
  labelText: string,
  tokens: readonly Token[],
  statements: readonly Statement[],
): string[] {
  const isInStatement = createOverlapTest(statements);
  const names = splitPhrases(tokens)
    .filter(({ startIndex }) => !isInStatement({ startIndex, endIndex: startIndex + 1 }))
    .filter((phrase) => isIngredient(labelText, tokens, phrase))
    .flatMap(({ startIndex, endIndex }) => {
      const words = tokens.slice(startIndex, endIndex);
      const firstWord = words.find(({ text }) => !LEADING_WORDS.has(text));
      return firstWord ? [labelText.slice(firstWord.start, words.at(-1)?.end)] : [];
    });
  // A list without commas is separated by lines, gaps or `and`.
  const splitNames = names.length === 1 ? names.join('').split(INFORMAL_SEPARATOR) : names;
  return [...new Set(splitNames.map(formatIngredientName))].filter((name) => /\p{L}/u.test(name));
}
