import { countWords, isMostlyFood } from '../words/vocabulary';
import { getTextAfterHeading, hasIngredientsHeading } from './heading';
import { truncateAtListEnd } from './listEnd';
import { startsWithStatement } from './statements';

const MIN_UNHEADED_ITEM_COUNT = 3;
/** Four words or a whole sentence. Less may turn out to be "Contains less than 2% of". */
const CONCLUSIVE_TEXT = /(?:\w+\W+){3}\w|\w\W+\w+\./;
/** The vitamins and minerals of a nutrition panel are food words too. */
const NUTRIENT_AMOUNT = /[\do] ?mc?g\b/i;
/** A note before the list on how it marks allergens. */
const EMPHASIS_NOTE =
  /^\(?(?:contains|for|allerg|see)[^.)]*\b(?:bold|capitals|caps|underlined)\b[^.:)\n]*[.:)\s]*/i;
/** The most lines that such a note takes. */
const MAX_NOTE_LINE_COUNT = 2;

interface HeadedSection {
  section: string | null;
  /** Whether other text follows the list, so that further lines cannot change `section`. */
  isComplete: boolean;
}

/** Extracts the list that follows the ingredient heading in the first line of `text`. */
export function extractHeadedSection(text: string): HeadedSection {
  const [firstLine = '', ...otherLines] = text.split('\n');
  const listStart = getTextAfterHeading(firstLine);
  if (listStart === null) return { section: null, isComplete: true };
  const isHeadingRepeated = listStart === '' && hasIngredientsHeading(otherLines[0] ?? '');
  if (isHeadingRepeated) return extractHeadedSection(otherLines.join('\n'));

  const afterHeading = [listStart, ...otherLines].join('\n').trimStart().replace(EMPHASIS_NOTE, '');
  const list = truncateAtListEnd(afterHeading);
  const [firstSentence = ''] = list.split(/(?<=\w{3})\./, 1);
  const { food, packaging, unknown } = countWords(firstSentence);
  const mayBeNote = list === '' && otherLines.filter(Boolean).length <= MAX_NOTE_LINE_COUNT;
  return {
    section: food + unknown / 2 > 2 * packaging ? list : null,
    isComplete: !mayBeNote && CONCLUSIVE_TEXT.test(afterHeading.slice(list.length)),
  };
}

function extractUnheadedSection(text: string): string | null {
  const [firstLine = ''] = text.split('\n', 1);
  const startsList = /[,(] ?\w/.test(firstLine) && isMostlyFood(firstLine);
  if (!startsList || NUTRIENT_AMOUNT.test(firstLine) || startsWithStatement(text)) return null;
  const list = truncateAtListEnd(text);
  return list.split(',').length >= MIN_UNHEADED_ITEM_COUNT && isMostlyFood(list) ? list : null;
}

function scoreSection(section: string): number {
  const { food, packaging, unknown } = countWords(section);
  return food - 2 * packaging - unknown / 2;
}

function pickBestSection(sections: (string | null)[]): string | null {
  const ranked = sections
    .filter((section) => section !== null)
    .sort((first, second) => scoreSection(second) - scoreSection(first));
  return ranked[0] ?? null;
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
    pickBestSection(suffixes.map(extractUnheadedSection))
  );
}
