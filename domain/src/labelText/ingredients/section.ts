import { countWords } from '../words/vocabulary';
import { getTextAfterHeading } from './heading';
import { startsWithStatement, truncateAtStatement } from './statements';

/** Splits after each line and each sentence, and keeps every character. */
const SEGMENT_BOUNDARY = /(?<=\n|\. |(?:[a-z]{2}|\))\.(?=[a-z*]))(?=\S)/i;
const SENTENCE_END = /(?<!\b(?:no|vit|[a-z]))\.\W*$/i;
const UNFINISHED_END = /(?:[,;:&([-]|\b(?:and|or|of|with))\s*$/i;
const MIN_UNHEADED_COMMA_COUNT = 2;
const MIN_FOOD_SHARE = 0.65;

interface SectionSearch {
  section: string | null;
  /** Whether other text follows the list, so that further lines cannot change `section`. */
  isComplete: boolean;
}

function isInsideBrackets(text: string): boolean {
  // Only the last bracket counts, since one lost earlier would leave the list open to its end.
  return /[([{][^)\]}]*$/.test(text);
}

function continuesList(list: string, segment: string, remainder: string): boolean {
  const { food, packaging, unknown } = countWords(segment);
  if (SENTENCE_END.test(list)) {
    // A period may be a misread comma, or end one part of a product, such as its filling.
    const isFootnote = /^[*#^+(]/.test(segment) && !segment.includes(',');
    return (
      !isFootnote &&
      !startsWithStatement(remainder) &&
      food >= 2 * packaging + unknown &&
      (food > 0 || /\d[,)]/.test(segment))
    );
  }
  if (isInsideBrackets(list)) return packaging <= food + 1 && !/^contains ?:/i.test(segment);
  if (startsWithStatement(remainder)) return false;
  return UNFINISHED_END.test(list) ? packaging <= food + 1 : packaging <= food;
}

function cutList(text: string): SectionSearch {
  const [paragraph = ''] = text.trimStart().split('\n\n');
  const candidate = truncateAtStatement(paragraph);
  let list = '';
  for (const segment of candidate.split(SEGMENT_BOUNDARY)) {
    if (list && !continuesList(list, segment, candidate.slice(list.length))) break;
    list += segment;
  }
  const { food, packaging, unknown } = countWords(list);
  const isPlausible = food + unknown / 2 > 2 * packaging;
  return {
    section: isPlausible ? list.trim() : null,
    isComplete: /\S\s+\S/.test(text.trimStart().slice(list.length)),
  };
}

/** Extracts the list that follows the ingredient heading in the first line of `text`. */
export function extractHeadedSection(text: string): SectionSearch {
  const [firstLine = '', ...otherLines] = text.split('\n');
  const listStart = getTextAfterHeading(firstLine);
  if (listStart === null) return { section: null, isComplete: true };
  const isHeadingRepeated = !listStart && getTextAfterHeading(otherLines[0] ?? '') !== null;
  return isHeadingRepeated
    ? extractHeadedSection(otherLines.join('\n'))
    : cutList([listStart, ...otherLines].join('\n'));
}

export function isMostlyFood(text: string): boolean {
  const { food, packaging, unknown } = countWords(text);
  return food > MIN_FOOD_SHARE * (food + packaging + unknown / 2);
}

function extractUnheadedSection(text: string): string | null {
  const [firstLine = ''] = text.split('\n', 1);
  if (!/[,(]/.test(firstLine) || !isMostlyFood(firstLine) || startsWithStatement(text)) return null;
  const { section } = cutList(text);
  const isList =
    section && section.split(',').length > MIN_UNHEADED_COMMA_COUNT && isMostlyFood(section);
  return isList ? section : null;
}

function pickBestSection(sections: (string | null)[]): string | undefined {
  const scoreSection = (section: string): number => {
    const { food, packaging, unknown } = countWords(section);
    return food - packaging - unknown / 2;
  };
  return sections
    .filter((section) => section !== null)
    .sort((first, second) => scoreSection(second) - scoreSection(first))[0];
}

/**
 * Extracts the ingredient list from all the text of a package, in which empty lines separate
 * paragraphs. Without a heading, it takes the longest comma-separated run of food words.
 */
export function extractIngredientSection(text: string): string | null {
  const lines = text.split('\n');
  const suffixes = lines.map((_, index) => lines.slice(index).join('\n'));
  return (
    pickBestSection(suffixes.map((suffix) => extractHeadedSection(suffix).section)) ??
    pickBestSection(suffixes.map(extractUnheadedSection)) ??
    null
  );
}
